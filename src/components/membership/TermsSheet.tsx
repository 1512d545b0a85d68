import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type ScrollView } from 'react-native';

import type { Group } from '@/api/generated/types.gen';
import {
  Button,
  Card,
  CheckboxRow,
  ErrorBanner,
  Icon,
  KeyValueRow,
  OfflineNotice,
  Row,
  Sheet,
  Text,
  type IconName,
} from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/dates';
import { formatDrawDate } from '@/utils/groups';
import { formatMoney } from '@/utils/money';

const RULES = [
  { key: 'noLeaving', icon: 'lock-closed-outline' },
  { key: 'payInApp', icon: 'phone-portrait-outline' },
  { key: 'latePayers', icon: 'hourglass-outline' },
] as const satisfies { key: string; icon: IconName }[];

interface TermsSheetProps {
  group: Group;
  shareCount: number;
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  mutation: { isPending: boolean; error: unknown };
  isDisabled?: boolean;
  /** Shown above the terms. */
  sharePicker?: ReactNode;
  /** Shown between the amounts and the rules. */
  children?: ReactNode;
}

/** States what `shareCount` shares commit a member to, and asks them to accept it. */
export function TermsSheet({
  group,
  shareCount,
  title,
  confirmLabel,
  onConfirm,
  onClose,
  mutation,
  isDisabled = false,
  sharePicker,
  children,
}: TermsSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Acceptance belongs to one version, so terms that change while the sheet is open clear it.
  const [acceptedVersion, setAcceptedVersion] = useState<number | null>(null);
  const isAccepted = acceptedVersion === group.termsVersion;
  const [wasRefused, setWasRefused] = useState(false);
  const isAcceptanceMissing = wasRefused && !isAccepted;
  const scrollRef = useRef<ScrollView>(null);
  const pot = formatMoney(t, group.potAmount);

  // The checkbox is always in view and the rules may not be, so using it brings them into view.
  function changeAcceptance(isChecked: boolean): void {
    setAcceptedVersion(isChecked ? group.termsVersion : null);
    scrollRef.current?.scrollToEnd();
  }

  function confirmIfAccepted(): void {
    if (isAccepted) return onConfirm();
    setWasRefused(true);
    scrollRef.current?.scrollToEnd();
    AccessibilityInfo.announceForAccessibility(t('groupDetail.commitment.acceptFirst'));
  }

  return (
    <Sheet
      isVisible
      scrollRef={scrollRef}
      title={title}
      subtitle={group.name}
      onClose={onClose}
      footer={
        <>
          {isOnline ? <ErrorBanner error={mutation.error} /> : <OfflineNotice isInline />}
          <View style={styles.acceptance}>
            <CheckboxRow
              title={t('groupDetail.commitment.accept')}
              titleColor={isAcceptanceMissing ? 'danger' : 'default'}
              subtitle={isAcceptanceMissing ? t('groupDetail.commitment.acceptFirst') : undefined}
              isChecked={isAccepted}
              onChange={changeAcceptance}
            />
          </View>
          <Button
            label={confirmLabel}
            isLoading={mutation.isPending}
            isDisabled={!mutation.isPending && (isDisabled || !isOnline)}
            onPress={confirmIfAccepted}
          />
        </>
      }
    >
      {sharePicker}
      <Card style={styles.card}>
        <KeyValueRow
          label={t(`groupDetail.commitment.perRound.${group.cycle}`)}
          value={formatMoney(t, group.shareAmount * shareCount)}
        />
        <KeyValueRow
          label={t('groupDetail.commitment.total', { rounds: group.totalShares })}
          value={formatMoney(t, group.potAmount * shareCount)}
        />
        <KeyValueRow
          label={t('groupDetail.commitment.payout')}
          value={shareCount === 1 ? pot : `${shareCount} × ${pot}`}
          valueColor="accent"
        />
        <KeyValueRow
          label={t('groupDetail.firstDraw')}
          value={formatDrawDate(t, group, group.startDate)}
        />
        <KeyValueRow label={t('groups.terms.lastRound')} value={formatDate(t, group.endDate)} />
      </Card>
      {children}
      <Card variant="gold" style={styles.card}>
        {RULES.map(({ key, icon }) => (
          <Row key={key} gap="sm" align="flex-start">
            <Icon name={icon} size={18} color="gold" />
            <Text variant="caption" style={styles.rule}>
              {t(`groupDetail.rules.${key}`)}
            </Text>
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  rule: { flex: 1 },
  // The row's own padding replaces the footer's gaps.
  acceptance: { marginVertical: -spacing.sm },
});
