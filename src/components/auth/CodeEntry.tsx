import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Card,
  CodeInput,
  Countdown,
  Icon,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import type { CodeEntryState } from '@/hooks/auth/useCodeEntry';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServerClock } from '@/hooks/useServerClock';
import { useAdapters } from '@/platform/AdaptersContext';
import { formatCountdown, formatRecentTime } from '@/utils/dates';
import { extractOneTimeCode } from '@/utils/oneTimeCode';
import { formatPhone } from '@/utils/phone';

/** The boxes of a one-time code, with paste, resend and the lockout notice. */
export function CodeEntry({ entry }: { entry: CodeEntryState }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const getErrorMessage = useErrorMessage();

  async function pasteCode(): Promise<void> {
    entry.changeCode(extractOneTimeCode(await clipboard.readText()));
  }

  if (entry.unlockAt) return <LockoutCard unlockAt={entry.unlockAt} />;
  return (
    <Stack>
      <Stack gap="none">
        <Text color="muted">{t('auth.code.sentTo')}</Text>
        <Text variant="title">{formatPhone(entry.phone)}</Text>
      </Stack>
      <CodeInput
        label={t('auth.code.label')}
        isLabelHidden
        hint={t('auth.code.lifetime')}
        autoFocus
        value={entry.code}
        onChangeText={entry.changeCode}
        error={entry.error ? getErrorMessage(entry.error) : undefined}
      />
      {entry.hasResent && <Banner tone="primary" message={t('auth.code.resent')} />}
      <Row gap="xs" justify="space-between" isWrapping>
        <Button
          label={t('auth.code.paste')}
          icon="clipboard-outline"
          variant="tinted"
          isCompact
          onPress={() => void pasteCode()}
        />
        <ResendButton entry={entry} />
      </Row>
    </Stack>
  );
}

function ResendButton({ entry }: { entry: CodeEntryState }): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useServerClock((time) =>
    Math.max(0, Math.ceil((entry.resendTime - time) / 1000)),
  );
  const label =
    remainingSeconds > 0
      ? t('auth.code.resendIn', { time: formatCountdown(t, remainingSeconds) })
      : t('auth.code.resend');
  return (
    <Button
      label={label}
      variant="text"
      isCompact
      isDisabled={remainingSeconds > 0}
      isLoading={entry.isResending}
      onPress={entry.resend}
      style={styles.resend}
    />
  );
}

function LockoutCard({ unlockAt }: { unlockAt: string }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('auth.code.lockedTitle'));

  return (
    <Card>
      <Stack gap="sm" align="center">
        <Icon name="hourglass-outline" size={32} color="danger" />
        <Text role="alert" variant="heading" align="center">
          {t('auth.code.lockedTitle')}
        </Text>
        <Text color="muted" align="center">
          {t('auth.code.lockedUntil', { time: formatRecentTime(t, unlockAt) })}
        </Text>
        <Countdown target={unlockAt} variant="display" />
        <Text variant="caption" color="muted">
          {t('auth.code.timeLeft')}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ resend: { paddingHorizontal: 0 } });
