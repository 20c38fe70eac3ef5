import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@components/filters';
import {Field} from '@components/form';
import {Card, DetailRows, Skeleton, Text} from '@components/ui';
import {type BusinessSettings, type ReceiptRow, TOPUP_PAYEES} from '@contract';
import {QueryView} from '@shared/layout/QueryView';

import type {useDepositPayee} from '../hooks/useDepositPayee';

function PayeeCard({
  name,
  rows,
  hint,
}: {
  name: string;
  rows?: ReceiptRow[];
  hint: string;
}) {
  return (
    <Card>
      <Text variant="strong">{name}</Text>
      {rows && <DetailRows rows={rows} />}
      <Text variant="caption">{hint}</Text>
    </Card>
  );
}

function CompanyCard({settings}: {settings: BusinessSettings}) {
  const {t} = useTranslation();
  const {company_name: name, company_bank_account: account} = settings;
  if (!account)
    return <PayeeCard name={name} hint={t('wallet.topup.noCompanyAccount')} />;
  return (
    <PayeeCard
      name={name}
      rows={[
        {label: t('common.fields.accountNumber'), value: account.account_no},
        {label: t('common.fields.ifsc'), value: account.ifsc},
      ]}
      hint={t('wallet.topup.companyHint')}
    />
  );
}

export type DistributorQuery = ReturnType<
  typeof useDepositPayee
>['distributorQuery'];

export function DistributorCard({
  query,
  hint,
}: {
  query: DistributorQuery;
  hint: string;
}) {
  return (
    <QueryView
      query={query}
      skeleton={<Skeleton rowCount={1} rowHeight={115} />}>
      {({distributor}) =>
        distributor && (
          <PayeeCard
            name={distributor.shop_name}
            rows={[{label: distributor.name, value: distributor.mobile}]}
            hint={hint}
          />
        )
      }
    </QueryView>
  );
}

interface PayeeSectionProps extends ReturnType<typeof useDepositPayee> {
  settings: BusinessSettings;
}

/** Chooses whom a bank deposit is paid to, and shows how to pay them. */
export function PayeeSection({
  payee,
  canChoose,
  choosePayee,
  distributorQuery,
  settings,
}: PayeeSectionProps) {
  const {t} = useTranslation();
  const label = t('wallet.topup.payTo');
  return (
    <Field label={label}>
      {canChoose && (
        <ChipGroup
          label={label}
          options={TOPUP_PAYEES.map(value => ({
            value,
            label: t(`wallet.topup.payees.${value}`),
          }))}
          value={payee}
          onChange={choosePayee}
        />
      )}
      {payee === 'company' ? (
        <CompanyCard settings={settings} />
      ) : (
        <DistributorCard
          query={distributorQuery}
          hint={t('wallet.topup.distributorHint')}
        />
      )}
    </Field>
  );
}
