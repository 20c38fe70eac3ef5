import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {DetailRows, ListRow, Section, Sheet, Text} from '@components/ui';
import {
  formatRupees,
  getMarginPaise,
  getMarginPartPaise,
  getVolumePaise,
  MARGIN_PARTS,
  type Service,
  SERVICES,
  type TotalsRow,
} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {REASON_ICONS} from '@shared/requests/appearance';

import {describeMargin} from '../describe-figures';

function listUsedParts(rows: TotalsRow[]) {
  return MARGIN_PARTS.filter(part => getMarginPartPaise(rows, part) !== 0);
}

/** A `null` service stands for every other cause, such as coupons and adjustments. */
function CauseRow({
  service,
  rows,
}: {
  service: Service | null;
  rows: TotalsRow[];
}) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = service ? t(`services.${service}`) : t('company.otherCauses');
  const marginPaise = getMarginPaise(rows);
  const volumePaise = getVolumePaise(rows);
  return (
    <>
      <ListRow
        icon={service ? SERVICE_ICONS[service] : REASON_ICONS.adjustment}
        title={title}
        subtitle={
          volumePaise === 0
            ? undefined
            : `${t('company.volume')} ${formatRupees(volumePaise)}`
        }
        value={formatRupees(marginPaise)}
        valueTone={marginPaise < 0 ? 'danger' : 'ink'}
        valueCaption={t('company.margin')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <DetailRows rows={describeMargin(rows, listUsedParts(rows))} />
        </Sheet>
      )}
    </>
  );
}

/** One row for each service that had business. Their margins add up to the period's. */
export function MarginByCause({rows}: {rows: TotalsRow[]}) {
  const {t} = useTranslation();
  const findService = ({cause}: TotalsRow) =>
    SERVICES.find(service => service === cause) ?? null;
  const groups = [...SERVICES, null]
    .map(service => ({
      service,
      rows: rows.filter(row => findService(row) === service),
    }))
    .filter(
      group =>
        getVolumePaise(group.rows) !== 0 ||
        listUsedParts(group.rows).length > 0,
    );
  return (
    <Section title={t('company.byService')}>
      {groups.length === 0 && (
        <Text variant="small">{t('company.noBusiness')}</Text>
      )}
      {groups.map(group => (
        <CauseRow key={group.service ?? 'other'} {...group} />
      ))}
    </Section>
  );
}
