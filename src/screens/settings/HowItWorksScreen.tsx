import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExplanationRow } from '@/components/settings/ExplanationRow';
import {
  Banner,
  Card,
  Header,
  type IconName,
  Screen,
  ScrollBody,
  Stack,
  Text,
} from '@/components/ui';
import type { Tone } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';

const STEPS = [
  { name: 'join', icon: 'people-outline', tone: 'info' },
  { name: 'pay', icon: 'wallet-outline', tone: 'primary' },
  { name: 'draw', icon: 'trophy-outline', tone: 'gold' },
  { name: 'finish', icon: 'sync-outline', tone: 'primary' },
] as const satisfies { name: string; icon: IconName; tone: Tone }[];

export function HowItWorksScreen({ navigation }: RootScreenProps<'HowItWorks'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.guide.title')} onBack={navigation.goBack} />}>
      <ScrollBody>
        <Text>{t('settings.guide.introduction')}</Text>
        <Card>
          <Stack gap="lg">
            {STEPS.map(({ name, icon, tone }) => (
              <ExplanationRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`settings.guide.steps.${name}.title`)}
                message={t(`settings.guide.steps.${name}.message`)}
              />
            ))}
          </Stack>
        </Card>
        <Banner
          tone="gold"
          icon="calculator-outline"
          title={t('settings.guide.exampleTitle')}
          message={t('settings.guide.example')}
        />
        <Banner
          icon="shield-checkmark"
          title={t('settings.guide.cautionTitle')}
          message={t('settings.guide.caution')}
        />
      </ScrollBody>
    </Screen>
  );
}
