import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import { createThemedStyles, spacing } from '../../theme';

interface ChoiceRowProps<TValue extends string> {
  label: string;
  options: readonly Segment<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
}

/** A setting with a few values. The control moves under the label when both do not fit. */
export function ChoiceRow<TValue extends string>(props: ChoiceRowProps<TValue>) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText variant="headline">{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderBottomColor: colors.separator,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
}));
