import {
  createContext,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsCovered } from '@/hooks/useIsCovered';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { createStyles, MAX_CHROME_FONT_SCALE, radius, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const ENTRY_DURATION_MS = 240;
const ENTRY_DISTANCE = 160;
const LONG_TITLE_LENGTH = 36;

/** What to draw above an open sheet, which no view outside its modal can cover. */
export const SheetOverlayContext = createContext<ReactNode>(null);

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/**
 * A native modal is above every view, so a sheet hides while the lock or another screen covers its
 * own. State survives that if it lives in the component that renders the `Sheet`.
 *
 * Open no share, print or file dialog from a sheet. If the sheet then hides, iOS dismisses only the
 * dialog, and the sheet's modal stays over the app for good.
 */
export function Sheet({ isVisible, ...contentProps }: SheetProps): ReactElement | null {
  const isCovered = useIsCovered();
  const overlay = use(SheetOverlayContext);
  if (!isVisible || isCovered) return null;

  // No native animation: iOS cannot present a modal while another is animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={contentProps.onClose}
    >
      <SheetContent {...contentProps} />
      {overlay}
    </Modal>
  );
}

function SheetContent({
  onClose,
  title,
  subtitle,
  children,
  footer,
  scrollRef,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  // The footer's border then shows that the content continues behind it.
  const isOverflowing = viewportHeight > 0 && contentHeight - viewportHeight > 1;

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : ENTRY_DISTANCE, 0],
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}>
        <Pressable
          aria-hidden
          accessible={false}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + spacing.md, transform: [{ translateY }] },
        ]}
      >
        <Row gap="sm" align="flex-start" style={[styles.header, isScrolled && styles.headerBorder]}>
          <Stack gap="none" isFlexible style={styles.titles}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              style={title.length > LONG_TITLE_LENGTH ? styles.longTitle : styles.title}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          <IconButton icon="close" label={t('common.actions.close')} onPress={onClose} />
        </Row>
        <ScrollView
          ref={scrollRef}
          onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_width, height) => setContentHeight(height)}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
          scrollEventThrottle={16}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.footer, isOverflowing && styles.footerBorder]}>{footer}</View>
        ) : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.page,
    boxShadow: isDark ? `0 -1px 0 ${colors.border}` : undefined,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
  },
  header: { padding: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  headerBorder: { zIndex: 1, boxShadow: `0 1px 0 ${colors.border}` },
  titles: { paddingTop: spacing.sm },
  title: { fontSize: 20, lineHeight: 28 },
  longTitle: { fontSize: 16, lineHeight: 23 },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footerBorder: { boxShadow: `0 -1px 0 ${colors.border}` },
}));
