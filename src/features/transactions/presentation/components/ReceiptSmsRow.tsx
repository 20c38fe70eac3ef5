import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {TextField} from '@components/form';
import {Banner, ListRow, Sheet} from '@components/ui';
import {type Language, receiptSmsFormSchema} from '@contract';
import {generateClientRef} from '@shared/checkout/client-ref';
import {SubmitFooter} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';

interface SmsSheetProps {
  onSubmit(mobile: string): Promise<void>;
  onClose(): void;
}

function SmsSheet({onSubmit, onClose}: SmsSheetProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(receiptSmsFormSchema, {mobile: ''});
  const submission = useFormSubmit(form, ({mobile}) => onSubmit(mobile));
  return (
    <Sheet size="full" title={t('receipt.sms.title')} onClose={onClose}>
      <TextField
        form={form}
        name="mobile"
        kind="mobile"
        label={t('receipt.sms.mobile')}
        hint={t('receipt.sms.hint')}
        onSubmitEditing={submission.submit}
      />
      <SubmitFooter
        submission={submission}
        submitTitle={t('receipt.sms.send')}
      />
    </Sheet>
  );
}

interface ReceiptSmsRowProps {
  transactionId: string;
  language: Language;
}

/** Asks for the customer's mobile, and sends the receipt to it. */
export function ReceiptSmsRow({transactionId, language}: ReceiptSmsRowProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [sentMobile, setSentMobile] = useState<string | null>(null);
  // It changes only after a success, so a retry repeats it, even from a reopened sheet.
  const [clientRef, setClientRef] = useState(generateClientRef);

  const sendSms = async (mobile: string) => {
    setSentMobile(null);
    await callFunction('sendReceiptSms', {
      transaction_id: transactionId,
      language,
      mobile,
      client_ref: clientRef,
    });
    setClientRef(generateClientRef());
    setSentMobile(mobile);
    setIsOpen(false);
  };

  return (
    <>
      <ListRow
        icon={MessageSquareText}
        title={t('receipt.sms.title')}
        onPress={() => setIsOpen(true)}
      />
      {sentMobile !== null && (
        <Banner
          tone="success"
          message={t('receipt.sms.sent', {mobile: sentMobile})}
        />
      )}
      {isOpen && (
        <SmsSheet onSubmit={sendSms} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
