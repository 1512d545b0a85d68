import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/api/generated/types.gen';
import { Card, getTitleVariant, Header, IconButton, Row, Stack, Text, Tile } from '@/components/ui';
import { MAX_CHROME_FONT_SCALE } from '@/theme';
import { formatPhone } from '@/utils/phone';
import { getInitials } from '@/utils/text';

interface SettingsHeaderProps {
  user: User | undefined;
  onEditName: () => void;
}

export function SettingsHeader({ user, onEditName }: SettingsHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Header title={t('common.tabs.Settings')}>
      {user && (
        <Card variant="onBrand">
          <Row>
            <Tile tone="highlight" size={48} isRound label={getInitials(user.displayName, 2)} />
            <Stack gap="none" isFlexible>
              <Text
                variant={getTitleVariant(user.displayName, 'heading')}
                color="onBrand"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {user.displayName}
              </Text>
              <Text variant="caption" color="onBrandMuted">
                {formatPhone(user.phone)}
              </Text>
            </Stack>
            <IconButton
              icon="create-outline"
              variant="onBrand"
              label={t('settings.editName')}
              onPress={onEditName}
            />
          </Row>
        </Card>
      )}
    </Header>
  );
}
