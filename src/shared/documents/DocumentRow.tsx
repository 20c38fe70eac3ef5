import type {LucideIcon} from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import {ActivityIndicator, View} from 'react-native';

import {IconButton, ListRow} from '@components/ui';
import type {DocumentFile} from '@contract';
import {colors} from '@theme/tokens';

import {DeliveryBanner} from './DeliveryBanner';
import {useFileDelivery} from './useFileDelivery';

interface DocumentRowProps {
  icon: LucideIcon;
  shareTitle: string;
  saveLabel: string;
  fetchDocument(): Promise<DocumentFile>;
}

/** A row that shares a file, with a button that saves it. */
export function DocumentRow({
  icon,
  shareTitle,
  saveLabel,
  fetchDocument,
}: DocumentRowProps) {
  const delivery = useFileDelivery(fetchDocument);
  const accessory = (
    <View className="mr-2 w-12">
      {delivery.isPending ? (
        <ActivityIndicator aria-hidden color={colors.primary.DEFAULT} />
      ) : (
        <IconButton
          icon={Download}
          label={saveLabel}
          onPress={() => delivery.mutate('saveFile')}
        />
      )}
    </View>
  );
  return (
    <>
      <ListRow
        icon={icon}
        title={shareTitle}
        accessory={accessory}
        onPress={
          delivery.isPending ? undefined : () => delivery.mutate('shareFile')
        }
      />
      <DeliveryBanner delivery={delivery} />
    </>
  );
}
