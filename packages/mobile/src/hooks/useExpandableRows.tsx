import { useState, type ReactElement } from 'react';

import { Button } from '../components/Button';

const COLLAPSED_ROW_COUNT = 3;

/** Renders the first few items and a button that reveals the others. renderRow must set a key. */
export function useExpandableRows<Item>(
  items: readonly Item[],
  renderRow: (item: Item) => ReactElement,
): ReactElement[] {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - COLLAPSED_ROW_COUNT;
  // The button is as tall as a row, so it never stands for a single one.
  if (isExpanded || hiddenCount <= 1) {
    return items.map(renderRow);
  }
  return [
    ...items.slice(0, COLLAPSED_ROW_COUNT).map(renderRow),
    <Button
      key="expand"
      variant="plain"
      isCompact
      label={`Show ${hiddenCount} more`}
      onPress={() => setIsExpanded(true)}
    />,
  ];
}
