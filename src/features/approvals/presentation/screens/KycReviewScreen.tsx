import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useCall} from '@api/useCall';
import {Button} from '@components/ui';
import {type CallInput, canOverrule, hasKycEvidence} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {PanStandingBanner} from '@shared/users/PanStandingBanner';
import {ReasonSheet} from '@shared/users/ReasonSheet';
import {useUser} from '@shared/users/useUser';

import {DecisionButtons} from '../components/DecisionButtons';
import {KycDetailsCard} from '../components/KycDetailsCard';
import {KycPhotos} from '../components/KycPhotos';
import {KycStatusBanner} from '../components/KycStatusBanner';
import {RejectKycSheet} from '../components/RejectKycSheet';
import {RejectShopChangeSheet} from '../components/RejectShopChangeSheet';

export function KycReviewScreen({navigation, route}: RouteProps<'KycReview'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const {role} = useProfile();
  const applicant = useUser(userId);
  const approval = useCall('decideKyc');
  const [isRejecting, setIsRejecting] = useState(false);
  // Holds the details as they were before the sheet covered them.
  const [inPersonApproval, setInPersonApproval] =
    useState<CallInput<'decideKyc'> | null>(null);
  const user = applicant.data;
  if (!user)
    return (
      <AppScreen title={t('approvals.kyc.title')}>
        <QueryView query={applicant}>{() => null}</QueryView>
      </AppScreen>
    );

  const canDecide =
    canOverrule(role, user.kyc_decided_by_role) && user.status !== 'deleted';
  const isShopChange = user.shop_change_status === 'pending';
  const isApproved = user.kyc_status === 'approved';
  const isUndecided = user.kyc_status === 'pending' || isShopChange;
  const isApprovable = canDecide && (!isApproved || isShopChange);
  const approvalInput = {
    user_id: userId,
    decision: 'approved',
    reviewed_shop: {shop_name: user.shop_name, state: user.state},
  } as const;
  const decisionProps = {
    isApproving: approval.isPending,
    onApprove: () =>
      hasKycEvidence(user)
        ? approval.mutate(approvalInput)
        : setInPersonApproval(approvalInput),
    onReject: () => setIsRejecting(true),
  };
  const RejectSheet = isShopChange ? RejectShopChangeSheet : RejectKycSheet;

  return (
    <AppScreen
      title={t('approvals.kyc.title')}
      footer={
        canDecide && isUndecided ? (
          <DecisionButtons {...decisionProps} />
        ) : (
          <Button title={t('common.done')} onPress={navigation.goBack} />
        )
      }>
      <ErrorBanner error={isApprovable && approval.error} />
      <KycStatusBanner user={user} {...decisionProps} />
      {canDecide && !isApproved && !approval.error && (
        <PanStandingBanner user={user} />
      )}
      <KycDetailsCard user={user} />
      {isApprovable && <KycPhotos user={user} />}
      {isRejecting && (
        <RejectSheet userId={userId} onClose={() => setIsRejecting(false)} />
      )}
      {inPersonApproval && (
        <ReasonSheet
          title={t('identity.review.inPersonTitle')}
          message={t('identity.review.inPersonMessage')}
          presets={[t('identity.review.inPersonPreset')]}
          confirmTitle={t('identity.review.inPersonConfirm')}
          confirmVariant="primary"
          onConfirm={async reason => {
            await callFunction('decideKyc', {...inPersonApproval, reason});
            setInPersonApproval(null);
          }}
          onClose={() => setInPersonApproval(null)}
        />
      )}
    </AppScreen>
  );
}
