import {useTranslation} from 'react-i18next';

import {Checkbox} from '@components/form';
import {useReceiptPreferencesStore} from '@shared/receipt/receipt-preferences.store';

export function SpeechCheckbox() {
  const {t} = useTranslation();
  return (
    <Checkbox
      label={t('receipt.speech.enable')}
      isChecked={useReceiptPreferencesStore(state => state.isSpeechEnabled)}
      onChange={isSpeechEnabled =>
        useReceiptPreferencesStore.setState({isSpeechEnabled})
      }
    />
  );
}
