import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonVariant, type IconName, Row } from '@/components/ui';
import {
  type DocumentAction,
  type DocumentSource,
  useDocumentActions,
} from '@/hooks/records/useDocumentActions';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { spacing } from '@/theme';

interface DocumentButtonsProps {
  source: DocumentSource;
  /** For a screen whose main action is another: leaves out Print, and tints Share. */
  isSecondary?: boolean;
  isDisabled?: boolean;
}

export function DocumentButtons({
  source,
  isSecondary = false,
  isDisabled = false,
}: DocumentButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { runAction, pendingAction } = useDocumentActions(source);
  const isSmallScreen = useIsSmallScreen();

  function renderButton(
    action: DocumentAction,
    label: string,
    icon: IconName,
    variant: ButtonVariant = 'tinted',
  ): ReactElement {
    return (
      <Button
        label={label}
        icon={icon}
        variant={variant}
        isCompact={isSmallScreen && variant === 'tinted'}
        isLoading={pendingAction === action}
        isDisabled={isDisabled}
        onPress={() => runAction(action)}
        style={variant === 'primary' ? styles.fullWidth : styles.halfWidth}
      />
    );
  }

  return (
    <Row gap="sm" align="stretch" isWrapping>
      {renderButton('download', t('receipts.download'), 'download-outline')}
      {!isSecondary && renderButton('print', t('receipts.print'), 'print-outline')}
      {renderButton(
        'share',
        t('common.actions.share'),
        'share-social-outline',
        isSecondary ? 'tinted' : 'primary',
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.xs },
  fullWidth: { width: '100%' },
});
