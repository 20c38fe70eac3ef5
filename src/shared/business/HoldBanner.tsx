import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {useAppNavigation} from '@shared/routes';

import {useWallet} from './useWallet';

/** Renders nothing unless an admin has put the agent on hold. */
export function HoldBanner() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  if (!useWallet().data?.is_on_hold) return null;
  return (
    <Banner
      tone="danger"
      title={t('hold.title')}
      message={t('hold.message')}
      actions={[
        {
          title: t('wallet.ledger.askSupport'),
          onPress: () => navigation.navigate('Support'),
        },
      ]}
    />
  );
}
