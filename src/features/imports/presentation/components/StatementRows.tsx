import {useTranslation} from 'react-i18next';

import {Banner, Card, DetailRows, ListRow, Text} from '@components/ui';
import {
  type BankCredit,
  type DoubtfulTopup,
  formatDay,
  formatIst,
  formatRupees,
  isAcceptableDoubt,
  type WaitingTopup,
} from '@contract';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

function useTopupTexts(topup: WaitingTopup) {
  const {t} = useTranslation();
  const requester = useUser(topup.user_id).data ?? topup.requester;
  return {
    name: requester?.name ?? t('approvals.topups.agent'),
    utr: topup.utr ?? t('approvals.topups.modes.online'),
    time: formatIst(topup.created_at, 'shortDateTime', useLanguage()),
    amount: formatRupees(topup.amount_paise),
  };
}

export function WaitingTopupRow({
  topup,
  onOpen,
}: {
  topup: WaitingTopup;
  onOpen(): void;
}) {
  const {name, utr, time, amount} = useTopupTexts(topup);
  return (
    <ListRow
      title={name}
      subtitle={`${utr}\n${time}`}
      value={amount}
      onPress={onOpen}
    />
  );
}

/** A statement's row, with its whole narration. */
export function CreditDetails({credit}: {credit: BankCredit}) {
  const {t} = useTranslation();
  const label = t('imports.bank.creditRow', {
    row: credit.row_number,
    day: formatDay(credit.day, useLanguage()),
  });
  return (
    <>
      <DetailRows
        rows={[
          {label, value: formatRupees(credit.amount_paise), isTotal: true},
        ]}
      />
      <Text variant="caption" selectable>
        {credit.narration}
      </Text>
    </>
  );
}

interface DoubtfulTopupCardProps {
  topup: DoubtfulTopup;
  isBusy: boolean;
  onApprove(): void;
  onOpen(): void;
}

/** A request beside the credit that is suggested for it, and the cause of the doubt. */
export function DoubtfulTopupCard({
  topup,
  isBusy,
  onApprove,
  onOpen,
}: DoubtfulTopupCardProps) {
  const {t} = useTranslation();
  const {name, utr, time, amount} = useTopupTexts(topup);
  const openAction = {title: t('imports.bank.openRequest'), onPress: onOpen};
  const approveAction = {
    title: t('imports.bank.approveSuggestion'),
    disabled: isBusy,
    onPress: onApprove,
  };
  return (
    <Card>
      <DetailRows
        rows={[
          {label: name, value: amount, isTotal: true},
          {label: time, value: utr},
        ]}
      />
      <CreditDetails credit={topup.credit} />
      <Banner
        tone="pending"
        message={t(`imports.bank.doubts.${topup.doubt}`)}
        actions={
          isAcceptableDoubt(topup.doubt)
            ? [openAction, approveAction]
            : [openAction]
        }
      />
    </Card>
  );
}
