import Volume2 from 'lucide-react-native/icons/volume-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, IconButton} from '@components/ui';
import {
  describeSpokenResult,
  type Language,
  LANGUAGES,
  type Transaction,
} from '@contract';
import {LanguageButton} from '@shared/languages/LanguageButton';
import {useDefaultReceiptLanguage} from '@shared/receipt/receipt-preferences.store';
import {NoVoiceBanner} from '@shared/speech/NoVoiceBanner';
import {useSpeech} from '@shared/speech/useSpeech';

interface ReceiptLanguageBarProps {
  transaction: Transaction;
  language: Language;
  onSelect(language: Language): void;
}

/** Chooses the language of one receipt, and speaks its result on request. */
export function ReceiptLanguageBar({
  transaction,
  language,
  onSelect,
}: ReceiptLanguageBarProps) {
  const {t} = useTranslation();
  const [defaultLanguage, setDefaultLanguage] = useDefaultReceiptLanguage();
  const {speak, failedLanguage} = useSpeech();
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <LanguageButton
            label={t('receipt.language')}
            languages={LANGUAGES}
            value={language}
            onSelect={onSelect}
          />
        </View>
        <IconButton
          icon={Volume2}
          label={t('receipt.speech.speak')}
          onPress={() =>
            speak({text: describeSpokenResult(transaction, language), language})
          }
        />
      </View>
      {language !== defaultLanguage && (
        <Button
          variant="link"
          title={t('receipt.keepLanguage')}
          onPress={() => setDefaultLanguage(language)}
        />
      )}
      {failedLanguage === language && <NoVoiceBanner language={language} />}
    </>
  );
}
