import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';

import { RefreshableList } from './RefreshableList';

interface RowListProps {
  /** Stays mounted while the rows scroll, as a map or a text field must. */
  header?: ReactElement;
  /** Each child, and each element of a child array, is one row. */
  children: ReactNode;
  onRefresh: () => Promise<unknown>;
  onScroll?: () => void;
}

/** A detail screen's scrolling body: rows of mixed kinds, of which only the visible are mounted. */
export function RowList({ header, children, ...listProps }: RowListProps) {
  return (
    <RefreshableList
      {...listProps}
      data={Children.toArray(children).filter(child => isValidElement(child))}
      keyExtractor={row => String(row.key)}
      renderItem={({ item }) => item}
      ListHeaderComponent={header}
    />
  );
}
