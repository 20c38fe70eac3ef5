import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {refreshCallQuery, useCall} from '@api/useCall';
import {Banner, MessageCard} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

/** Replaces the form after three idle months, until an admin approves the agent again. */
export function ApprovalRequest() {
  const {t} = useTranslation();
  const request = useCall('requestAepsApproval');
  const approvedAt = useProfile().aeps_approved_at;
  useEffect(() => {
    if (approvedAt) void refreshCallQuery('getAepsSetup');
  }, [approvedAt]);

  if (request.isSuccess)
    return (
      <Banner
        tone="success"
        title={t('aeps.idle.sentTitle')}
        message={t('aeps.idle.sentMessage')}
      />
    );
  return (
    <>
      <MessageCard
        icon={SERVICE_ICONS.aeps_cw}
        tone="pending"
        title={t('aeps.idle.title')}
        message={t('refusals.aeps_approval_required')}
        action={{
          title: t('aeps.idle.request'),
          variant: 'primary',
          loading: request.isPending,
          onPress: () => request.mutate({}),
        }}
      />
      <ErrorBanner error={request.error} />
    </>
  );
}
