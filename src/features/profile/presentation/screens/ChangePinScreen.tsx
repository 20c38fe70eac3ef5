import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {changePin} from '@api/change-secret';
import {isSignedIn} from '@api/sign-in';
import {TextField} from '@components/form';
import {pinSchema} from '@contract';
import {FormScreen} from '@shared/forms/FormScreen';
import {NewPinFields, newPinSchema} from '@shared/forms/NewPinFields';
import {useFormSubmit, useSchemaForm} from '@shared/forms/useSchemaForm';
import type {RouteProps} from '@shared/routes';

const changePinSchema = newPinSchema
  .safeExtend({current_pin: pinSchema})
  .refine(values => values.new_pin !== values.current_pin, {
    error: 'pin_unchanged',
    path: ['new_pin'],
  });

export function ChangePinScreen({navigation}: RouteProps<'ChangePin'>) {
  const {t} = useTranslation();
  const form = useSchemaForm(changePinSchema, {
    current_pin: '',
    new_pin: '',
    repeated_pin: '',
  });
  const submission = useFormSubmit(form, async ({current_pin, new_pin}) => {
    await changePin(() => callFunction('setPin', {pin: new_pin, current_pin}));
    if (isSignedIn()) navigation.popTo('Profile', {saved: 'pin'});
  });
  return (
    <FormScreen
      title={t('profile.changePin')}
      submission={submission}
      submitTitle={t('common.save')}>
      <TextField
        form={form}
        name="current_pin"
        nextName="new_pin"
        kind="pin"
        label={t('profile.currentPin')}
      />
      <NewPinFields form={form} />
    </FormScreen>
  );
}
