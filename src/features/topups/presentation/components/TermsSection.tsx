import {useTranslation} from 'react-i18next';

import {ChipGroup} from '@components/filters';
import {Field} from '@components/form';
import {TOPUP_TERMS, type TopupTerms} from '@contract';

import {DistributorCard, type DistributorQuery} from './PayeeSection';

interface TermsSectionProps {
  terms: TopupTerms;
  onChange(terms: TopupTerms): void;
  distributorQuery: DistributorQuery;
}

/** Chooses between cash and credit, for a request to the distributor that has no UTR. */
export function TermsSection({
  terms,
  onChange,
  distributorQuery,
}: TermsSectionProps) {
  const {t} = useTranslation();
  const label = t('dues.request.question');
  return (
    <Field label={label}>
      <ChipGroup
        label={label}
        options={TOPUP_TERMS.map(value => ({
          value,
          label: t(`wallet.topup.modes.${value}`),
        }))}
        value={terms}
        onChange={onChange}
      />
      <DistributorCard
        query={distributorQuery}
        hint={t(`dues.request.hints.${terms}`)}
      />
    </Field>
  );
}
