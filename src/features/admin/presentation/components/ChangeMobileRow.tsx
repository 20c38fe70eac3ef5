import Smartphone from 'lucide-react-native/icons/smartphone';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {TextField} from '@components/form';
import {Banner, Button, ListRow, Sheet, Text} from '@components/ui';
import {mobileSchema, reasonSchema, type UserProfile} from '@contract';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

const changeFormSchema = z.object({mobile: mobileSchema, reason: reasonSchema});

type Step =
  | {name: 'closed' | 'form' | 'done'}
  | {name: 'pin'; change: z.output<typeof changeFormSchema>};

export function ChangeMobileRow({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const form = useSchemaForm(changeFormSchema, {mobile: '', reason: ''});
  const [step, setStep] = useState<Step>({name: 'closed'});
  const closeSheet = () => setStep({name: 'closed'});
  const title = t('adminIdentity.changeMobile.title');
  const mobileLabel = t('adminIdentity.changeMobile.newMobile');
  return (
    <>
      <ListRow
        icon={Smartphone}
        title={title}
        onPress={() => setStep({name: 'form'})}
      />
      {step.name === 'done' && (
        <Banner tone="success" message={t('adminIdentity.changeMobile.done')} />
      )}
      {step.name === 'form' && (
        <Sheet title={title} size="full" onClose={closeSheet}>
          <Text variant="small" tone="neutral">
            {t('adminIdentity.changeMobile.message')}
          </Text>
          <TextField
            form={form}
            name="mobile"
            nextName="reason"
            kind="mobile"
            label={mobileLabel}
          />
          <TextField form={form} name="reason" label={t('common.reason')} />
          <Button
            title={t('common.continue')}
            onPress={form.handleSubmit(change =>
              setStep({name: 'pin', change}),
            )}
          />
        </Sheet>
      )}
      {step.name === 'pin' && (
        <PinActionSheet
          title={title}
          rows={[
            {label: user.name, value: user.mobile},
            {label: mobileLabel, value: step.change.mobile},
          ]}
          action={pin =>
            callFunction('changeMobile', {
              ...step.change,
              pin,
              user_id: user.id,
            })
          }
          onSuccess={() => {
            form.reset();
            setStep({name: 'done'});
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
