import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text, Tile, Touchable } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { brandColors, MAX_CHROME_FONT_SCALE, spacing } from '@/theme';
import { GROUP_FORM_STEPS, type GroupFormStep } from '@/utils/groupForm';

const MARKER_SIZE = 28;

interface StepIndicatorProps {
  currentStep: GroupFormStep;
  onSelect: (step: GroupFormStep) => void;
}

export function StepIndicator({ currentStep, onSelect }: StepIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const currentIndex = GROUP_FORM_STEPS.indexOf(currentStep);
  const total = GROUP_FORM_STEPS.length;
  useAnnouncement(t(`groupForm.steps.${currentStep}`));

  return (
    <Row role="tablist" gap="none" align="flex-start">
      {GROUP_FORM_STEPS.map((step, index) => {
        const name = t(`groupForm.steps.${step}`);
        const isCurrent = index === currentIndex;
        const isDone = index < currentIndex;
        const isReached = isCurrent || isDone;
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={isCurrent}
            aria-label={t('groupForm.stepLabel', { number: index + 1, total, name })}
            onPress={() => onSelect(step)}
            style={styles.step}
          >
            <Row gap="xs">
              <View style={[styles.line, index > 0 && (isReached ? styles.done : styles.ahead)]} />
              <Tile
                isRound
                size={MARKER_SIZE}
                label={index + 1}
                icon={isDone ? 'checkmark' : undefined}
                tone={isCurrent ? 'highlight' : 'onBrand'}
              />
              <View
                style={[styles.line, index < total - 1 && (isDone ? styles.done : styles.ahead)]}
              />
            </Row>
            <Text
              variant="badge"
              align="center"
              color={isCurrent ? 'onBrand' : 'onBrandMuted'}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: spacing.xs },
  line: { flex: 1, height: 2 },
  done: { backgroundColor: brandColors.gold },
  ahead: { backgroundColor: brandColors.raised },
});
