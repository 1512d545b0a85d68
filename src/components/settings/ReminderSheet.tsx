import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderLead } from '@/api/generated/types.gen';
import { ErrorBanner, ListCard, RadioRow, Sheet } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/auth/useUpdateProfile';

const REMINDER_LEADS: ReminderLead[] = ['dayBefore', 'sameDay', 'off'];

interface ReminderSheetProps {
  reminderLead: ReminderLead;
  onClose: () => void;
}

export function ReminderSheet({ reminderLead, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  const selectedLead = update.isPending ? update.variables.reminderLead : reminderLead;
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={t('settings.reminders.title')}
      subtitle={t('settings.reminders.subtitle')}
    >
      <ErrorBanner error={update.error} />
      <ListCard>
        {REMINDER_LEADS.map((lead) => (
          <RadioRow
            key={lead}
            title={t(`settings.reminders.leads.${lead}`)}
            subtitle={t(`settings.reminders.details.${lead}`)}
            isSelected={lead === selectedLead}
            onPress={() => update.mutate({ reminderLead: lead }, { onSuccess: onClose })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
