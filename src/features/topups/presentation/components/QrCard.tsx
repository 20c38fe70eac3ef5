import {useMutation} from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {Banner, Button, Card, IconButton, Text} from '@components/ui';
import {
  formatIst,
  formatRupees,
  type TopupQr,
  type TopupRequest,
} from '@contract';
import {useDevices} from '@providers/devices.context';
import {captureViewAsPng} from '@services/capture/capture';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useLanguage} from '@store/preferences.store';

import {usePaymentPolling} from '../hooks/usePaymentPolling';

const QR_SIZE = 224;
const QR_QUIET_ZONE = 12;

/** An unpaid QR. Agents cannot scan their own screen, so it also opens in a UPI app and can be shared. */
export function QrCard({topup, qr}: {topup: TopupRequest; qr: TopupQr}) {
  const {t} = useTranslation();
  const {files, openUrl} = useDevices();
  const cardRef = useRef<View>(null);
  const amount = formatRupees(topup.amount_paise);
  const expiryTime = formatIst(qr.expires_at, 'shortDateTime', useLanguage());
  usePaymentPolling(topup);

  const openUpiApp = useMutation({mutationFn: () => openUrl(qr.upi_link)});
  const shareImage = useMutation({
    async mutationFn() {
      const data = await captureViewAsPng(cardRef);
      await files.shareFile({
        name: `${qr.reference}.png`,
        mimeType: 'image/png',
        encoding: 'base64',
        data,
      });
    },
  });

  return (
    <>
      <View ref={cardRef} collapsable={false}>
        <Card className="items-center">
          <Text variant="title">{amount}</Text>
          <View
            accessible
            role="img"
            aria-label={t('wallet.topup.qrLabel', {amount})}>
            <QRCode
              value={qr.upi_link}
              size={QR_SIZE}
              quietZone={QR_QUIET_ZONE}
            />
          </View>
          <View>
            <Text selectable variant="label" tone="ink" className="text-center">
              {qr.upi_address}
            </Text>
            <Text variant="small" className="text-center">
              {t('wallet.topup.validUntil', {time: expiryTime})}
            </Text>
          </View>
        </Card>
      </View>
      <View className="flex-row items-center gap-2">
        <Button
          className="flex-1"
          title={t('wallet.topup.openUpiApp')}
          onPress={openUpiApp.mutate}
        />
        <IconButton
          icon={Share2}
          label={t('common.share')}
          disabled={shareImage.isPending}
          onPress={shareImage.mutate}
        />
      </View>
      {openUpiApp.isError && (
        <Banner tone="danger" message={t('wallet.topup.noUpiApp')} />
      )}
      <ErrorBanner error={shareImage.error} />
    </>
  );
}
