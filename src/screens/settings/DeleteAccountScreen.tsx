import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionStatus } from '@/api/generated/types.gen';
import { DeletionBlockers } from '@/components/settings/DeletionBlockers';
import { ExplanationRow } from '@/components/settings/ExplanationRow';
import {
  Banner,
  Button,
  Card,
  ConfirmSheet,
  ErrorBanner,
  Header,
  ListSkeleton,
  QueryView,
  Screen,
  ScrollBody,
  Stack,
  useToast,
} from '@/components/ui';
import { useChangeDeletion, useDeletionStatus } from '@/hooks/settings/useDeletion';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { RootScreenProps } from '@/types/navigation';
import { formatLongDate } from '@/utils/dates';

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const statusQuery = useDeletionStatus();
  return (
    <Screen
      header={<Header title={t('settings.deletion.title')} onBack={navigation.goBack} />}
      footer={statusQuery.data && <DeletionAction status={statusQuery.data} />}
    >
      <QueryView query={statusQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(status) => (
          <ScrollBody onRefresh={statusQuery.refetch}>
            <DeletionDetails status={status} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

function DeletionDetails({ status }: { status: DeletionStatus }): ReactElement {
  const { t } = useTranslation();
  const date = formatLongDate(t, status.erasureAt);
  const isRequested = status.requestedAt !== null;
  return (
    <>
      {isRequested && (
        <Banner
          tone="danger"
          icon="calendar"
          title={t('settings.deletion.scheduledTitle', { date })}
          message={t('settings.deletion.scheduled')}
        />
      )}
      {status.blockers.length > 0 && (
        <>
          <Banner
            tone="gold"
            title={t('settings.deletion.blockedTitle')}
            message={t('settings.deletion.blocked')}
          />
          <DeletionBlockers blockers={status.blockers} />
        </>
      )}
      <Card>
        <Stack gap="lg">
          {!isRequested && (
            <ExplanationRow
              icon="time-outline"
              tone="gold"
              title={t('settings.deletion.waitTitle')}
              message={t('settings.deletion.wait')}
            />
          )}
          <ExplanationRow
            icon="trash-outline"
            tone="danger"
            title={t('settings.deletion.erasedTitle')}
            message={t('settings.deletion.erased')}
          />
          <ExplanationRow
            icon="document-text-outline"
            tone="neutral"
            title={t('settings.deletion.keptTitle')}
            message={t('settings.deletion.kept')}
          />
        </Stack>
      </Card>
    </>
  );
}

function DeletionAction({ status }: { status: DeletionStatus }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const request = useChangeDeletion('request');
  const cancellation = useChangeDeletion('cancel');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet(): void {
    setIsSheetVisible(false);
    request.reset();
  }

  function cancelDeletion(): void {
    cancellation.mutate(undefined, {
      onSuccess: () => showToast(t('settings.deletion.cancelled')),
    });
  }

  if (status.requestedAt !== null) {
    return (
      <>
        <ErrorBanner error={cancellation.error} />
        <Button
          label={t('settings.deletion.cancel')}
          isDisabled={!isOnline}
          isLoading={cancellation.isPending}
          onPress={cancelDeletion}
        />
      </>
    );
  }
  return (
    <>
      <Button
        label={t('settings.deletion.request')}
        variant="danger"
        isDisabled={!isOnline || status.blockers.length > 0}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage', {
          date: formatLongDate(t, status.erasureAt),
        })}
        confirmLabel={t('settings.deletion.confirm')}
        isDestructive
        isLoading={request.isPending}
        error={request.error}
        onConfirm={() => request.mutate(undefined, { onSuccess: closeSheet })}
      />
    </>
  );
}
