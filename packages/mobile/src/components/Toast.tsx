import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  PRESSED_OPACITY,
  radii,
  shadows,
  spacing,
} from '../theme';
import { AppText } from './AppText';
import type { Action } from './EmptyState';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;
// Clears the tab bar and a screen's bottom button.
const BOTTOM_OFFSET = 84;

export interface Toast {
  message: string;
  action?: Action;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider ancestor.');
  }
  return showToast;
}

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const runAction = () => {
    setToast(null);
    toast?.action?.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <AppText color="onInverse" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Pressable
              role="button"
              onPress={runAction}
              style={({ pressed }) => [styles.action, pressed && styles.pressed]}
            >
              <AppText variant="headline" color="accentOnInverse" align="center">
                {toast.action.label}
              </AppText>
            </Pressable>
          )}
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
    ...shadows.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
  },
  pressed: { opacity: PRESSED_OPACITY },
}));
