import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {useLiveList} from '@api/useLive';
import {TextField} from '@components/form';
import {Banner, Button, ListRow, Sheet, Skeleton, Text} from '@components/ui';
import {reasonSchema, referralCodeSchema, type UserProfile} from '@contract';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {QueryView} from '@shared/layout/QueryView';
import {UserRow} from '@shared/users/UserRow';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {getUserByReferralCodeSource} from '../../data/admin.sources';

const moveFormSchema = z.object({
  referral_code: referralCodeSchema,
  reason: reasonSchema,
});
type MoveDetails = z.output<typeof moveFormSchema>;

type Step = {name: 'closed' | 'form'} | {name: 'pin'; details: MoveDetails};

interface MoveRetailerRowProps {
  user: UserProfile;
  onSuccess(): void;
}

/** Moves a retailer to another distributor, or to the company. The form keeps its values after a refusal. */
export function MoveRetailerRow({user, onSuccess}: MoveRetailerRowProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(moveFormSchema, {referral_code: '', reason: ''});
  const [step, setStep] = useState<Step>({name: 'closed'});
  const closeSheet = () => setStep({name: 'closed'});
  const code = referralCodeSchema.safeParse(form.watch('referral_code')).data;
  const searchCode = useDebouncedValue(code);
  const matches = useLiveList(
    code && code === searchCode ? getUserByReferralCodeSource(code) : null,
  );
  const distributor = matches.data?.find(({status}) => status === 'active');
  const title = t('admin.user.moveRetailer.title');
  return (
    <>
      <ListRow
        icon={Users}
        title={title}
        onPress={() => setStep({name: 'form'})}
      />
      {step.name === 'form' && (
        <Sheet title={title} size="full" onClose={closeSheet}>
          <Text variant="small" tone="neutral">
            {t('admin.user.moveRetailer.message')}
          </Text>
          <TextField
            form={form}
            name="referral_code"
            nextName="reason"
            kind="code"
            label={t('admin.user.moveRetailer.code')}
            hint={t('admin.user.moveRetailer.codeHint')}
          />
          {code ? (
            <QueryView query={matches} skeleton={<Skeleton rowCount={1} />}>
              {() =>
                distributor ? (
                  <UserRow user={distributor} />
                ) : (
                  <Banner
                    tone="danger"
                    message={t('refusals.referral_code_unknown')}
                  />
                )
              }
            </QueryView>
          ) : null}
          <TextField form={form} name="reason" label={t('common.reason')} />
          <Button
            title={t('common.continue')}
            disabled={Boolean(code) && !distributor}
            onPress={form.handleSubmit(details =>
              setStep({name: 'pin', details}),
            )}
          />
        </Sheet>
      )}
      {step.name === 'pin' && (
        <PinActionSheet
          title={title}
          rows={[
            {label: user.name, value: user.mobile},
            {
              label: t('adminHome.newDistributor'),
              value: distributor?.name ?? t('admin.user.moveRetailer.company'),
            },
          ]}
          action={pin =>
            callFunction('moveRetailer', {
              ...step.details,
              pin,
              user_id: user.id,
            })
          }
          onSuccess={() => {
            form.reset();
            onSuccess();
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
