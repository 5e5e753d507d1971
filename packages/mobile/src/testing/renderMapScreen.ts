import { screen, within } from '@testing-library/react-native';

import { layOutMap } from './layOutMap';
import { sortByScreenPosition } from './listRows';
import { flushRequests, renderApp, type RenderAppOptions } from './renderApp';

/** Starts the app, and lays out the Map screen's map so that its markers mount. */
export async function renderMapScreen(options: RenderAppOptions) {
  const app = await renderApp(options);
  await layOutMap(/^Map of/);
  await flushRequests();
  return app;
}

/** Returns the labels of the listed buses, from the top. */
export function getListedLabels(): string[] {
  const labels = within(screen.getByTestId('vehicle-list')).queryAllByText(/^Bus \d+$/);
  return sortByScreenPosition(labels).map(label => label.props.children);
}
