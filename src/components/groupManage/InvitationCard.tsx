import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CopyButton, Divider, Skeleton, Stack, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { QR_CODE_SIZE, QrCode } from './QrCode';

interface InvitationCardProps {
  joinCode: string;
  invitationUrl: string;
}

export function InvitationCard({ joinCode, invitationUrl }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="none" align="center">
        <Text variant="caption" color="muted">
          {t('groupManage.invite.code')}
        </Text>
        <Text
          variant="display"
          color="accent"
          selectable
          maxFontSizeMultiplier={1.1}
          aria-label={[...joinCode].join(' ')}
          style={styles.code}
        >
          {joinCode}
        </Text>
      </Stack>
      <CopyButton value={joinCode} label={t('groupManage.invite.copyCode')} variant="tinted" />
      <Divider />
      <QrCode text={invitationUrl} label={t('groupManage.invite.qrCode')} />
      <Text variant="caption" color="muted" align="center">
        {t('groupManage.invite.scanHint')}
      </Text>
    </Card>
  );
}

export function InvitationSkeleton(): ReactElement {
  return (
    <Card>
      <Stack align="center">
        <Skeleton width="30%" />
        <Skeleton width="60%" height={36} />
        <Skeleton height={52} />
        <Skeleton width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: spacing.xs, paddingLeft: spacing.xs } });
