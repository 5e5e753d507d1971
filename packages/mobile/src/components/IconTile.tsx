import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { toneColors, useTheme, type Tone } from '../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'neutral', size = 40, isRound = false }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
