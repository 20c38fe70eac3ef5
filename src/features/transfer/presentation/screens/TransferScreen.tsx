import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {z} from 'zod';

import {useCallQuery} from '@api/useCall';
import {TextField} from '@components/form';
import {mobileSchema} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {QueryView} from '@shared/layout/QueryView';
import {ServiceScreen} from '@shared/layout/ServiceScreen';
import {TransferTotalCard} from '@shared/receipt/TransferTotalCard';
import type {RouteProps} from '@shared/routes';

import {RemitterView} from '../components/RemitterView';

const mobileFormSchema = z.object({mobile: mobileSchema});

/** Looks the remitter up as soon as the mobile number is complete. */
export function TransferScreen({route}: RouteProps<'Transfer'>) {
  const {t} = useTranslation();
  const visit = route.params?.visit;
  const form = useSchemaForm(mobileFormSchema, {mobile: visit?.mobile ?? ''});
  const input = mobileFormSchema.safeParse(form.watch()).data ?? null;
  const lookup = useCallQuery('lookUpRemitter', input, {
    reloadOnRefusal: 'remitter_ekyc_required',
  });
  const earlierTransactionIds =
    visit && visit.mobile === input?.mobile ? visit.transactionIds : [];

  return (
    <ServiceScreen service="dmt" title={t('services.dmt')}>
      <TextField
        autoFocus={!visit}
        form={form}
        name="mobile"
        kind="mobile"
        label={t('transfer.mobile')}
        hint={input ? undefined : t('transfer.mobileHint')}
        onChangeText={text =>
          mobileSchema.safeParse(text).success && Keyboard.dismiss()
        }
      />
      <TransferTotalCard transactionIds={earlierTransactionIds} />
      <ErrorBanner
        error={lookup.data && lookup.error}
        onRetry={lookup.refetch}
      />
      {input && (
        <QueryView key={input.mobile} query={lookup}>
          {data => (
            <RemitterView
              mobile={input.mobile}
              lookup={data}
              earlierTransactionIds={earlierTransactionIds}
            />
          )}
        </QueryView>
      )}
    </ServiceScreen>
  );
}
