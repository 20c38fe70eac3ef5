import {useTranslation} from 'react-i18next';

import {SelectField, TextField} from '@components/form';
import {Text} from '@components/ui';
import {contactDetailsSchema} from '@contract';
import {useProfile} from '@providers/profile.context';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {FormScreen} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import {useStateOptions} from '@shared/forms/useStateOptions';
import type {RouteProps} from '@shared/routes';

import {saveContactDetails} from '../../data/contact.remote';

export function ContactDetailsScreen({
  navigation,
}: RouteProps<'ContactDetails'>) {
  const {t} = useTranslation();
  const profile = useProfile();
  const {shop_name, email, state} = profile;
  const form = useSchemaForm(contactDetailsSchema, {shop_name, email, state});
  const submission = useFormSubmit(form, async details => {
    await saveContactDetails(profile, details);
    navigation.popTo('Profile', {saved: 'contact'});
  });
  return (
    <FormScreen
      title={t('profile.contactTitle')}
      submission={submission}
      submitTitle={t('common.save')}>
      <TextField
        form={form}
        name="shop_name"
        nextName="email"
        kind="name"
        label={t('common.fields.shopName')}
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('common.fields.email')}
      />
      <SelectField
        form={form}
        name="state"
        label={t('common.fields.state')}
        options={useStateOptions()}
      />
      <Text variant="small">{t('profile.contactNote')}</Text>
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
    </FormScreen>
  );
}
