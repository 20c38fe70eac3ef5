import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {getLanguageNames, type Language} from '@contract';

export function NoVoiceBanner({language}: {language: Language}) {
  const {t} = useTranslation();
  const languageName = getLanguageNames(language).name;
  return (
    <Banner
      tone="pending"
      message={t('receipt.speech.noVoice', {languageName})}
    />
  );
}
