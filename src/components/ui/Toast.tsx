import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Animated } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radius, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 4000;
const FADE_DURATION_MS = 180;

interface ToastContent {
  message: string;
  kind: 'success' | 'error';
}

type ShowToast = (message: string, kind?: ToastContent['kind']) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns a function that shows a message briefly and announces it to screen readers. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>((message, kind = 'success') => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, kind });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

function Toast({ message, kind }: ToastContent): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [opacity] = useState(() => new Animated.Value(0));
  const isError = kind === 'error';

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  // At the top, a toast is clear of the keyboard, the tab bar and the main action.
  return (
    <Animated.View style={[styles.toast, { top: insets.top + spacing.sm, opacity }]}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={22}
        color={isError ? 'danger' : 'accent'}
      />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
