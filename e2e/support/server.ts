// Arranges data on the real server. Each test creates its own organization, so tests are independent.

import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { findServerPython } from '../../dev/python';
import { SERVER_ENVIRONMENT, SERVER_URL } from './environment';

type Mode = 'fleet' | 'school';

/** Records refer to each other by name. A vehicle's device id is its label. Modes default to fleet. */
export interface OrganizationSpec {
  name?: string;
  sites?: { name: string; address?: string; lat?: number; lng?: number }[];
  stops?: { name: string; lat: number; lng: number; kind?: string }[];
  routes?: {
    name: string;
    stops: string[];
    shortName?: string;
    mode?: Mode;
    polyline?: number[][];
  }[];
  vehicles?: {
    label: string;
    plate?: string;
    mode?: Mode;
    routes?: string[];
    site?: string;
    driverPhone?: string;
  }[];
  /** `stopMinutes` holds each stop's planned time in whole minutes from now. */
  runs?: { name: string; route: string; vehicle?: string; stopMinutes: number[] }[];
}

export interface TestUser {
  email: string;
  password: string;
  name: string;
}

export interface TestOrganization {
  id: string;
  ingestKey: string;
  admin: TestUser;
  member: TestUser;
  idsByName: Record<string, string>;
}

export interface TestPosition {
  deviceId: string;
  lat: number;
  lng: number;
  secondsAgo?: number;
  speedKmh?: number;
  headingDeg?: number;
}

let serverPython: string | undefined;

/** Runs the server's Python interpreter against the test database and returns its output. */
export async function runServerPython(pythonArguments: string[]): Promise<string> {
  serverPython ??= findServerPython();
  const env = { ...process.env, ...SERVER_ENVIRONMENT };
  return (await promisify(execFile)(serverPython, pythonArguments, { env })).stdout;
}

async function runCommand<Result = void>(name: string, spec: object): Promise<Result> {
  return JSON.parse(
    await runServerPython(['-m', 'e2e.support.run_command', name, JSON.stringify(spec)]),
  );
}

export function createOrganization(spec: OrganizationSpec = {}): Promise<TestOrganization> {
  return runCommand('create_organization', spec);
}

export function addMember(organization: TestOrganization, { email }: TestUser): Promise<void> {
  return runCommand('add_member', { organizationId: organization.id, email });
}

export function removeMember(organization: TestOrganization, { email }: TestUser): Promise<void> {
  return runCommand('remove_member', { organizationId: organization.id, email });
}

export function disableUser({ email }: TestUser): Promise<void> {
  return runCommand('disable_user', { email });
}

export function revokeSessions({ email }: TestUser): Promise<void> {
  return runCommand('revoke_sessions', { email });
}

/** Posts through a real ingest endpoint, and fails the test if a record is rejected. */
async function postRecords(
  organization: TestOrganization,
  path: string,
  field: 'positions' | 'events',
  records: object[],
): Promise<void> {
  const response = await fetch(SERVER_URL + path, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${organization.ingestKey}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ [field]: records }),
  });
  expect(await response.json()).toEqual({ acceptedCount: records.length, rejections: [] });
}

export function postPositions(
  organization: TestOrganization,
  positions: TestPosition[],
): Promise<void> {
  const records = positions.map(({ secondsAgo = 0, ...position }) => ({
    ...position,
    timestamp: new Date(Date.now() - secondsAgo * 1000).toISOString(),
  }));
  return postRecords(organization, '/ingest/positions', 'positions', records);
}

export function postBoarding(
  organization: TestOrganization,
  scan: { deviceId: string; studentRef: string },
): Promise<void> {
  const record = { ...scan, event: 'boarded', at: new Date().toISOString() };
  return postRecords(organization, '/ingest/attendance', 'events', [record]);
}
