import { fireEvent, screen } from '@testing-library/react-native';

import { buildMe } from './builders';
import { PASSWORD } from './FakeServer';
import { pressButton } from './renderApp';

export async function submitSignIn(): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('E-mail'), buildMe().email);
  fireEvent.changeText(screen.getByLabelText('Password'), PASSWORD);
  await pressButton('Sign in');
}
