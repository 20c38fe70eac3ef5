import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, DetailRows, Text} from '@components/ui';
import {type AuditRecord, formatIst, OPERATOR_ACTOR_ID} from '@contract';
import {getUserName} from '@shared/users/appearance';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

import {describeAction, describeDetails} from '../describe-audit';

/** Names are not unique, so the mobile is included. */
function useUserLabel(userId: string | null): string {
  const user = useUser(userId).data;
  if (!user) return '…';
  return [getUserName(user), user.mobile].filter(Boolean).join(' · ');
}

export function AuditCard({record}: {record: AuditRecord}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const isOperator = record.actor_id === OPERATOR_ACTOR_ID;
  const actorLabel = useUserLabel(isOperator ? null : record.actor_id);
  const userLabel = useUserLabel(record.user_id);

  const rows = [
    {
      label: t('admin.audit.actor'),
      value: isOperator ? t('admin.audit.operator') : actorLabel,
    },
    ...(record.user_id
      ? [{label: t('admin.audit.user'), value: userLabel}]
      : []),
    ...describeDetails(record.details),
  ];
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
