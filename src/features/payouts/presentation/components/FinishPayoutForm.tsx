import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Tabs} from '@components/filters';
import {TextField} from '@components/form';
import {Button} from '@components/ui';
import {formatRupees, type Payout} from '@contract';
import {useClientRef} from '@shared/checkout/client-ref';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {UtrField} from '@shared/requests/UtrField';

import {
  createFinishFormSchema,
  formatMaskedAccount,
  PAYOUT_DECISIONS,
  type PayoutDecision,
} from '../../domain/payout';

const DECISION_FIELDS = {
  paid: {
    name: 'utr',
    Field: UtrField,
    labelKey: 'wallet.utr',
    variant: 'primary',
  },
  rejected: {
    name: 'reason',
    Field: TextField as typeof UtrField,
    labelKey: 'common.reason',
    variant: 'danger',
  },
} as const;

interface FinishPayoutFormProps {
  payout: Payout;
  /** After the claim, the agent was stopped or the holder's name rejected, so only an earlier payment may be recorded. */
  isStoppedSinceClaim: boolean;
}

/** Records the UTR of a paid payout, or rejects it with a reason. */
export function FinishPayoutForm({
  payout,
  isStoppedSinceClaim,
}: FinishPayoutFormProps) {
  const {t} = useTranslation();
  const clientRef = useClientRef();
  const [decision, setDecision] = useState<PayoutDecision>(
    payout.is_blocked ? 'rejected' : 'paid',
  );
  const [values, setValues] = useState<{utr: string; reason: string} | null>(
    null,
  );
  const form = useSchemaForm(createFinishFormSchema(decision), {
    utr: '',
    reason: '',
  });
  const {name, Field, labelKey, variant} = DECISION_FIELDS[decision];

  return (
    <>
      <Tabs
        label={t('adminPayouts.outcome')}
        options={PAYOUT_DECISIONS.map(value => ({
          value,
          label:
            value === 'paid' && isStoppedSinceClaim
              ? t('adminPayouts.alreadyPaid')
              : t(`adminPayouts.decisions.${value}`),
        }))}
        value={decision}
        onChange={setDecision}
      />
      <Field
        key={name}
        form={form}
        name={name}
        label={t(labelKey)}
        hint={t(`adminPayouts.hints.${decision}`)}
      />
      <Button
        variant={variant}
        title={t('common.continue')}
        onPress={form.handleSubmit(parsed => setValues(parsed))}
      />
      {values && (
        <PinActionSheet
          title={t('wallet.payout.detailsTitle')}
          rows={[
            {label: payout.bank_name, value: formatMaskedAccount(payout)},
            {label: t(labelKey), value: values[name]},
          ]}
          confirmTitle={t(`adminPayouts.confirm.${decision}`, {
            amount: formatRupees(payout.amount_paise),
          })}
          confirmVariant={variant}
          action={pin =>
            callFunction('finishPayout', {
              ...values,
              client_ref: clientRef,
              pin,
              payout_id: payout.id,
              decision,
              is_already_paid: isStoppedSinceClaim,
            })
          }
          onClose={() => setValues(null)}
        />
      )}
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </>
  );
}
