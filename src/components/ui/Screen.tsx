import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { brandColors, createStyles, spacing } from '@/theme';

import { BrandBackground } from './BrandBackground';

/** The height that the tab bar or the home indicator covers at the bottom of a screen's body. */
export const BodyInsetContext = createContext(0);

interface ScreenProps {
  header?: ReactNode;
  /** A `ScrollBody`, `ListBody` or `SectionListBody`, directly or through a `QueryView`. */
  children: ReactNode;
  /** The main action. It stays above the keyboard, the tab bar and the home indicator. */
  footer?: ReactNode;
  /** Makes the whole screen green. */
  isBrand?: boolean;
}

export function Screen({ header, children, footer, isBrand = false }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const bottomInset = tabBarHeight ?? insets.bottom;

  // Android draws edge to edge and does not resize the window, so both platforms need padding.
  // The negative offset lets the keyboard cover the bottom inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {isBrand && <BrandBackground />}
      <View style={[!isBrand && styles.statusBar, { height: insets.top }]} />
      {header}
      <View style={styles.body}>
        <BodyInsetContext value={footer ? 0 : bottomInset}>{children}</BodyInsetContext>
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            isBrand && styles.brandFooter,
            { paddingBottom: bottomInset + spacing.md },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: brandColors.deepGreen },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  brandFooter: { borderTopColor: brandColors.raised, backgroundColor: brandColors.deepGreen },
}));
