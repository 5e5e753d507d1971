import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { PullToRefresh } from './PullToRefresh';

// Rows change through sorting and filtering, where following the first visible row is wrong.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface RefreshableListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh'> {
  data: readonly Item[];
  onRefresh: () => Promise<unknown>;
  /** Fills the list's area while data is empty. */
  emptyState?: ReactNode;
  /** The list returns to its top when this changes, as it should for a new search or filter. */
  scrollResetKey?: string;
}

/** A virtualized list with pull to refresh. Its rows scroll under the home indicator. */
export function RefreshableList<Item>({
  onRefresh,
  emptyState,
  scrollResetKey,
  ...listProps
}: RefreshableListProps<Item>) {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  const scrollProps = {
    refreshControl: <PullToRefresh onRefresh={onRefresh} />,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    automaticallyAdjustKeyboardInsets: true,
  } as const;

  if (listProps.data.length === 0 && emptyState) {
    return (
      <ScrollView {...scrollProps} contentContainerStyle={styles.emptyContent}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      {...scrollProps}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
});
