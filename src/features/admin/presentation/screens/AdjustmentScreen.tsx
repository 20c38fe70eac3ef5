import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {useLiveDocument} from '@api/useLive';
import {Tabs} from '@components/filters';
import {TextField} from '@components/form';
import {Button} from '@components/ui';
import {
  adjustmentAmountSchema,
  formatRupees,
  reasonSchema,
  rupeesSchema,
} from '@contract';
import {useClientRef} from '@shared/checkout/client-ref';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';
import {getUserWalletSource} from '@shared/users/users.sources';
import {useUser} from '@shared/users/useUser';

import {UserWalletCard} from '../components/UserWalletCard';

const ADJUSTMENT_TYPES = ['credit', 'debit'] as const;

const adjustmentFormSchema = z.object({
  type: z.enum(ADJUSTMENT_TYPES),
  amount_paise: rupeesSchema.pipe(adjustmentAmountSchema),
  reason: reasonSchema,
});
type Draft = z.output<typeof adjustmentFormSchema>;

export function AdjustmentScreen({
  navigation,
  route,
}: RouteProps<'AdminAdjustment'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const user = useUser(userId).data;
  const ownerRows = user ? [{label: user.name, value: user.mobile}] : [];
  const clientRef = useClientRef();
  const [draft, setDraft] = useState<Draft | null>(null);
  const form = useSchemaForm(adjustmentFormSchema, {
    type: 'credit',
    amount_paise: '',
    reason: '',
  });
  const wallet = useLiveDocument(getUserWalletSource(userId)).data;
  const debtPaise =
    draft?.type === 'debit' && wallet?.closure === null
      ? draft.amount_paise - wallet.balance_paise
      : 0;
  const debtRow = {
    label: t('admin.debts.becomesDebt'),
    value: formatRupees(debtPaise),
    isTotal: true,
  };

  return (
    <AppScreen
      requiresNetwork
      title={t('admin.adjustment.title')}
      footer={
        <Button
          title={t('common.continue')}
          onPress={form.handleSubmit(values => setDraft(values))}
        />
      }>
      <UserWalletCard userId={userId} rows={ownerRows} />
      <Tabs
        label={t('admin.adjustment.direction')}
        options={ADJUSTMENT_TYPES.map(value => ({
          value,
          label: t(`admin.adjustment.types.${value}`),
        }))}
        value={form.watch('type')}
        onChange={type => form.setValue('type', type)}
      />
      <TextField
        form={form}
        name="amount_paise"
        nextName="reason"
        kind="amount"
        label={t('common.amount')}
      />
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        hint={t('admin.adjustment.reasonHint')}
      />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
      {draft && user && (
        <PinActionSheet
          title={t('admin.adjustment.title')}
          rows={debtPaise > 0 ? [...ownerRows, debtRow] : ownerRows}
          confirmTitle={t(`admin.adjustment.confirm.${draft.type}`, {
            amount: formatRupees(draft.amount_paise),
          })}
          confirmVariant={draft.type === 'debit' ? 'danger' : 'primary'}
          action={pin =>
            callFunction('adjustWallet', {
              ...draft,
              pin,
              client_ref: clientRef,
              user_id: userId,
              allows_debt: debtPaise > 0,
            })
          }
          onSuccess={() => navigation.popTo('AdminUser', {userId})}
          onClose={() => setDraft(null)}
        />
      )}
    </AppScreen>
  );
}
