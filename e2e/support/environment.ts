// Addresses and environment variables of the server and the preview that the browser tests start.

import path from 'node:path';

export const SERVER_PORT = process.env.SERVER_PORT ?? '8300';
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5300';
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

export const OUTPUT_DIRECTORY = path.resolve('build', `e2e-${SERVER_PORT}`);
export const MAIL_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'mail');

/** The tests use their own database on the PostgreSQL server that DATABASE_URL names. */
function getTestDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///waybell');
  url.pathname = `/waybell_e2e_${SERVER_PORT}`;
  return url.href;
}

export const SERVER_ENVIRONMENT = {
  DJANGO_SETTINGS_MODULE: 'e2e.support.settings',
  DATABASE_URL: getTestDatabaseUrl(),
  PUBLIC_URL: SERVER_URL,
  EMAIL_URL: `filemail:///${MAIL_DIRECTORY}`,
  MEDIA_ROOT: path.join(OUTPUT_DIRECTORY, 'media'),
};
