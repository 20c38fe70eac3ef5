import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Card, DetailRows, Section, Skeleton, Text} from '@components/ui';
import {type AepsEvidence, formatIst} from '@contract';
import {QueryView} from '@shared/layout/QueryView';
import {useLanguage} from '@store/preferences.store';

import {getAepsEvidenceSource} from '../../data/risk.sources';

function EvidenceCard({evidence}: {evidence: AepsEvidence}) {
  const {t} = useTranslation();
  const {consented_at, location, device} = evidence;
  const rows = [
    {
      label: t('admin.risk.evidence.consent'),
      value: formatIst(consented_at, 'dateTime', useLanguage()),
    },
    {
      label: t('admin.risk.evidence.location'),
      value: `${location.latitude.toFixed(2)}, ${location.longitude.toFixed(2)}`,
    },
    {
      label: t('admin.risk.evidence.phone'),
      value: device
        ? `${device.model}, ${device.os}`
        : t('admin.risk.evidence.notSent'),
    },
    {label: t('admin.risk.evidence.phoneId'), value: device?.id ?? ''},
    {
      label: t('admin.risk.evidence.appVersion'),
      value: device?.app_version ?? '',
    },
  ];
  return (
    <Card>
      <DetailRows rows={rows.filter(row => row.value)} />
    </Card>
  );
}

export function AepsEvidenceSection({transactionId}: {transactionId: string}) {
  const {t} = useTranslation();
  const query = useLiveDocument(getAepsEvidenceSource(transactionId));
  return (
    <Section title={t('admin.risk.evidence.title')}>
      <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
        {evidence =>
          evidence ? (
            <EvidenceCard evidence={evidence} />
          ) : (
            <Text variant="small">{t('admin.risk.evidence.none')}</Text>
          )
        }
      </QueryView>
    </Section>
  );
}
