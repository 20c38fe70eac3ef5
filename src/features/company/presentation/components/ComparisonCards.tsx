import {useTranslation} from 'react-i18next';

import {
  type BalanceComparison,
  formatPeriod,
  formatRupees,
  type PartnerComparison,
} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {describeAmount} from '../describe-figures';
import {FiguresCard} from './FiguresCard';

interface DifferenceCardProps {
  title: string;
  reportedLabel: string;
  balances: {reported_paise: number; books_paise: number};
  /** Shown only if the balances differ. */
  advice: string;
}

function DifferenceCard({
  title,
  reportedLabel,
  balances,
  advice,
}: DifferenceCardProps) {
  const {t} = useTranslation();
  const differencePaise = balances.reported_paise - balances.books_paise;
  const rows = [
    describeAmount(reportedLabel, balances.reported_paise),
    describeAmount(t('company.balances.books'), balances.books_paise),
    {
      ...describeAmount(t('company.balances.difference'), differencePaise),
      isTotal: true,
    },
  ];
  if (differencePaise === 0)
    return (
      <FiguresCard
        title={title}
        rows={rows}
        pill={{label: t('company.balances.agrees'), tone: 'success'}}
      />
    );
  return (
    <FiguresCard
      title={title}
      rows={rows}
      note={advice}
      pill={
        differencePaise < 0
          ? {label: t('company.balances.less'), tone: 'danger'}
          : {label: t('company.balances.more'), tone: 'pending'}
      }
    />
  );
}

export function BankCard({comparison}: {comparison: BalanceComparison}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {bank, bank_books_paise} = comparison;
  if (!bank)
    return (
      <FiguresCard
        title={t('company.bank')}
        rows={[describeAmount(t('company.balances.books'), bank_books_paise)]}
        note={t('company.balances.noStatement')}
      />
    );
  return (
    <DifferenceCard
      title={t('company.balances.bankOn', {
        date: formatPeriod(bank.day, language),
      })}
      reportedLabel={t('company.balances.statement')}
      balances={bank}
      advice={
        bank.later_topups_paise > 0
          ? t('company.balances.laterTopups', {
              amount: formatRupees(bank.later_topups_paise),
            })
          : t('company.balances.bankAdvice')
      }
    />
  );
}

export function PartnerCard({partner}: {partner: PartnerComparison}) {
  const {t} = useTranslation();
  if (partner.status !== 'reported')
    return (
      <FiguresCard
        title={partner.partner_id}
        rows={[
          describeAmount(t('company.balances.books'), partner.books_paise),
        ]}
        note={t(`company.balances.${partner.status}`)}
      />
    );
  return (
    <DifferenceCard
      title={partner.partner_id}
      reportedLabel={t('company.balances.reported')}
      balances={partner}
      advice={t('company.balances.partnerAdvice')}
    />
  );
}
