import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {setLanguage, useLanguage} from '@store/preferences.store';

/** Each language is named in its own script, so it is not translated. */
const LANGUAGE_OPTIONS = [
  {value: 'en', label: 'English'},
  {value: 'hi', label: 'हिन्दी'},
] as const;

export function LanguageTabs() {
  const {t} = useTranslation();
  return (
    <Tabs
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={setLanguage}
    />
  );
}
