import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {callFunction} from '@api/call';
import {ChipGroup} from '@components/filters';
import {Field, TextField} from '@components/form';
import {Banner, Button} from '@components/ui';
import {formatIst, noticeTextSchema} from '@contract';
import {useNotice} from '@shared/business/useNotice';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {DiscardGuard} from '@shared/forms/DiscardGuard';
import {useSchemaForm} from '@shared/forms/useSchemaForm';
import {AppScreen} from '@shared/layout/AppScreen';
import {useLanguage} from '@store/preferences.store';

const HOUR_COUNTS = ['6', '24', '72', '168'] as const;

const noticeFormSchema = z.object({
  text: noticeTextSchema,
  hourCount: z.enum(HOUR_COUNTS),
});
type Draft = z.output<typeof noticeFormSchema>;

function CurrentNotice() {
  const {t} = useTranslation();
  const language = useLanguage();
  const notice = useNotice();
  const [isRemoving, setIsRemoving] = useState(false);
  if (!notice) return null;
  return (
    <>
      <Banner
        tone="primary"
        title={t('adminHome.notice.current', {
          time: formatIst(notice.expires_at, 'shortDateTime', language),
        })}
        message={notice.text}
        actions={[
          {
            title: t('adminHome.notice.remove'),
            onPress: () => setIsRemoving(true),
          },
        ]}
      />
      {isRemoving && (
        <PinActionSheet
          title={t('adminHome.notice.remove')}
          rows={[{label: t('adminHome.notice.text'), value: notice.text}]}
          confirmVariant="danger"
          action={pin => callFunction('setNotice', {pin, notice: null})}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}

export function NoticeScreen() {
  const {t} = useTranslation();
  const form = useSchemaForm(noticeFormSchema, {text: '', hourCount: '24'});
  const [draft, setDraft] = useState<Draft | null>(null);
  const durationLabel = t('adminHome.notice.duration');
  return (
    <AppScreen
      requiresNetwork
      title={t('adminHome.notice.title')}
      footer={
        <Button
          title={t('common.continue')}
          onPress={form.handleSubmit(values => setDraft(values))}
        />
      }>
      <CurrentNotice />
      <TextField
        form={form}
        name="text"
        kind="multiline"
        label={t('adminHome.notice.text')}
        hint={t('adminHome.notice.textHint')}
      />
      <Field label={durationLabel}>
        <ChipGroup
          layout="wrap"
          label={durationLabel}
          options={HOUR_COUNTS.map(value => ({
            value,
            label: t(`adminHome.notice.durations.hours${value}`),
          }))}
          value={form.watch('hourCount')}
          onChange={hourCount => form.setValue('hourCount', hourCount)}
        />
      </Field>
      <DiscardGuard hasUnsavedText={form.formState.isDirty} />
      {draft && (
        <PinActionSheet
          title={t('adminHome.notice.post')}
          rows={[
            {
              label: durationLabel,
              value: t(`adminHome.notice.durations.hours${draft.hourCount}`),
            },
          ]}
          action={pin =>
            callFunction('setNotice', {
              pin,
              notice: {
                text: draft.text,
                valid_hour_count: Number(draft.hourCount),
              },
            })
          }
          onSuccess={() => form.reset()}
          onClose={() => setDraft(null)}
        />
      )}
    </AppScreen>
  );
}
