import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { SectionHeader } from '../../../components/SectionHeader';
import { createThemedStyles } from '../../../theme';
import type { FleetSampler } from '../fleet/FleetSampler';
import type { VehicleSnapshot } from '../fleet/snapshots';
import { useFleetSelector } from '../fleet/useFleetSelector';
import type { ListItem } from './buildListItems';
import { useTouchFreeze } from './useTouchFreeze';
import { VehicleListRow } from './VehicleListRow';

/** Otherwise a vehicle that starts to need attention would be inserted above the visible rows. */
const NO_SCROLL_ANCHORING = { disabled: true };

/** Two rows. Each keystroke of a search re-renders every drawn row. */
const DRAW_DISTANCE_POINTS = 130;

const getItemKey = (item: ListItem) => (typeof item === 'string' ? item : item.title);
const getItemType = (item: ListItem) => typeof item;

interface VehicleListProps {
  sampler: FleetSampler;
  /** Must be stable. A new function resets the scroll position. */
  selectItems: (snapshots: readonly VehicleSnapshot[]) => ListItem[];
  renderHeader?: (isEmpty: boolean) => ReactNode;
  onVehiclePress: (vehicleId: string) => void;
}

export const VehicleList = memo(function VehicleList({
  sampler,
  selectItems,
  renderHeader,
  onVehiclePress,
}: VehicleListProps) {
  const styles = useStyles();
  const { isFrozen, freeze, scheduleUnfreeze } = useTouchFreeze();
  const items = useFleetSelector(sampler, selectItems, isFrozen);
  const SheetScrollView = useBottomSheetScrollableCreator();
  const listRef = useRef<FlashListRef<ListItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [selectItems]);

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      typeof item === 'string' ? (
        <VehicleListRow vehicleId={item} onPress={onVehiclePress} />
      ) : (
        <SectionHeader title={item.title} detail={String(item.count)} />
      ),
    [onVehiclePress],
  );

  return (
    <View
      testID="vehicle-list"
      style={styles.list}
      onTouchStart={freeze}
      onTouchEnd={scheduleUnfreeze}
      onTouchCancel={scheduleUnfreeze}
    >
      <FlashList
        ref={listRef}
        data={items}
        contentContainerStyle={styles.content}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={<>{renderHeader?.(items.length === 0)}</>}
        drawDistance={DRAW_DISTANCE_POINTS}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        renderScrollComponent={SheetScrollView}
        // A native scroll cancels the touch, and reports the finger through these.
        onScrollBeginDrag={() => {
          Keyboard.dismiss();
          freeze();
        }}
        onScrollEndDrag={scheduleUnfreeze}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1 },
  content: { backgroundColor: colors.canvas },
}));
