import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {Button, ListRow} from '@components/ui';
import {formatIst, formatRupees, type TopupRequest} from '@contract';
import {useProfile} from '@providers/profile.context';
import {getPendingTopupsSource} from '@shared/approvals/approvals.sources';
import {QueueList} from '@shared/queues/QueueList';
import {TOPUP_ICONS} from '@shared/requests/appearance';
import {getTopupMethod} from '@shared/requests/topup-state';
import {useAppNavigation} from '@shared/routes';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

function PendingTopupRow({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const requester = useUser(topup.user_id).data ?? topup.requester;
  const method = getTopupMethod(topup);
  const time = formatIst(topup.created_at, 'shortDateTime', useLanguage());
  return (
    <ListRow
      icon={TOPUP_ICONS[method]}
      title={requester?.name ?? t('approvals.topups.agent')}
      subtitle={`${topup.utr ?? t(`approvals.topups.modes.${method}`)}\n${time}`}
      value={formatRupees(topup.amount_paise)}
      onPress={() => navigation.navigate('TopupReview', {topupId: topup.id})}
    />
  );
}

export function TopupQueue() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const topups = useLiveList(getPendingTopupsSource(useProfile()));
  return (
    <QueueList
      queue={topups}
      searchLabel={t('queues.searchPayments')}
      getFacts={topup => ({
        agentIds: [topup.user_id],
        amountPaise: topup.amount_paise,
        references: [topup.utr],
        text: topup.requester?.name,
      })}
      header={
        <Button
          variant="secondary"
          icon={FileSpreadsheet}
          title={t('imports.bank.entry')}
          onPress={() => navigation.navigate('BankStatement')}
        />
      }
      renderItem={topup => <PendingTopupRow topup={topup} />}
      empty={{
        icon: ClipboardCheck,
        title: t('approvals.topups.emptyTitle'),
        message: t('approvals.topups.emptyMessage'),
      }}
    />
  );
}
