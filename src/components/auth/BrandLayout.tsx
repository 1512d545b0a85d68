import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandBackground, RingMark, Stack, Text, WovenBand } from '@/components/ui';
import { createStyles, spacing } from '@/theme';

import { LanguageSwitch } from './LanguageSwitch';

const MAXIMUM_MARK_SIZE = 260;
const MINIMUM_MARK_SIZE = 96;

interface BrandLayoutProps {
  title: string;
  message: string;
  /** The controls below the woven band. They stay above the keyboard. */
  children: ReactNode;
}

/** The mark on green above a panel of controls. The keyboard shrinks the mark, then hides it. */
export function BrandLayout({ title, message, children }: BrandLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [heroHeight, setHeroHeight] = useState(0);
  const [textHeight, setTextHeight] = useState(0);
  const markSize = Math.min(heroHeight - textHeight - spacing.xl, MAXIMUM_MARK_SIZE);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={[styles.brand, { paddingTop: insets.top + spacing.sm }]}>
        <BrandBackground />
        <View style={styles.languageSwitch}>
          <LanguageSwitch variant="onBrand" />
        </View>
        <View
          style={styles.hero}
          onLayout={(event) => setHeroHeight(event.nativeEvent.layout.height)}
        >
          {markSize >= MINIMUM_MARK_SIZE && <NamedMark size={markSize} />}
          <Stack
            gap="xs"
            style={[styles.text, textHeight > heroHeight && styles.invisible]}
            onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
          >
            <Text
              role="heading"
              variant="title"
              color="onBrand"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </Text>
            <Text color="onBrandMuted" align="center" maxFontSizeMultiplier={1.3}>
              {message}
            </Text>
          </Stack>
        </View>
      </View>
      <WovenBand />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[styles.panelContent, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function NamedMark({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const nameSize = { fontSize: size * 0.18, lineHeight: size * 0.22 };
  return (
    <RingMark size={size}>
      <Text variant="display" color="onBrand" allowFontScaling={false} style={nameSize}>
        {t('common.appName')}
      </Text>
      {size >= MAXIMUM_MARK_SIZE / 2 && (
        <Text color="onBrandMuted" allowFontScaling={false}>
          {t('auth.welcome.nameInOtherScript')}
        </Text>
      )}
    </RingMark>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  brand: { flex: 1, paddingHorizontal: spacing.lg, overflow: 'hidden' },
  languageSwitch: { width: 190, alignSelf: 'flex-end' },
  hero: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { maxWidth: 320, paddingBottom: spacing.md },
  invisible: { opacity: 0 },
  panel: { flexGrow: 0 },
  panelContent: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xl },
}));
