import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseLanguage, useLanguage } from '@/i18n/i18n';

import { ChoiceRow } from './choice-row';

// Each is named in itself, so that it can be found from the other.
const OPTIONS = [
  { value: 'th', label: 'ไทย' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      label={t('common.language')}
      options={OPTIONS}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
