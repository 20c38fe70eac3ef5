import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, DetailRows, Text} from '@components/ui';
import {type AuditRecord, formatIst} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {describeAction} from '../describe-audit';
import {useAuditRows} from '../hooks/useAuditRows';

export function AuditCard({record}: {record: AuditRecord}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const rows = useAuditRows(record);
  return (
    <Card role="article">
      <View>
        <Text variant="strong">{describeAction(record.action)}</Text>
        <Text variant="caption">
          {formatIst(record.at, 'dateTime', language)}
        </Text>
      </View>
      <DetailRows rows={rows} />
      {record.reason ? (
        <View className="rounded-xl bg-subtle px-3 py-2">
          <Text selectable variant="small" tone="neutral">
            {`${t('common.reason')}: ${record.reason}`}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}
