import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, DetailRows, Pill, Text, type Tone} from '@components/ui';
import {
  type BillComplaintStatus,
  formatIst,
  type TrackedBillComplaint,
} from '@contract';
import {useLanguage} from '@store/preferences.store';

const STATUS_TONES: Record<BillComplaintStatus, Tone> = {
  open: 'pending',
  resolved: 'success',
  rejected: 'danger',
};

export function ComplaintCard({complaint}: {complaint: TrackedBillComplaint}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {complaint_id, type, status, raised_at, assigned_to, remarks} =
    complaint;
  const rows = [
    {
      label: t('bills.complaint.type'),
      value: t(`bills.complaint.types.${type}`),
    },
    {
      label: t('bills.complaint.raisedOn'),
      value: formatIst(raised_at, 'dateTime', language),
    },
    {label: t('bills.complaint.assignedTo'), value: assigned_to ?? ''},
    {label: t('bills.complaint.remarks'), value: remarks ?? ''},
  ].filter(({value}) => value !== '');

  return (
    <Card>
      <View className="items-start gap-1">
        <Text variant="small">{t('bills.complaint.number')}</Text>
        <Text selectable variant="figure">
          {complaint_id}
        </Text>
        <Pill
          label={t(`bills.complaint.statuses.${status}`)}
          tone={STATUS_TONES[status]}
        />
      </View>
      <DetailRows rows={rows} />
    </Card>
  );
}
