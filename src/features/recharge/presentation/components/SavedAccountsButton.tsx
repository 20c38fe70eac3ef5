import Bookmark from 'lucide-react-native/icons/bookmark';
import {useTranslation} from 'react-i18next';

import {IconButton} from '@components/ui';
import type {SavedAccountService} from '@contract';
import {useAppNavigation} from '@shared/routes';

export function SavedAccountsButton({service}: {service: SavedAccountService}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon={Bookmark}
      label={t('savedAccounts.title')}
      onPress={() => navigation.navigate('SavedAccounts', {service})}
    />
  );
}
