import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGES } from '@/i18n';

export function LanguageSwitch({ variant }: { variant: 'onBrand' | 'plain' }): ReactElement {
  const { t } = useTranslation();
  const [language, changeLanguage] = useLanguage();
  const options = LANGUAGES.map((value) => ({ value, label: t(`common.languages.${value}`) }));
  return (
    <SegmentedControl
      variant={variant}
      options={options}
      value={language}
      onChange={changeLanguage}
    />
  );
}
