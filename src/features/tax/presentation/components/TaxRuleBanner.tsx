import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {formatRupees, getUnpaidTaxPaise, type TaxSums} from '@contract';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';

/** What will be withheld from the next commission, given the current year's `sums`. */
export function TaxRuleBanner({sums}: {sums: TaxSums}) {
  const {t} = useTranslation();
  const settings = useBusinessSettings().data;
  if (!settings) return null;
  const unpaidPaise = getUnpaidTaxPaise(sums, settings);
  const rule = t('tax.rule', {
    percent: settings.tds_percent,
    threshold: formatRupees(settings.tds_threshold_paise),
  });
  if (unpaidPaise === 0) return <Banner tone="neutral" message={rule} />;
  return (
    <Banner
      tone="pending"
      title={t('tax.unpaid', {amount: formatRupees(unpaidPaise)})}
      message={rule}
    />
  );
}
