import Volume2 from 'lucide-react-native/icons/volume-2';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import {getLabels, LANGUAGES} from '@contract';
import {LanguageButton} from '@shared/languages/LanguageButton';
import {useDefaultReceiptLanguage} from '@shared/receipt/receipt-preferences.store';
import {NoVoiceBanner} from '@shared/speech/NoVoiceBanner';
import {SpeechCheckbox} from '@shared/speech/SpeechCheckbox';
import {useSpeech} from '@shared/speech/useSpeech';

import {DeviceCard} from './DeviceCard';

/** The customers' language, and whether results are spoken in it. */
export function SpeechCard() {
  const {t} = useTranslation();
  const [language, setLanguage] = useDefaultReceiptLanguage();
  const {speak, failedLanguage} = useSpeech();
  return (
    <DeviceCard
      icon={Volume2}
      title={t('receipt.speech.title')}
      status={t('receipt.speech.hint')}>
      <LanguageButton
        label={t('receipt.language')}
        languages={LANGUAGES}
        value={language}
        onSelect={setLanguage}
      />
      <SpeechCheckbox />
      {failedLanguage === language && <NoVoiceBanner language={language} />}
      <Button
        variant="secondary"
        title={t('receipt.speech.test')}
        onPress={() =>
          speak({text: getLabels(language).receipt.spoken.test, language})
        }
      />
    </DeviceCard>
  );
}
