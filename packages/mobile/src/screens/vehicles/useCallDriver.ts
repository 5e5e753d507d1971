import { useCallPhone } from '../../hooks/useCallPhone';
import type { Vehicle } from '../../services/types';

/** Returns a function that calls the driver, or null if the vehicle has no driver phone number. */
export function useCallDriver(vehicle: Vehicle | undefined): (() => void) | null {
  const callPhone = useCallPhone();
  const phoneNumber = vehicle?.driverPhone;
  return phoneNumber ? () => callPhone(phoneNumber) : null;
}
