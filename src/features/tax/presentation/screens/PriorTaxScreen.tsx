import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {useLiveDocument} from '@api/useLive';
import {TextField} from '@components/form';
import {Banner, Button} from '@components/ui';
import {
  formatFinancialYear,
  formatRupees,
  getTaxYear,
  getWalletTax,
  reasonSchema,
  rupeesOrZeroSchema,
  taxAmountSchema,
  type TaxSums,
  toRupeesText,
} from '@contract';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';
import {type RouteProps, useAppNavigation} from '@shared/routes';
import {getUserWalletSource} from '@shared/users/users.sources';
import {useUserName} from '@shared/users/useUser';

const priorTaxFormSchema = z.object({
  tax_paise: rupeesOrZeroSchema.pipe(taxAmountSchema),
  commission_paise: rupeesOrZeroSchema.pipe(taxAmountSchema),
  reason: reasonSchema,
});
type Draft = z.output<typeof priorTaxFormSchema>;

interface PriorTaxFormProps {
  userId: string;
  year: number;
  prior: TaxSums;
}

function PriorTaxForm({userId, year, prior}: PriorTaxFormProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const userName = useUserName(userId);
  const [draft, setDraft] = useState<Draft | null>(null);
  const form = useSchemaForm(priorTaxFormSchema, {
    tax_paise: toRupeesText(prior.tax_paise),
    commission_paise: toRupeesText(prior.commission_paise),
    reason: '',
  });
  return (
    <AppScreen
      requiresNetwork
      title={t('adminTax.prior.title')}
      footer={
        <Button
          title={t('common.continue')}
          onPress={form.handleSubmit(values => setDraft(values))}
        />
      }>
      <Banner
        tone="neutral"
        title={`${userName}, ${formatFinancialYear(year)}`}
        message={t('adminTax.prior.explanation')}
      />
      <TextField
        form={form}
        name="tax_paise"
        nextName="commission_paise"
        kind="decimal"
        label={t('tax.priorTax')}
      />
      <TextField
        form={form}
        name="commission_paise"
        nextName="reason"
        kind="decimal"
        label={t('tax.parts.prior')}
        hint={t('adminTax.prior.commissionHint')}
      />
      <TextField form={form} name="reason" label={t('common.reason')} />
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
      {draft && (
        <PinActionSheet
          title={t('adminTax.prior.title')}
          rows={[
            {label: t('tax.priorTax'), value: formatRupees(draft.tax_paise)},
            {
              label: t('tax.parts.prior'),
              value: formatRupees(draft.commission_paise),
            },
          ]}
          confirmTitle={t('adminTax.prior.save')}
          action={pin =>
            callFunction('setPriorTax', {...draft, pin, year, user_id: userId})
          }
          onSuccess={() => navigation.popTo('AdminUserTax', {userId, year})}
          onClose={() => setDraft(null)}
        />
      )}
    </AppScreen>
  );
}

export function PriorTaxScreen({route}: RouteProps<'AdminPriorTax'>) {
  const {t} = useTranslation();
  const {userId, year} = route.params;
  const wallet = useLiveDocument(getUserWalletSource(userId));
  if (wallet.data) {
    const {prior} = getTaxYear(getWalletTax(wallet.data), year);
    return <PriorTaxForm userId={userId} year={year} prior={prior} />;
  }
  return (
    <AppScreen title={t('adminTax.prior.title')}>
      <DocumentView query={wallet}>{() => null}</DocumentView>
    </AppScreen>
  );
}
