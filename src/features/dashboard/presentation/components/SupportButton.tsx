import Headset from 'lucide-react-native/icons/headset';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useAppNavigation} from '@shared/routes';

import {Badge} from './Badge';

/** Opens Support, and counts the answers that the agent has not read. */
export function SupportButton() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const total = useProfile().unread_ticket_ids?.length ?? 0;
  return (
    <View>
      <IconButton
        icon={Headset}
        label={t('dashboard.tiles.support')}
        onPress={() => navigation.navigate('Support')}
      />
      {total > 0 && (
        <Badge
          text={String(total)}
          label={t('dashboard.badges.answers', {total})}
          className="-right-1 -top-1"
        />
      )}
    </View>
  );
}
