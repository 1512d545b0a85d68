import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { createStyles, radius, spacing } from '@/theme';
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
  const bottom = Math.max(insets.bottom, spacing.md);

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height + bottom)}
      style={[styles.bar, { bottom }]}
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
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  tab: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center' },
}));
