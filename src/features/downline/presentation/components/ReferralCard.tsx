import {useMutation} from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, IconButton, Text} from '@components/ui';
import {useDevices} from '@providers/devices.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

export function ReferralCard({code}: {code: string}) {
  const {t} = useTranslation();
  const {files} = useDevices();
  const share = useMutation({
    mutationFn: () => files.shareText(t('downline.invitation', {code})),
  });
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="caption">{t('downline.referralCode')}</Text>
          <Text selectable variant="figure">
            {code}
          </Text>
        </View>
        <IconButton
          icon={Share2}
          label={t('downline.shareCode')}
          onPress={share.mutate}
        />
      </View>
      <ErrorBanner error={share.error} />
    </Card>
  );
}
