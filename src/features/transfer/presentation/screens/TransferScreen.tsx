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

import {RemitterView} from '../components/RemitterView';

const mobileFormSchema = z.object({mobile: mobileSchema});

/** Looks the remitter up as soon as the mobile number is complete. */
export function TransferScreen() {
  const {t} = useTranslation();
  const form = useSchemaForm(mobileFormSchema, {mobile: ''});
  const input = mobileFormSchema.safeParse(form.watch()).data ?? null;
  const lookup = useCallQuery('lookUpRemitter', input);

  return (
    <ServiceScreen service="dmt" title={t('services.dmt')}>
      <TextField
        autoFocus
        form={form}
        name="mobile"
        kind="mobile"
        label={t('transfer.mobile')}
        hint={input ? undefined : t('transfer.mobileHint')}
        onChangeText={text =>
          mobileSchema.safeParse(text).success && Keyboard.dismiss()
        }
      />
      <ErrorBanner
        error={lookup.data && lookup.error}
        onRetry={lookup.refetch}
      />
      {input && (
        <QueryView key={input.mobile} query={lookup}>
          {data => <RemitterView mobile={input.mobile} lookup={data} />}
        </QueryView>
      )}
    </ServiceScreen>
  );
}
