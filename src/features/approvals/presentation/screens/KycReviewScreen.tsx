import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner, Button} from '@components/ui';
import {canOverrule, type UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {useUser} from '@shared/users/useUser';

import {DecisionButtons} from '../components/DecisionButtons';
import {KycDetailsCard} from '../components/KycDetailsCard';
import {RejectKycSheet} from '../components/RejectKycSheet';

export function KycReviewScreen({navigation, route}: RouteProps<'KycReview'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const {role} = useProfile();
  const applicant = useUser(userId);
  const approval = useCall('decideKyc');
  const [isRejecting, setIsRejecting] = useState(false);

  const canDecide = canOverrule(
    role,
    applicant.data?.kyc_decided_by_role ?? null,
  );
  const approveKyc = () =>
    approval.mutate({user_id: userId, decision: 'approved'});
  const startRejection = () => setIsRejecting(true);

  const renderStatus = ({kyc_status, kyc_reason}: UserProfile) => {
    if (!canDecide)
      return <Banner tone="neutral" message={t('refusals.decided_by_admin')} />;
    if (kyc_status === 'pending')
      return <Banner tone="primary" message={t('approvals.kyc.check')} />;
    const isApproved = kyc_status === 'approved';
    return (
      <Banner
        tone={isApproved ? 'success' : 'danger'}
        title={t(`approvals.kyc.${kyc_status}`)}
        message={kyc_reason ?? undefined}
        actions={[
          {
            title: t(`approvals.kyc.change.${kyc_status}`),
            loading: approval.isPending,
            onPress: isApproved ? startRejection : approveKyc,
          },
        ]}
      />
    );
  };

  const footer =
    canDecide && applicant.data?.kyc_status === 'pending' ? (
      <DecisionButtons
        isApproving={approval.isPending}
        onApprove={approveKyc}
        onReject={startRejection}
      />
    ) : (
      <Button title={t('common.done')} onPress={navigation.goBack} />
    );

  return (
    <AppScreen
      title={t('approvals.kyc.title')}
      footer={applicant.data && footer}>
      <QueryView query={applicant}>
        {user =>
          user && (
            <>
              <ErrorBanner
                error={user.kyc_status !== 'approved' && approval.error}
              />
              {renderStatus(user)}
              <KycDetailsCard user={user} />
            </>
          )
        }
      </QueryView>
      {isRejecting && (
        <RejectKycSheet userId={userId} onClose={() => setIsRejecting(false)} />
      )}
    </AppScreen>
  );
}
