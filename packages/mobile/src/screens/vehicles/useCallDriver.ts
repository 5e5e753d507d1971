import { Linking } from 'react-native';

import { useToast } from '../../components/Toast';
import type { Vehicle } from '../../services/types';

/** Returns a function that opens the dialer, or null if the vehicle has no driver phone number. */
export function useCallDriver(vehicle: Vehicle | undefined): (() => void) | null {
  const showToast = useToast();
  const phoneNumber = vehicle?.driverPhone;
  if (!phoneNumber) {
    return null;
  }
  return () => {
    Linking.openURL(`tel:${phoneNumber}`).catch(() =>
      showToast({ message: `This device can’t make calls. The number is ${phoneNumber}.` }),
    );
  };
}
