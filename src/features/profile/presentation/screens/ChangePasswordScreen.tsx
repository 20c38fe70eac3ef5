import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {changePassword} from '@api/change-secret';
import {isSignedIn} from '@api/sign-in';
import {TextField} from '@components/form';
import {Text} from '@components/ui';
import {currentPasswordSchema, passwordSchema} from '@contract';
import {FormScreen} from '@shared/forms/FormScreen';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import type {RouteProps} from '@shared/routes';

const changePasswordSchema = z.object({
  password: currentPasswordSchema,
  new_password: passwordSchema,
});

export function ChangePasswordScreen({
  navigation,
}: RouteProps<'ChangePassword'>) {
  const {t} = useTranslation();
  const form = useSchemaForm(changePasswordSchema, {
    password: '',
    new_password: '',
  });
  const submission = useFormSubmit(form, async ({password, new_password}) => {
    await changePassword(password, new_password);
    if (isSignedIn()) navigation.popTo('Profile', {saved: 'password'});
  });
  return (
    <FormScreen
      title={t('profile.changePassword')}
      submission={submission}
      submitTitle={t('common.save')}>
      <TextField
        form={form}
        name="password"
        nextName="new_password"
        kind="password"
        autoComplete="current-password"
        label={t('profile.currentPassword')}
      />
      <TextField
        form={form}
        name="new_password"
        kind="password"
        autoComplete="new-password"
        label={t('profile.newPassword')}
        hint={t('common.fields.passwordHint')}
      />
      <Text variant="small">{t('profile.otherPhones')}</Text>
    </FormScreen>
  );
}
