import {useTranslation} from 'react-i18next';

import {useLiveDocument, useLiveList} from '@api/useLive';
import {ListRow, type ListRowProps} from '@components/ui';
import {type Dues, formatRupees} from '@contract';
import {useProfile} from '@providers/profile.context';
import {REASON_ICONS} from '@shared/requests/appearance';
import {useAppNavigation} from '@shared/routes';
import {getPartyName} from '@shared/users/party-names';

import {getDuesSource, getOpenDuesSource} from './dues.sources';

/** The amount of `dues`, which opens their history. */
export function DuesRow({dues, ...rowProps}: {dues: Dues} & ListRowProps) {
  const navigation = useAppNavigation();
  const {lender_id, user_id} = dues;
  return (
    <ListRow
      icon={REASON_ICONS.repayment}
      value={formatRupees(dues.due_paise)}
      onPress={() =>
        navigation.push('DuesDetails', {pair: {lender_id, user_id}})
      }
      {...rowProps}
    />
  );
}

/** What the signed-in agent owes each lender. Renders nothing without dues. */
export function OwedDuesRows() {
  const {t} = useTranslation();
  const owed = useLiveList(getOpenDuesSource('user_id', useProfile().id)).data;
  return owed?.map(dues => (
    <DuesRow
      key={dues.id}
      dues={dues}
      title={t('dues.youOweName', {name: getPartyName(dues.lender)})}
      subtitle={dues.lender?.shop_name}
    />
  ));
}

/** What `userId` owes the signed-in distributor. Renders nothing if they never had credit. */
export function RetailerDuesRow({userId}: {userId: string}) {
  const {t} = useTranslation();
  const dues = useLiveDocument(
    getDuesSource({lender_id: useProfile().id, user_id: userId}),
  ).data;
  return dues ? <DuesRow dues={dues} title={t('dues.lender.figure')} /> : null;
}
