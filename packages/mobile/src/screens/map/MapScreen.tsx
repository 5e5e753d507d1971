import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { FleetMap } from './FleetMap';

export function MapScreen() {
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const [measuredHeight, setMeasuredHeight] = useState<number>();

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.height > 0) {
          setMeasuredHeight(layout.height);
        }
      }}
    >
      <FleetMap height={measuredHeight ?? windowHeight} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
}));
