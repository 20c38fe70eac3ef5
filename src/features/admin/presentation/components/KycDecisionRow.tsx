import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {ListRow} from '@components/ui';
import {ReasonSheet} from '@shared/users/ReasonSheet';

interface KycDecisionRowProps {
  userId: string;
  decision: 'approved' | 'rejected';
}

/** Decides a user's KYC, overruling any earlier decision. */
export function KycDecisionRow({userId, decision}: KycDecisionRowProps) {
  const {t} = useTranslation();
  const decideKyc = useCall('decideKyc');
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`admin.user.kyc.${decision}.title`);
  const isApproval = decision === 'approved';
  return (
    <>
      <ListRow
        icon={isApproval ? CircleCheck : CircleX}
        iconTone={isApproval ? 'success' : 'danger'}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          title={title}
          message={t(`admin.user.kyc.${decision}.message`)}
          confirmTitle={title}
          confirmVariant={isApproval ? 'primary' : 'danger'}
          onConfirm={async reason => {
            await decideKyc.mutateAsync({user_id: userId, decision, reason});
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
