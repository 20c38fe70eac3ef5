import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useLiveDocument} from '@api/useLive';
import {Button} from '@components/ui';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {ReasonSheet} from '@shared/users/ReasonSheet';

import {getRiskAlertSource} from '../../data/risk.sources';
import {RiskAlertDetails} from '../components/RiskAlertDetails';

export function RiskAlertScreen({
  navigation,
  route,
}: RouteProps<'AdminRiskAlert'>) {
  const {t} = useTranslation();
  const {alertId} = route.params;
  const query = useLiveDocument(getRiskAlertSource(alertId));
  const [isClosing, setIsClosing] = useState(false);

  const closeAlert = async (reason: string) => {
    await callFunction('closeRiskAlert', {alert_id: alertId, reason});
    setIsClosing(false);
    navigation.goBack();
  };

  return (
    <>
      <AppScreen
        title={t('admin.risk.alert')}
        footer={
          query.data?.status === 'open' && (
            <Button
              title={t('admin.risk.close')}
              onPress={() => setIsClosing(true)}
            />
          )
        }>
        <QueryView query={query}>
          {alert => alert && <RiskAlertDetails alert={alert} />}
        </QueryView>
      </AppScreen>
      {isClosing && (
        <ReasonSheet
          title={t('admin.risk.close')}
          message={t('admin.risk.closeMessage')}
          presets={[
            t('admin.risk.reasons.harmless'),
            t('admin.risk.reasons.handled'),
          ]}
          confirmTitle={t('admin.risk.close')}
          confirmVariant="primary"
          onConfirm={closeAlert}
          onClose={() => setIsClosing(false)}
        />
      )}
    </>
  );
}
