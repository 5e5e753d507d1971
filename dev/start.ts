// `npm run dev`: prepares the development database, then runs every process on loopback.

import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently } from 'concurrently';

import credentials from './demo/credentials.json';
import { findServerPython } from './python';

const POLL_INTERVAL_MS = 500;

const { SERVER_PORT = '8000', PREVIEW_PORT = '5173', METRO_PORT = '8081' } = process.env;
const serverUrl = `http://localhost:${SERVER_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const env = {
  ...process.env,
  DJANGO_SETTINGS_MODULE: 'dev.demo.settings',
  PUBLIC_URL: serverUrl,
  SERVER_URL: serverUrl,
  PYTHONUNBUFFERED: '1',
};

function prepareDatabase(python: string): void {
  for (const moduleArguments of [['dev.prepare_database'], ['dev.manage', 'seed_demo']]) {
    const { status } = spawnSync(python, ['-m', ...moduleArguments], { env, stdio: 'inherit' });
    if (status !== 0) {
      process.exit(1);
    }
  }
}

function startProcesses(python: string): Promise<unknown> {
  const commandsByName = {
    server: `"${python}" -m uvicorn config.asgi:application --host 127.0.0.1 --port ${SERVER_PORT} --reload --reload-dir packages/server/waybell --reload-dir packages/server/config --timeout-graceful-shutdown 2 --log-level warning`,
    worker: `"${python}" -m celery --quiet --app config worker --pool threads --concurrency 2 --beat --schedule node_modules/.celerybeat-schedule`,
    simulator: `"${python}" -m dev.demo.simulator`,
    metro: `npm run --silent start --workspace packages/mobile -- --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
    preview: `vite --config dev/preview/vite.config.ts --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
  };
  const commands = Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command,
    env,
  }));
  return concurrently(commands, { killOthersOn: ['failure'], prefixColors: 'auto' }).result;
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function printAddressesWhenReady(): Promise<void> {
  await Promise.all([`${serverUrl}/health`, previewUrl].map(waitUntilReachable));
  console.log(`
Waybell is running.

  App preview  ${previewUrl}
  Web console  ${serverUrl}/console/
  API          ${serverUrl}
  Metro        http://localhost:${METRO_PORT}

Demo logins:`);
  for (const [name, { email, password }] of Object.entries(credentials.users)) {
    console.log(`  ${name.padEnd(18)} ${email.padEnd(34)} ${password}`);
  }
}

async function main(): Promise<void> {
  const python = findServerPython();
  prepareDatabase(python);
  const processes = startProcesses(python);
  void printAddressesWhenReady();
  await processes;
  process.exit(0);
}

main().catch((error: unknown) => {
  // concurrently rejects with the exit events, which it has already printed.
  if (error instanceof Error) {
    console.error(error.message);
  }
  process.exit(1);
});
