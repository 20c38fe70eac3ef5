import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import {formatIst, getLabels} from '@contract';
import {useProfile} from '@providers/profile.context';
import {PrintingStatus} from '@shared/printing/PrintingStatus';
import {usePrinting} from '@shared/printing/usePrinting';

export function TestSlipButton() {
  const {t} = useTranslation();
  const {shop_name} = useProfile();
  const printing = usePrinting(language => {
    const {fields, footer} = getLabels(language).receipt;
    return {
      shopName: shop_name,
      title: t('devices.printer.testTitle', {lng: language}),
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
      footer,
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
