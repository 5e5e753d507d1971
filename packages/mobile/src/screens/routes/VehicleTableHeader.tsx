import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MIN_TOUCH_SIZE, PRESSED_OPACITY } from '../../theme';
import { MAX_TABLE_FONT_SCALE, useTableStyles } from './tableStyles';
import type { TableSort } from './vehicleTable';

interface VehicleTableHeaderProps {
  vehicleTitle: string;
  sort: TableSort;
  onSort: (column: TableSort['column']) => void;
}

export function VehicleTableHeader({ vehicleTitle, sort, onSort }: VehicleTableHeaderProps) {
  const tableStyles = useTableStyles();
  const columns = [
    { column: 'label', title: vehicleTitle },
    { column: 'distanceMeters', title: 'Distance' },
    { column: 'etaSeconds', title: 'ETA' },
    { column: 'speedKmh', title: 'Speed' },
  ] as const;
  const directionText = sort.isDescending ? 'descending' : 'ascending';

  return (
    <View style={tableStyles.row}>
      <View style={tableStyles.cells}>
        {columns.map(({ column, title }) => {
          const isSorted = column === sort.column;
          return (
            <Pressable
              key={column}
              role="button"
              aria-label={isSorted ? `Sorted by ${title}, ${directionText}` : `Sort by ${title}`}
              onPress={() => onSort(column)}
              style={({ pressed }) => [
                tableStyles[column],
                styles.cell,
                column !== 'label' && styles.numericCell,
                pressed && styles.pressed,
              ]}
            >
              <AppText
                variant={isSorted ? 'label' : 'footnote'}
                color={isSorted ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
              >
                {title}
              </AppText>
              {isSorted && (
                <Icon icon={sort.isDescending ? ArrowDown : ArrowUp} size={13} color="accent" />
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  numericCell: { justifyContent: 'flex-end' },
  pressed: { opacity: PRESSED_OPACITY },
});
