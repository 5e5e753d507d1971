import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOrganization } from '../../testing/builders';
import {
  flushRequests,
  navigateTo,
  openTab,
  pressButton,
  renderApp,
} from '../../testing/renderApp';

jest.useFakeTimers();

async function openOrganization(organizations = [buildOrganization()]) {
  const app = await renderApp({ organizations });
  await openTab('Menu');
  await navigateTo('Organization');
  return app;
}

test("an admin's changes are saved and show in the menu", async () => {
  const { server } = await openOrganization();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Hillcrest Schools');
  fireEvent.changeText(screen.getByLabelText('Contact phone'), '801-555-0100');
  fireEvent.changeText(screen.getByLabelText('Logo text'), 'HS');

  await pressButton('Save');
  await pressButton('Back');

  expect(server.getRequests('PATCH /org')[0]?.body).toEqual({
    name: 'Hillcrest Schools',
    contactPhone: '8015550100',
    logoText: 'HS',
  });
  expect(screen.getByText('Hillcrest Schools')).toBeOnTheScreen();
});

test('a member sees read-only fields and no Save button', async () => {
  await openOrganization([buildOrganization({ role: 'member' })]);

  for (const label of ['Name', 'Contact phone', 'Logo text']) {
    expect(screen.getByLabelText(label)).toHaveProp('readOnly', true);
  }
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('the form becomes read-only when the admin role is taken away', async () => {
  const { server } = await openOrganization();
  server.data.organizations = [buildOrganization({ role: 'member' })];

  act(() => server.sendChanges({ refetch: ['org'] }));
  await flushRequests();

  expect(screen.getByLabelText('Name')).toHaveProp('readOnly', true);
});

test('a member of several organizations can switch', async () => {
  const { server } = await openOrganization([
    buildOrganization({ role: 'member' }),
    buildOrganization({ id: 'depot', name: 'Depot Co' }),
  ]);

  await pressButton('Switch organization');
  await pressButton(/Depot Co/);

  expect(server.data.me.activeOrgId).toBe('depot');
  expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
});

test('switching with unsaved changes asks first', async () => {
  await openOrganization([buildOrganization(), buildOrganization({ id: 'depot' })]);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Hillcrest Schools');

  await pressButton('Switch organization');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
