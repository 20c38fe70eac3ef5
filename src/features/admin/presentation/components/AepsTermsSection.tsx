import Gauge from 'lucide-react-native/icons/gauge';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {TextField} from '@components/form';
import {Button, ListRow, Section, Sheet} from '@components/ui';
import {
  DEFAULT_AEPS_DAILY_LIMIT_PAISE,
  formatRupees,
  getAepsDailyLimit,
  reasonSchema,
  rupeesOrZeroSchema,
  toRupeesText,
  type UserProfile,
} from '@contract';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {AmountField} from '@shared/forms/AmountField';
import {useSchemaForm} from '@shared/forms/useSchemaForm';

import {describeChange} from '../describe-audit';
import {ApproveAepsRow} from './ApproveAepsRow';

const PRESETS_PAISE = [5_000_000, 20_000_000, DEFAULT_AEPS_DAILY_LIMIT_PAISE];

const limitFormSchema = z.object({
  limit_paise: rupeesOrZeroSchema,
  reason: reasonSchema,
});

function DailyLimitSheet({
  user,
  onClose,
}: {
  user: UserProfile;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const currentPaise = getAepsDailyLimit(user);
  const form = useSchemaForm(limitFormSchema, {
    limit_paise: toRupeesText(currentPaise),
    reason: '',
  });
  const [change, setChange] = useState<z.output<typeof limitFormSchema>>();
  const title = t('admin.risk.limit.title');

  if (change) {
    return (
      <PinActionSheet
        title={title}
        confirmTitle={t('common.save')}
        rows={[
          {
            label: user.name,
            value: describeChange(
              formatRupees(currentPaise),
              formatRupees(change.limit_paise),
            ),
          },
        ]}
        action={pin =>
          callFunction('setAepsDailyLimit', {...change, pin, user_id: user.id})
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} size="full" onClose={onClose}>
      <AmountField
        form={form}
        name="limit_paise"
        presetsPaise={PRESETS_PAISE}
        hint={t('admin.risk.limit.hint')}
      />
      <TextField form={form} name="reason" label={t('common.reason')} />
      <Button
        title={t('common.continue')}
        onPress={form.handleSubmit(values => setChange(values))}
      />
    </Sheet>
  );
}

/** An agent's AEPS limit and approval. */
export function AepsTermsSection({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={t('aeps.title')}>
      <ListRow
        icon={Gauge}
        title={t('admin.risk.limit.title')}
        subtitle={formatRupees(getAepsDailyLimit(user))}
        onPress={() => setIsEditing(true)}
      />
      <ApproveAepsRow user={user} />
      {isEditing && (
        <DailyLimitSheet user={user} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
