import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {ListRow} from '@components/ui';
import {
  formatIst,
  RISK_ALERT_STATUSES,
  type RiskAlert,
  type RiskAlertStatus,
} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueueTab} from '@shared/queues/QueueTab';
import {useAppNavigation} from '@shared/routes';
import {getUserName} from '@shared/users/appearance';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

import {getRiskAlertsSource} from '../../data/risk.sources';

function RiskAlertRow({alert}: {alert: RiskAlert}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const agent = useUser(alert.user_ids[0] ?? null).data;
  const time = formatIst(alert.raised_at, 'shortDateTime', useLanguage());
  return (
    <ListRow
      icon={ShieldAlert}
      iconTone={alert.status === 'open' ? 'pending' : 'neutral'}
      title={t(`admin.risk.kinds.${alert.kind}`)}
      subtitle={agent ? `${getUserName(agent)}\n${time}` : time}
      onPress={() => navigation.navigate('AdminRiskAlert', {alertId: alert.id})}
    />
  );
}

export function RiskAlertsScreen() {
  const {t} = useTranslation();
  const [status, setStatus] = useState<RiskAlertStatus>('open');
  const statusOptions = RISK_ALERT_STATUSES.map(value => ({
    value,
    label: t(`admin.risk.statuses.${value}`),
  }));
  return (
    <AppScreen title={t('admin.risk.title')} layout="list">
      <QueueTab
        source={getRiskAlertsSource(status)}
        isFinishedWork={status !== 'open'}
        searchLabel={t('queues.searchAgents')}
        getFacts={alert => ({agentIds: alert.user_ids})}
        renderItem={alert => <RiskAlertRow alert={alert} />}
        header={
          <Tabs
            label={t('admin.risk.status')}
            options={statusOptions}
            value={status}
            onChange={setStatus}
          />
        }
        empty={{
          icon: ShieldAlert,
          title: t(`admin.risk.emptyTitles.${status}`),
          message: t('admin.risk.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
