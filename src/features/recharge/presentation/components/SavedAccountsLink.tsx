import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import type {SavedAccountService} from '@contract';
import {useAppNavigation} from '@shared/routes';

export function SavedAccountsLink({service}: {service: SavedAccountService}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="link"
      title={t('savedAccounts.open')}
      onPress={() => navigation.navigate('SavedAccounts', {service})}
    />
  );
}
