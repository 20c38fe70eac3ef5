import ImageIcon from 'lucide-react-native/icons/image';
import Printer from 'lucide-react-native/icons/printer';
import Share2 from 'lucide-react-native/icons/share-2';
import {type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Sheet} from '@components/ui';
import type {DocumentFile, ReceiptDescription} from '@contract';
import {captureViewAsPng} from '@services/capture/capture';
import {DocumentRow} from '@shared/documents/DocumentRow';
import {PrintingStatus} from '@shared/printing/PrintingStatus';
import {usePrinting} from '@shared/printing/usePrinting';

import {ReceiptCard} from './ReceiptCard';

interface ShareableReceiptProps {
  receipt: ReceiptDescription;
  /** The picture's name, without an extension. */
  fileName: string;
  /** Rows of the Share sheet, after the picture's. */
  shareOptions?: ReactNode;
  /** Shown between the buttons and the receipt. */
  children?: ReactNode;
}

/** Any receipt, with Share and Print above it so that they need no scrolling. */
export function ShareableReceipt({
  receipt,
  fileName,
  shareOptions,
  children,
}: ShareableReceiptProps) {
  const {t} = useTranslation();
  const cardRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);
  const printing = usePrinting(() => receipt);
  const capturePicture = async (): Promise<DocumentFile> => ({
    name: `${fileName}.png`,
    mime_type: 'image/png',
    base64: await captureViewAsPng(cardRef),
  });
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="flex-auto"
          icon={Share2}
          title={t('common.share')}
          onPress={() => setIsSharing(true)}
        />
        <Button
          variant="secondary"
          className="flex-auto"
          icon={Printer}
          title={t('devices.printer.print')}
          loading={printing.job.isPending}
          onPress={printing.print}
        />
      </View>
      <PrintingStatus printing={printing} />
      {children}
      <ReceiptCard ref={cardRef} receipt={receipt} />
      {isSharing && (
        <Sheet title={t('common.share')} onClose={() => setIsSharing(false)}>
          <DocumentRow
            icon={ImageIcon}
            shareTitle={t('documents.sharePicture')}
            saveLabel={t('documents.savePicture')}
            fetchDocument={capturePicture}
          />
          {shareOptions}
        </Sheet>
      )}
    </View>
  );
}
