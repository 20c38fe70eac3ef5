import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {TopupRequest} from '@contract';
import {ReasonSheet} from '@shared/users/ReasonSheet';

import {DecisionButtons} from './DecisionButtons';
import {StatementUtrSheet} from './StatementUtrSheet';
import {TopupPinSheet, type TopupDecisionInput} from './TopupPinSheet';

const PRESET_NAMES = ['notReceived', 'amount', 'utr'] as const;

type Step =
  {name: 'reason' | 'utr'} | {name: 'pin'; decisionInput: TopupDecisionInput};

/** The buttons and sheets that decide a pending top-up. */
export function TopupDecision({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const [step, setStep] = useState<Step | null>(null);
  const closeSheet = () => setStep(null);
  const openPinSheet = (decisionInput: TopupDecisionInput) =>
    setStep({name: 'pin', decisionInput});

  return (
    <>
      <DecisionButtons
        onApprove={() =>
          topup.mode === 'online'
            ? setStep({name: 'utr'})
            : openPinSheet({decision: 'approved'})
        }
        onReject={() => setStep({name: 'reason'})}
      />
      {step?.name === 'utr' && (
        <StatementUtrSheet
          onConfirm={utr => openPinSheet({decision: 'approved', utr})}
          onClose={closeSheet}
        />
      )}
      {step?.name === 'reason' && (
        <ReasonSheet
          title={t('approvals.rejectTitle')}
          message={t('approvals.topups.rejectMessage')}
          presets={PRESET_NAMES.map(name =>
            t(`approvals.topups.reasons.${name}`),
          )}
          confirmTitle={t('common.continue')}
          confirmVariant="primary"
          onConfirm={reason => openPinSheet({decision: 'rejected', reason})}
          onClose={closeSheet}
        />
      )}
      {step?.name === 'pin' && (
        <TopupPinSheet
          topup={topup}
          decisionInput={step.decisionInput}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
