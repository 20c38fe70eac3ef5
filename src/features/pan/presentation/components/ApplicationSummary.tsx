import {useTranslation} from 'react-i18next';

import {Banner, Card, DetailRows, Text} from '@components/ui';
import {
  formatIst,
  PAN_FORM_NAMES,
  type PanApplication,
  type ReceiptRow,
} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {getPanStage} from '../../domain/pan-stage';
import {STAGE_TONES} from '../stage-tones';

export function ApplicationSummary({
  application,
}: {
  application: PanApplication;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {kind, ack_no, checked_at, payment_failure} = application;
  const stage = getPanStage(application);

  const stageMessage =
    application.rejection_reason ?? t(`pan.stageMessages.${stage}`);
  const rows: ReceiptRow[] = [
    {
      label: t('pan.type'),
      value: `${t(`pan.kinds.${kind}`)} (${PAN_FORM_NAMES[kind]})`,
    },
    {
      label: t('pan.submittedOn'),
      value: formatIst(application.created_at, 'date', language),
    },
  ];
  if (ack_no) rows.push({label: t('pan.acknowledgement'), value: ack_no});
  if (checked_at)
    rows.push({
      label: t('pan.checkedAt'),
      value: formatIst(checked_at, 'shortDateTime', language),
    });

  return (
    <>
      <Banner
        tone={STAGE_TONES[stage]}
        title={t(`pan.stages.${stage}`)}
        message={
          payment_failure
            ? `${stageMessage} ${t(`receipt.failures.${payment_failure}`)}`
            : stageMessage
        }
      />
      <Card>
        <Text variant="heading">{application.applicant_name}</Text>
        <DetailRows rows={rows} />
      </Card>
    </>
  );
}
