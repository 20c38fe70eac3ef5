import Smartphone from 'lucide-react-native/icons/smartphone';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {TextField} from '@components/form';
import {mobileSchema, reasonSchema, type UserProfile} from '@contract';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

import {FormPinRow} from './FormPinRow';

const changeFormSchema = z.object({mobile: mobileSchema, reason: reasonSchema});

export function ChangeMobileRow({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const form = useSchemaForm(changeFormSchema, {mobile: '', reason: ''});
  const mobileLabel = t('adminIdentity.changeMobile.newMobile');
  return (
    <FormPinRow
      icon={Smartphone}
      title={t('adminIdentity.changeMobile.title')}
      message={t('adminIdentity.changeMobile.message')}
      form={form}
      listRows={({mobile}) => [
        {label: user.name, value: user.mobile},
        {label: mobileLabel, value: mobile},
      ]}
      action={(values, pin) =>
        callFunction('changeMobile', {...values, pin, user_id: user.id})
      }
      successMessage={t('adminIdentity.changeMobile.done')}>
      <TextField
        form={form}
        name="mobile"
        nextName="reason"
        kind="mobile"
        label={mobileLabel}
      />
      <TextField form={form} name="reason" label={t('common.reason')} />
    </FormPinRow>
  );
}
