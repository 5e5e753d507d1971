import { type ReactNode, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../theme';

interface FormScrollViewProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A column of fields that stays above the keyboard. It includes the screen margin. */
export function FormScrollView({ children, contentStyle }: FormScrollViewProps) {
  const containerRef = useRef<View>(null);
  const [windowOffsetY, setWindowOffsetY] = useState(0);

  // KeyboardAvoidingView measures from its parent, and the "Last updated" bar moves that parent.
  const measureOffset = () => containerRef.current?.measureInWindow((_, y) => setWindowOffsetY(y));

  return (
    <View ref={containerRef} style={styles.fill} onLayout={measureOffset}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={windowOffsetY}
        style={styles.fill}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    gap: spacing.lg,
    padding: spacing.screen,
  },
});
