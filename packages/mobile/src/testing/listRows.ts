import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Returns the button that contains this text, such as a list row by its title. */
export function getRow(text: string): ReactTestInstance {
  return screen.getByRole('button', { name: text });
}

function getCellTop(element: ReactTestInstance | null): number {
  return element ? (StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent)) : 0;
}

/** FlashList reuses cells and positions them absolutely, so tree order is not screen order. */
export function sortByScreenPosition(rows: ReactTestInstance[]): ReactTestInstance[] {
  return [...rows].sort((first, second) => getCellTop(first) - getCellTop(second));
}
