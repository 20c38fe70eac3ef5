import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {ListRow} from '@components/ui';
import {formatIst, formatRupees, type Transaction} from '@contract';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueueList} from '@shared/queues/QueueList';
import {useAppNavigation} from '@shared/routes';
import {useUserName} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

import {REVIEW_QUEUE_SOURCE} from '../../data/admin.sources';

function ReviewRow({transaction}: {transaction: Transaction}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const agentName = useUserName(transaction.user_id);
  const {id, service, amount_paise, created_at} = transaction;
  const reason = transaction.review_reason ?? 'no_answer';
  return (
    <ListRow
      icon={SERVICE_ICONS[service]}
      iconTone={reason === 'no_answer' ? 'pending' : 'danger'}
      title={t(`admin.review.reasons.${reason}.title`)}
      subtitle={`${t(`services.${service}`)}\n${agentName}`}
      value={amount_paise > 0 ? formatRupees(amount_paise) : undefined}
      valueCaption={formatIst(created_at, 'dayMonth', language)}
      onPress={() =>
        navigation.navigate('AdminTransaction', {transactionId: id})
      }
    />
  );
}

export function ReviewQueueScreen() {
  const {t} = useTranslation();
  const queue = useLiveList(REVIEW_QUEUE_SOURCE);
  return (
    <AppScreen title={t('admin.review.title')} layout="list">
      <QueueList
        queue={queue}
        searchLabel={t('queues.searchPayments')}
        getFacts={transaction => ({
          agentIds: [transaction.user_id],
          amountPaise: transaction.amount_paise,
          references: [
            transaction.reference,
            transaction.provider_ref,
            transaction.payload.bank_reference,
          ],
          text: t(`services.${transaction.service}`),
        })}
        renderItem={transaction => <ReviewRow transaction={transaction} />}
        empty={{
          icon: CircleCheck,
          tone: 'success',
          title: t('admin.review.emptyTitle'),
          message: t('admin.review.emptyMessage'),
        }}
      />
    </AppScreen>
  );
}
