import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import {describeReceiptFooter, formatIst, getLabels} from '@contract';
import {getTranslator} from '@i18n/i18n';
import {useProfile} from '@providers/profile.context';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {PrintingStatus} from '@shared/printing/PrintingStatus';
import {usePrinting} from '@shared/printing/usePrinting';
import {useDefaultReceiptLanguage} from '@shared/receipt/receipt-preferences.store';

export function TestSlipButton() {
  const {t} = useTranslation();
  const {shop_name} = useProfile();
  const companyName = useBusinessSettings().data?.company_name;
  const [language] = useDefaultReceiptLanguage();
  const printing = usePrinting(() => {
    const {fields} = getLabels(language).receipt;
    return {
      shopName: shop_name,
      title: getTranslator(language)('devices.printer.testTitle'),
      amount: null,
      status: null,
      sections: [
        [
          {
            label: fields.date,
            value: formatIst(Date.now(), 'dateTime', language),
          },
        ],
      ],
      notes: [],
      footer: describeReceiptFooter(language, companyName),
    };
  });
  return (
    <>
      <Button
        variant="secondary"
        title={t('devices.printer.printTest')}
        loading={printing.job.isPending}
        onPress={printing.print}
      />
      <PrintingStatus printing={printing} />
    </>
  );
}
