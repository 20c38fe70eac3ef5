import {useTranslation} from 'react-i18next';

import {Card, DetailRows, Section, Text} from '@components/ui';
import {
  formatRupees,
  type FullSlab,
  listSlabExamples,
  type SlabExample,
} from '@contract';

import {describePartnerDirection} from '../describe-slab-rates';

function ExampleCard({slab, example}: {slab: FullSlab; example: SlabExample}) {
  const {t} = useTranslation();
  const title = t('admin.slabs.exampleAmount', {
    amount: formatRupees(example.amount_paise),
  });
  const amounts: [label: string, amountPaise: number][] = [
    [t('admin.slabs.charge'), example.charge_paise],
    [describePartnerDirection(slab), example.partner_rate_paise],
    [t('admin.slabs.rateNames.commission'), -example.commission_paise],
    [t('admin.slabs.rateNames.share'), -example.share_paise],
  ];
  return (
    <Card role="group" aria-label={title}>
      <Text variant="strong">{title}</Text>
      <DetailRows
        rows={[
          ...amounts
            .filter(([, amountPaise]) => amountPaise !== 0)
            .map(([label, amountPaise]) => ({
              label,
              value: formatRupees(amountPaise),
            })),
          {
            label: t('admin.slabs.margin'),
            value: formatRupees(example.margin_paise),
            isTotal: true,
          },
        ]}
      />
    </Card>
  );
}

/** What the company receives, pays and keeps at each end of `slab`. */
export function SlabExamples({slab}: {slab: FullSlab}) {
  const {t} = useTranslation();
  const examples = listSlabExamples(slab);
  return (
    <Section title={t('admin.slabs.example')}>
      {examples.map(example => (
        <ExampleCard key={example.amount_paise} slab={slab} example={example} />
      ))}
      {examples.length === 0 && (
        <Text variant="small">{t('admin.slabs.noExample')}</Text>
      )}
    </Section>
  );
}
