import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {MessageCard} from '@components/ui';
import {toRupeesText} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useBusinessSettings} from '@shared/business/useBusinessSettings';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';

import {TopupForm} from '../components/TopupForm';

export function TopupScreen({route: {params}}: RouteProps<'Topup'>) {
  const {t} = useTranslation();
  const isApproved = useProfile().kyc_status === 'approved';
  const settings = useBusinessSettings();

  if (isApproved && settings.data) {
    return (
      <TopupForm
        settings={settings.data}
        initialAmountText={params ? toRupeesText(params.amountPaise) : ''}
      />
    );
  }
  return (
    <AppScreen title={t('wallet.topup.title')}>
      <QueryView query={settings}>
        {() => <MessageCard icon={Lock} title={t('refusals.kyc_required')} />}
      </QueryView>
    </AppScreen>
  );
}
