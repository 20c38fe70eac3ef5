import {useMutation} from '@tanstack/react-query';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@components/ui';
import type {Language, ReceiptDescription} from '@contract';
import {useDevices} from '@providers/devices.context';
import {captureViewAsPng} from '@services/capture/capture';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {PrintingStatus} from '@shared/printing/PrintingStatus';
import {usePrinting} from '@shared/printing/usePrinting';
import {useLanguage} from '@store/preferences.store';

import {ReceiptCard} from './ReceiptCard';

interface ShareableReceiptProps {
  describe(language: Language): ReceiptDescription;
  /** The shared image's name, without an extension. */
  fileName: string;
}

/** Any receipt, with Share and Print above it so that they need no scrolling. */
export function ShareableReceipt({describe, fileName}: ShareableReceiptProps) {
  const {t} = useTranslation();
  const {files} = useDevices();
  const cardRef = useRef<View>(null);
  const printing = usePrinting(describe);
  const share = useMutation({
    mutationFn: async () =>
      files.shareFile({
        name: `${fileName}.png`,
        mimeType: 'image/png',
        encoding: 'base64',
        data: await captureViewAsPng(cardRef),
      }),
  });
  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          icon={Share2}
          title={t('common.share')}
          loading={share.isPending}
          onPress={share.mutate}
        />
        <Button
          variant="secondary"
          className="flex-1"
          icon={Printer}
          title={t('devices.printer.print')}
          loading={printing.job.isPending}
          onPress={printing.print}
        />
      </View>
      <PrintingStatus printing={printing} />
      <ErrorBanner error={share.error} />
      <ReceiptCard ref={cardRef} receipt={describe(useLanguage())} />
    </View>
  );
}
