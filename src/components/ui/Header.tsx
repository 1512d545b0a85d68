import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  brandColors,
  MAX_CHROME_FONT_SCALE,
  MIN_TARGET_SIZE,
  spacing,
  type TextVariant,
} from '@/theme';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { WovenBand } from './WovenBand';

const LONG_TITLE_LENGTH = 30;

/** A long name is shown whole, in a smaller size that leaves room for the content below it. */
export function getTitleVariant(title: string, regularVariant: TextVariant): TextVariant {
  return title.length > LONG_TITLE_LENGTH ? 'compactLabel' : regularVariant;
}

interface HeaderProps {
  /** Without a title there is no title row, and `children` fill the header. */
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Buttons with the `onBrand` variant. */
  actions?: ReactNode;
  /** Figures, `Statistics` or a `SegmentedControl` under the title row. */
  children?: ReactNode;
  /** Omits the gradient and the band, for a screen that is green throughout. */
  isTransparent?: boolean;
}

export function Header({
  title,
  subtitle,
  onBack,
  actions,
  children,
  isTransparent = false,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();

  const content = (
    <Stack style={styles.content}>
      {title !== undefined && (
        <Row style={styles.titleRow}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              variant="onBrand"
              label={t('common.actions.back')}
              onPress={onBack}
            />
          )}
          <Stack gap="none" isFlexible>
            <Text
              role="heading"
              variant={getTitleVariant(title, onBack ? 'heading' : 'title')}
              color="onBrand"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="caption"
                color="onBrandMuted"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {actions}
        </Row>
      )}
      {children}
    </Stack>
  );

  if (isTransparent) return content;
  return (
    <View>
      <LinearGradient colors={[brandColors.deepGreen, brandColors.green]}>{content}</LinearGradient>
      <WovenBand />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.lg },
  titleRow: { minHeight: MIN_TARGET_SIZE },
});
