import { Linking } from 'react-native';

import { useToast } from '../components/Toast';

/** Returns a function that opens the dialer. A device without one, such as a tablet, shows the number. */
export function useCallPhone(): (phoneNumber: string) => void {
  const showToast = useToast();
  return phoneNumber => {
    Linking.openURL(`tel:${phoneNumber}`).catch(() =>
      showToast({ message: `This device can’t make calls. The number is ${phoneNumber}.` }),
    );
  };
}
