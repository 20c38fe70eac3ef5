import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@components/ui';
import type {DocumentFile} from '@contract';

import {DeliveryBanner} from './DeliveryBanner';
import {useFileDelivery} from './useFileDelivery';

const ACTIONS = [
  {method: 'saveFile', icon: Download},
  {method: 'shareFile', icon: Share2},
] as const;

interface DocumentButtonsProps {
  /** Named on the buttons: "Download PDF", "Share PDF". */
  format: 'PDF' | 'CSV';
  fetchDocument(): Promise<DocumentFile>;
}

/** Download and Share for a file that the server generates. */
export function DocumentButtons({format, fetchDocument}: DocumentButtonsProps) {
  const {t} = useTranslation();
  const delivery = useFileDelivery(fetchDocument);
  return (
    <View className="gap-3">
      <DeliveryBanner delivery={delivery} />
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
