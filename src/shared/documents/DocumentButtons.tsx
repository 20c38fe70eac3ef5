import {useMutation} from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {RequestError} from '@api/errors';
import {Banner, Button} from '@components/ui';
import type {DocumentFile} from '@contract';
import {useDevices} from '@providers/devices.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

const ACTIONS = [
  {method: 'saveFile', icon: Download},
  {method: 'shareFile', icon: Share2},
] as const;

interface DocumentButtonsProps {
  /** Named on the buttons: "Download PDF", "Share PDF". */
  format: 'PDF' | 'CSV';
  /** Called on each press, so the file is never stale. */
  fetchDocument(): Promise<DocumentFile>;
}

/** Download and Share for a file that the server generates. */
export function DocumentButtons({format, fetchDocument}: DocumentButtonsProps) {
  const {t} = useTranslation();
  const {files} = useDevices();
  const delivery = useMutation({
    mutationFn: async (method: 'saveFile' | 'shareFile') => {
      const {name, mime_type, base64} = await fetchDocument();
      await files[method]({
        name,
        mimeType: mime_type,
        encoding: 'base64',
        data: base64,
      });
      return name;
    },
  });
  const isSave = delivery.variables === 'saveFile';
  const isStorageError =
    isSave && delivery.isError && !(delivery.error instanceof RequestError);
  return (
    <View className="gap-3">
      {isSave && delivery.isSuccess && (
        <Banner
          tone="success"
          message={t(
            Platform.OS === 'ios'
              ? 'documents.savedToFiles'
              : 'documents.savedToDownloads',
            {name: delivery.data},
          )}
        />
      )}
      {isStorageError ? (
        <Banner tone="danger" message={t('documents.saveFailed')} />
      ) : (
        <ErrorBanner error={delivery.error} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {ACTIONS.map(({method, icon}) => (
          <Button
            key={method}
            variant="secondary"
            className="grow"
            icon={icon}
            title={t(`documents.${method}`, {fileFormat: format})}
            loading={delivery.isPending && delivery.variables === method}
            disabled={delivery.isPending}
            onPress={() => delivery.mutate(method)}
          />
        ))}
      </View>
    </View>
  );
}
