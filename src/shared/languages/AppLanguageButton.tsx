import {useTranslation} from 'react-i18next';

import {
  setLanguage,
  useAvailableLanguages,
  useLanguage,
} from '@store/preferences.store';

import {LanguageButton} from './LanguageButton';

/** Changes the app's language. */
export function AppLanguageButton() {
  const {t} = useTranslation();
  return (
    <LanguageButton
      label={t('common.language')}
      languages={useAvailableLanguages()}
      value={useLanguage()}
      onSelect={setLanguage}
    />
  );
}
