import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {useLiveList} from '@api/useLive';
import {TextField} from '@components/form';
import {Banner, Skeleton} from '@components/ui';
import {reasonSchema, referralCodeSchema, type UserProfile} from '@contract';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {QueryView} from '@shared/layout/QueryView';
import {UserRow} from '@shared/users/UserRow';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import {getUserByReferralCodeSource} from '../../data/admin.sources';
import {FormPinRow} from './FormPinRow';

const moveFormSchema = z.object({
  referral_code: referralCodeSchema,
  reason: reasonSchema,
});

interface MoveRetailerRowProps {
  user: UserProfile;
  onSuccess(): void;
}

/** Moves a retailer to another distributor, or to the company. */
export function MoveRetailerRow({user, onSuccess}: MoveRetailerRowProps) {
  const {t} = useTranslation();
  const form = useSchemaForm(moveFormSchema, {referral_code: '', reason: ''});
  const code = referralCodeSchema.safeParse(form.watch('referral_code')).data;
  const searchCode = useDebouncedValue(code);
  const matches = useLiveList(
    code && code === searchCode ? getUserByReferralCodeSource(code) : null,
  );
  const distributor = matches.data?.find(({status}) => status === 'active');
  return (
    <FormPinRow
      icon={Users}
      title={t('admin.user.moveRetailer.title')}
      message={t('admin.user.moveRetailer.message')}
      form={form}
      canContinue={!code || distributor !== undefined}
      listRows={() => [
        {label: user.name, value: user.mobile},
        {
          label: t('adminHome.newDistributor'),
          value: distributor?.name ?? t('admin.user.moveRetailer.company'),
        },
      ]}
      action={(values, pin) =>
        callFunction('moveRetailer', {...values, pin, user_id: user.id})
      }
      onSuccess={onSuccess}>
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
    </FormPinRow>
  );
}
