import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';

interface PanelHeaderProps {
  leading: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

export function PanelHeader({ leading, children, onClose }: PanelHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>{children}</View>
      <IconButton
        icon={X}
        iconSize={18}
        variant="muted"
        color="textSecondary"
        label="Close"
        onPress={onClose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  text: { flex: 1, gap: 2 },
});
