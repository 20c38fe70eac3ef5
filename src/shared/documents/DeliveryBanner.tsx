import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {RequestError} from '@api/errors';
import {Banner} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import type {FileDelivery} from './useFileDelivery';

/** Where the latest file was saved, or why it was not delivered. */
export function DeliveryBanner({delivery}: {delivery: FileDelivery}) {
  const {t} = useTranslation();
  const isSave = delivery.variables === 'saveFile';
  if (isSave && delivery.isSuccess) {
    const messageKey =
      Platform.OS === 'ios'
        ? 'documents.savedToFiles'
        : 'documents.savedToDownloads';
    return (
      <Banner tone="success" message={t(messageKey, {name: delivery.data})} />
    );
  }
  if (isSave && delivery.isError && !(delivery.error instanceof RequestError))
    return <Banner tone="danger" message={t('documents.saveFailed')} />;
  return <ErrorBanner error={delivery.error} />;
}
