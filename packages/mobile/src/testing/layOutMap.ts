import { fireEvent, screen } from '@testing-library/react-native';

import { FAKE_MAP_SIZE } from './fakeMap';

/** Jest runs no layout, and a map mounts its markers only once it has a size. */
export async function layOutMap(accessibilityLabel: string | RegExp): Promise<void> {
  fireEvent(await screen.findByLabelText(accessibilityLabel), 'layout', {
    nativeEvent: { layout: FAKE_MAP_SIZE },
  });
}
