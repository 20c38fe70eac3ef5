import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import type {RemitterLookup} from '@contract';

import {RemitterAccounts} from './RemitterAccounts';
import {RemitterEkycForm} from './RemitterEkycForm';
import {type OtpCause, RemitterOtpStep} from './RemitterOtpStep';

function getOtpCause({is_registered, has_lapsed}: RemitterLookup): OtpCause {
  if (!is_registered) return 'newSender';
  return has_lapsed ? 'lapsed' : 'firstVisit';
}

interface RemitterViewProps {
  mobile: string;
  lookup: RemitterLookup;
  earlierTransactionIds: string[];
}

/** The remitter's accounts or the OTP step that opens them, and the registration of a mobile's new holder. */
export function RemitterView({
  mobile,
  lookup,
  earlierTransactionIds,
}: RemitterViewProps) {
  const {t} = useTranslation();
  const {remitter, is_registered, steps} = lookup;
  const [isNewHolder, setIsNewHolder] = useState(false);
  const showSavedRemitter = () => setIsNewHolder(false);

  if (isNewHolder) {
    return (
      <>
        <RemitterOtpStep
          key="newHolder"
          isNew
          cause="newHolder"
          mobile={mobile}
          steps={steps}
          onVerified={showSavedRemitter}
        />
        <Button
          variant="link"
          title={t('common.cancel')}
          onPress={showSavedRemitter}
        />
      </>
    );
  }
  return (
    <>
      {remitter?.needs_ekyc && (
        <RemitterEkycForm remitter={remitter} steps={steps} />
      )}
      {remitter && !remitter.needs_ekyc && (
        <RemitterAccounts
          mobile={mobile}
          earlierTransactionIds={earlierTransactionIds}
          remitter={remitter}
          steps={steps}
        />
      )}
      {!remitter && (
        <RemitterOtpStep
          isNew={!is_registered}
          cause={getOtpCause(lookup)}
          mobile={mobile}
          steps={steps}
        />
      )}
      {is_registered && (
        <Button
          variant="link"
          title={t('transfer.newHolder')}
          onPress={() => setIsNewHolder(true)}
        />
      )}
    </>
  );
}
