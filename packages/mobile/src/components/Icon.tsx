import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isSolid?: boolean;
}

/** A decorative icon. The control or row around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
  isSolid = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isSolid ? colors[color] : 'none'} />
    </View>
  );
}
