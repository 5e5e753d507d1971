// API records with plain defaults. Everything is in School mode unless a test says otherwise.
import type {
  Me,
  Organization,
  Route,
  Site,
  Stop,
  TripSummary,
  Vehicle,
  VehicleUpdate,
} from '../services/types';

export const ORGANIZATION_ID = 'organization-1';

let sequenceNumber = 0;

export function createId(prefix: string): string {
  sequenceNumber += 1;
  return `${prefix}-${sequenceNumber}`;
}

export function getTimestampMinutesAgo(minutes: number): string {
  return new Date(Date.now() - minutes * 60_000).toISOString();
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: 'user-1',
    orgIds: [ORGANIZATION_ID],
    activeOrgId: ORGANIZATION_ID,
    name: 'Dana Reyes',
    email: 'dana@example.org',
    phone: null,
    photoUrl: null,
    role: 'admin',
    pushToken: null,
    ...overrides,
  };
}

export function buildOrganization(overrides: Partial<Organization> = {}): Organization {
  return {
    id: ORGANIZATION_ID,
    name: 'Lakeview School District',
    contactPhone: null,
    logoText: 'LV',
    modes: ['fleet', 'school'],
    timeZone: 'UTC',
    utcOffsetMinutes: 0,
    role: 'admin',
    ...overrides,
  };
}

export function buildVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: createId('vehicle'),
    orgId: ORGANIZATION_ID,
    plate: 'SLC 4821',
    label: 'Bus 14',
    mode: 'school',
    routeId: null,
    routeIds: [],
    siteId: null,
    status: 'moving',
    lat: 40.76,
    lng: -111.89,
    headingDeg: 0,
    speedKmh: 36,
    lastUpdate: getTimestampMinutesAgo(0),
    stoppedSince: null,
    currentTripId: null,
    driverName: null,
    driverPhone: null,
    version: 1,
    ...overrides,
  };
}

/** Builds what a position sends for `vehicle`, with the next version. */
export function buildVehicleUpdate(
  vehicle: Vehicle,
  overrides: Partial<VehicleUpdate> = {},
): VehicleUpdate {
  return {
    id: vehicle.id,
    version: vehicle.version + 1,
    status: vehicle.status,
    lat: vehicle.lat ?? 0,
    lng: vehicle.lng ?? 0,
    headingDeg: vehicle.headingDeg,
    speedKmh: vehicle.speedKmh,
    lastUpdate: getTimestampMinutesAgo(0),
    stoppedSince: vehicle.stoppedSince,
    routeId: vehicle.routeId,
    currentTripId: vehicle.currentTripId,
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: createId('route'),
    orgId: ORGANIZATION_ID,
    name: 'Maple Loop',
    shortName: '4',
    color: '#0761E0',
    mode: 'school',
    stopIds: [],
    polyline: [],
    runCount: 0,
    scansBoardingOnly: false,
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  return {
    id: createId('stop'),
    orgId: ORGANIZATION_ID,
    name: 'Elm Park',
    lat: 40.77,
    lng: -111.89,
    kind: 'pickup',
    routeIds: [],
    ...overrides,
  };
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: createId('site'),
    orgId: ORGANIZATION_ID,
    name: 'North Depot',
    address: '100 Main Street',
    lat: 40.78,
    lng: -111.89,
    vehicleIds: [],
    ...overrides,
  };
}

export function buildTripSummary(overrides: Partial<TripSummary> = {}): TripSummary {
  return {
    id: createId('trip'),
    version: 1,
    vehicleId: null,
    vehicleLabel: 'Bus 14',
    routeId: null,
    routeName: null,
    runId: null,
    runName: null,
    startedAt: getTimestampMinutesAgo(10),
    endedAt: null,
    state: 'active',
    nextStopId: null,
    nextStopIndex: null,
    etaNextStop: null,
    delaySeconds: null,
    distanceMeters: 0,
    stopCount: 0,
    ...overrides,
  };
}
