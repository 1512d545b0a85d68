import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type StyleProp, type ViewStyle } from 'react-native';

import { useAdapters } from '@/platform/AdaptersContext';

import { Button } from './Button';
import { IconButton } from './IconButton';

const CONFIRMATION_DURATION_MS = 2000;

interface CopyButtonProps {
  value: string;
  /** Names what is copied, such as "Copy the code". */
  label: string;
  /** `tinted` is a full button that shows its label; the others are icons. */
  variant?: 'plain' | 'onBrand' | 'tinted';
  style?: StyleProp<ViewStyle>;
}

/** Confirms in the button itself, because a sheet would cover a toast. */
export function CopyButton({
  value,
  label,
  variant = 'plain',
  style,
}: CopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyValue(): Promise<void> {
    await clipboard.copyText(value);
    setIsCopied(true);
    AccessibilityInfo.announceForAccessibility(t('common.copied'));
  }

  const buttonProps = {
    icon: isCopied ? 'checkmark' : 'copy-outline',
    label: isCopied ? t('common.copied') : label,
    onPress: () => void copyValue(),
  } as const;

  return variant === 'tinted' ? (
    <Button {...buttonProps} variant="tinted" style={style} />
  ) : (
    <IconButton {...buttonProps} variant={variant} />
  );
}
