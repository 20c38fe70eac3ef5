import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {MINUTE_MS} from '@contract';
import {useDevices} from '@providers/devices.context';
import {
  discardExpiredForms,
  discardSavedForm,
  useInterruptedForms,
} from '@shared/saved-forms/saved-forms.store';
import {useFormResumption} from '@shared/saved-forms/useFormResumption';
import {useNow} from '@utils/useNow';

/** Offers to resume each form that the app was stopped in, until it expires. */
export function InterruptedFormBanners() {
  const {t} = useTranslation();
  const {photoCache} = useDevices();
  const resumeForm = useFormResumption();
  const now = useNow(MINUTE_MS);
  useEffect(() => discardExpiredForms(photoCache), [photoCache, now]);

  return useInterruptedForms().map(form => (
    <Banner
      key={form.id}
      tone="primary"
      title={t(`dashboard.interrupted.${form.kind}`)}
      // KYC photos are uploaded at once, so the cache's expiry does not apply to them.
      message={
        form.kind === 'kyc' ? undefined : t('dashboard.interrupted.message')
      }
      actions={[
        {
          title: t('dashboard.interrupted.resume'),
          onPress: () => resumeForm(form),
        },
        {
          title: t('common.discard'),
          onPress: () => discardSavedForm(photoCache, form.id),
        },
      ]}
    />
  ));
}
