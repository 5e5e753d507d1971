// Names for the schemas that are generated from the server's OpenAPI file.
import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type Me = Schemas['Me'];
export type Organization = Schemas['Organization'];
export type Vehicle = Schemas['Vehicle'];
export type VehicleUpdate = Schemas['VehicleUpdate'];
export type VehicleRun = Schemas['VehicleRun'];
export type Route = Schemas['Route'];
export type Stop = Schemas['Stop'];
export type StopArrival = Schemas['StopArrival'];
export type StopEvent = Schemas['StopEvent'];
export type Site = Schemas['Site'];
export type Schedule = Schemas['Schedule'];
export type Trip = Schemas['Trip'];
export type TripSummary = Schemas['TripSummary'];
export type TripUpdate = Schemas['TripUpdate'];
export type Attendance = Schemas['Attendance'];
export type Alert = Schemas['Alert'];
export type LiveMessage = Schemas['LiveMessage'];

export type Mode = Vehicle['mode'];
export type VehicleStatus = Vehicle['status'];
export type StopKind = Stop['kind'];
export type AlertCategory = Alert['category'];
export type AlertStatus = Alert['status'];
export type ChangesMessage = Extract<LiveMessage, { type: 'changes' }>;
export type ResourceName = ChangesMessage['refetch'][number];
