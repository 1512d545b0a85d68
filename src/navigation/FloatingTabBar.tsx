import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { createStyles, MAX_CHROME_FONT_SCALE, radius, spacing, useTheme } from '@/theme';
import type { TabParamList } from '@/types/navigation';

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Home: { focused: 'home', unfocused: 'home-outline' },
  Groups: { focused: 'people', unfocused: 'people-outline' },
  Pay: { focused: 'wallet', unfocused: 'wallet-outline' },
  Ledger: { focused: 'receipt', unfocused: 'receipt-outline' },
  Settings: { focused: 'person-circle', unfocused: 'person-circle-outline' },
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const { colors } = useTheme();
  const isSmallScreen = useIsSmallScreen();

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.container, { paddingHorizontal: isSmallScreen ? spacing.sm : spacing.lg }]}
    >
      {/* Fades out the content that scrolls behind and below the bar. */}
      <LinearGradient
        colors={[`${colors.page}00`, colors.page]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="tablist"
        style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.md) }]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`common.tabs.${name}`);
          const isFocused = index === state.index;
          const color = isFocused ? 'accent' : 'muted';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented) navigation.navigate(name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isFocused}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon
                name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']}
                size={23}
                color={color}
              />
              <Text
                variant="badge"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
