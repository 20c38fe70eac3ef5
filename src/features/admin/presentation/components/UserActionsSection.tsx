import ScrollText from 'lucide-react-native/icons/scroll-text';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, ListRow, Section} from '@components/ui';
import {isPromotable, type UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';
import {REASON_ICONS} from '@shared/requests/appearance';
import {useAppNavigation} from '@shared/routes';
import {PanStandingBanner} from '@shared/users/PanStandingBanner';
import {UserStatusButton} from '@shared/users/UserStatusButton';

import {type AccountAction, AccountActionRow} from './AccountActionRow';
import {ChangeMobileRow} from './ChangeMobileRow';
import {HoldRow} from './HoldRow';
import {KycDecisionRow} from './KycDecisionRow';
import {MoveRetailerRow} from './MoveRetailerRow';

/** The actions that the server allows on `user`. */
export function UserActionsSection({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const profile = useProfile();
  const [finishedAction, setFinishedAction] = useState<
    AccountAction | 'moveRetailer'
  >();
  const {id: userId, kyc_status} = user;
  const isManageable = userId !== profile.id && user.status !== 'deleted';
  const isAgent = isManageable && user.role !== 'admin';
  return (
    <Section title={t('admin.user.actions')}>
      {finishedAction && (
        <Banner
          tone="success"
          message={t(`admin.user.${finishedAction}.done`)}
        />
      )}
      {isAgent && (
        <ListRow
          icon={Wallet}
          title={t('admin.adjustment.title')}
          onPress={() => navigation.navigate('AdminAdjustment', {userId})}
        />
      )}
      {isPromotable(user) && (
        <AccountActionRow
          user={user}
          callName="promoteToDistributor"
          onSuccess={setFinishedAction}
        />
      )}
      {isManageable && user.role === 'retailer' && (
        <MoveRetailerRow
          user={user}
          onSuccess={() => setFinishedAction('moveRetailer')}
        />
      )}
      {isManageable && (
        <AccountActionRow
          user={user}
          callName="resetCredentials"
          onSuccess={setFinishedAction}
        />
      )}
      {isAgent && <ChangeMobileRow user={user} />}
      {user.role !== 'admin' && (
        <ListRow
          icon={REASON_ICONS.tax}
          title={t('tax.title')}
          onPress={() => navigation.navigate('AdminUserTax', {userId})}
        />
      )}
      <ListRow
        icon={ScrollText}
        title={t('admin.audit.title')}
        onPress={() => navigation.push('AdminAudit', {userId})}
      />
      {isAgent && kyc_status !== 'approved' && (
        <>
          <PanStandingBanner user={user} />
          <KycDecisionRow userId={userId} decision="approved" />
        </>
      )}
      {isAgent && kyc_status !== 'rejected' && (
        <KycDecisionRow userId={userId} decision="rejected" />
      )}
      {isAgent && <HoldRow user={user} />}
      <UserStatusButton user={user} />
    </Section>
  );
}
