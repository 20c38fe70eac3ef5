import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {useLiveDocument} from '@api/useLive';
import {Button, Text} from '@components/ui';
import {isPanApplicationOpen} from '@contract';
import {ReceiptPdfButtons} from '@shared/documents/ReceiptPdfButtons';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';

import {getPanApplicationSource} from '../../data/pan.sources';
import {getPanStage, type PanStage} from '../../domain/pan-stage';
import {ApplicationSummary} from '../components/ApplicationSummary';

export function PanApplicationScreen({
  navigation,
  route,
}: RouteProps<'PanApplication'>) {
  const {t} = useTranslation();
  const {id} = route.params.application;
  const application =
    useLiveDocument(getPanApplicationSource(id)).data ??
    route.params.application;
  const check = useCall('checkPanApplication');
  const stage = getPanStage(application);
  const [stageBeforeCheck, setStageBeforeCheck] = useState<PanStage>();

  const checkStatus = () => {
    setStageBeforeCheck(stage);
    check.mutate({application_id: id});
  };

  const footer = isPanApplicationOpen(application) && (
    <>
      <ErrorBanner error={check.error} />
      {check.data &&
        getPanStage(check.data.application) === stageBeforeCheck && (
          <Text role="status" variant="small" className="text-center">
            {t('pan.unchanged')}
          </Text>
        )}
      <Button
        title={t('pan.checkStatus')}
        loading={check.isPending}
        onPress={checkStatus}
      />
    </>
  );

  return (
    <AppScreen title={t('pan.application')} footer={footer}>
      <ApplicationSummary application={application} />
      <Button
        variant="secondary"
        title={t('pan.viewReceipt')}
        onPress={() => navigation.navigate('Receipt', {transactionId: id})}
      />
      <ReceiptPdfButtons transactionId={id} />
    </AppScreen>
  );
}
