import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@api/online';
import {Button, Text} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import {BIOMETRIC_ICONS} from './biometric-icons';
import type {FingerprintProofState} from './useFingerprintProof';
import {ProofNotices} from './ProofNotices';

interface ScanFooterProps {
  title: string;
  proof: FingerprintProofState;
  submission: {error: unknown; isSubmitting: boolean; submit(): unknown};
  /** Disables the button, and says what the form still lacks. */
  missingInputText?: string | null;
  /** Shown directly above the button. */
  children?: ReactNode;
}

/** The scan button, and why it is disabled. The reason is above the controls, so they stay put when it goes. */
export function ScanFooter({
  title,
  proof,
  submission,
  missingInputText = null,
  children,
}: ScanFooterProps) {
  const {t} = useTranslation();
  const blocker = useIsOnline()
    ? missingInputText
    : t('aeps.scanBlockers.offline');
  return (
    <>
      <ProofNotices proof={proof} />
      <ErrorBanner error={submission.error} />
      {blocker && !proof.locationProblem && (
        <Text aria-live="polite" variant="label" tone="pending">
          {blocker}
        </Text>
      )}
      {children}
      <Button
        icon={BIOMETRIC_ICONS[proof.biometric]}
        title={title}
        disabled={blocker !== null || proof.locationProblem !== null}
        loading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </>
  );
}
