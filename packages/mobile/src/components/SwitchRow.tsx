import { Switch } from 'react-native';

import { useTheme } from '../theme';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onValueChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      isTrailingCompact
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onValueChange}
          hitSlop={12}
          thumbColor={colors.white}
          trackColor={{ false: colors.outline, true: colors.markerMoving }}
        />
      }
    />
  );
}
