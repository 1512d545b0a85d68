import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/generated/types.gen';
import { SignOutSheet } from '@/components/auth/SignOutSheet';
import {
  Badge,
  ConfirmSheet,
  Header,
  IconButton,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  Text,
  Tile,
  useToast,
} from '@/components/ui';
import { useRevokeSession, useSessions } from '@/hooks/settings/useSessions';
import type { RootScreenProps } from '@/types/navigation';
import { formatDateTime, formatRelativeDay } from '@/utils/dates';

export function SessionsScreen({ navigation }: RootScreenProps<'Sessions'>): ReactElement {
  const { t } = useTranslation();
  const sessionsQuery = useSessions();
  const [selectedSession, setSelectedSession] = useState<Session>();

  function closeSheet(): void {
    setSelectedSession(undefined);
  }

  return (
    <Screen header={<Header title={t('settings.sessions.title')} onBack={navigation.goBack} />}>
      <QueryView query={sessionsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {(sessions) => (
          <ScrollBody onRefresh={sessionsQuery.refetch}>
            <Text color="muted">{t('settings.sessions.message')}</Text>
            <ListCard>
              {sessions.map((session) => (
                <SessionRow
                  key={session.id}
                  session={session}
                  onSignOut={() => setSelectedSession(session)}
                />
              ))}
            </ListCard>
          </ScrollBody>
        )}
      </QueryView>
      <SignOutSheet isVisible={selectedSession?.isCurrent === true} onClose={closeSheet} />
      {selectedSession?.isCurrent === false && (
        <RevokeSheet session={selectedSession} onClose={closeSheet} />
      )}
    </Screen>
  );
}

function SessionRow({
  session,
  onSignOut,
}: {
  session: Session;
  onSignOut: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { device, isCurrent, lastSeen } = session;
  return (
    <ListRow
      leading={<Tile icon="phone-portrait-outline" tone={isCurrent ? 'primary' : 'neutral'} />}
      title={device}
      subtitle={
        isCurrent
          ? undefined
          : t('settings.sessions.lastSeen', {
              time: formatDateTime(t, lastSeen, formatRelativeDay),
            })
      }
      trailing={
        <IconButton
          icon="log-out-outline"
          variant="tinted"
          label={t('settings.sessions.revoke', { device })}
          onPress={onSignOut}
        />
      }
    >
      {isCurrent && (
        <Row>
          <Badge icon="checkmark-circle" label={t('settings.sessions.current')} />
        </Row>
      )}
    </ListRow>
  );
}

function RevokeSheet({
  session,
  onClose,
}: {
  session: Session;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const revocation = useRevokeSession();
  const { device } = session;

  function revokeSession(): void {
    revocation.mutate(session.id, {
      onSuccess: () => {
        onClose();
        showToast(t('settings.sessions.revoked', { device }));
      },
    });
  }

  return (
    <ConfirmSheet
      isVisible
      onClose={onClose}
      title={t('settings.sessions.revoke', { device })}
      message={t('settings.sessions.revokeMessage')}
      confirmLabel={t('settings.sessions.revokeConfirm')}
      isDestructive
      isLoading={revocation.isPending}
      error={revocation.error}
      onConfirm={revokeSession}
    />
  );
}
