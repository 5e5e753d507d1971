import { act, fireEvent, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../testing/FakeServer';
import {
  flushRequests,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

jest.useFakeTimers();

async function openProfile() {
  const app = await renderApp();
  await openTab('Menu');
  await navigateTo('Profile');
  return app;
}

function typeInto(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

test('a saved name shows in the menu', async () => {
  await openProfile();
  typeInto('Name', 'Dana Whitfield');

  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Profile, Dana Whitfield' })).toBeOnTheScreen();
});

test('a phone number is sent and shown without its separators', async () => {
  const { server } = await openProfile();
  typeInto('Phone', '+1 (801) 555-0142');

  await pressButton('Save');

  expect(server.data.me.phone).toBe('+18015550142');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+18015550142');
});

test('an invalid phone number is explained and not sent', async () => {
  const { server } = await openProfile();
  typeInto('Phone', '123');

  await pressButton('Save');

  expect(screen.getByText(/Enter 6 to 20 digits/)).toBeOnTheScreen();
  expect(server.data.me.phone).toBeNull();
});

test('the e-mail is read-only', async () => {
  await openProfile();

  expect(screen.getByLabelText('E-mail')).toHaveProp('readOnly', true);
});

test("the server's refusal of a field is shown beside it", async () => {
  const { server } = await openProfile();
  server.handle('PATCH /me', () =>
    createErrorResponse(400, 'validation_error', { name: ['Null characters are not allowed.'] }),
  );

  await pressButton('Save');

  expect(screen.getByText('Null characters are not allowed.')).toBeOnTheScreen();
});

test('saving offline says so and keeps what was typed', async () => {
  const { setIsOnline } = await openProfile();
  typeInto('Name', 'Dana Whitfield');
  await setIsOnline(false);

  await pressButton('Save');

  expect(screen.getByText(/Not saved\. You’re offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Whitfield');
});

test('a change from elsewhere updates only the fields that were not edited', async () => {
  const { server } = await openProfile();
  typeInto('Name', 'Dana Whitfield');
  server.data.me = { ...server.data.me, name: 'D. Reyes', phone: '8015550142' };

  act(() => server.sendChanges({ refetch: ['me'] }));
  await flushRequests();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Whitfield');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('8015550142');
});

test('"Keep editing" stays on the form with its unsaved changes', async () => {
  await openProfile();
  typeInto('Name', 'Dana Whitfield');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Whitfield');
});

test('"Discard" leaves the form without saving', async () => {
  await openProfile();
  typeInto('Name', 'Dana Whitfield');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.getByRole('button', { name: 'Profile, Dana Reyes' })).toBeOnTheScreen();
});
