import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, ProgressBar} from '@components/ui';
import {describeRefusal} from '@i18n/messages';
import {describeError} from '@shared/errors/describeError';

import type {BatchRun} from '../hooks/useBatchRun';

interface BatchStatusProps {
  run: BatchRun | null;
  progressText: string;
  /** The button that starts a run. It is hidden during one. */
  children: ReactNode;
}

/** A run's progress, and then how it ended, with each kind of refusal once. */
export function BatchStatus({run, progressText, children}: BatchStatusProps) {
  const {t} = useTranslation();
  if (!run) return children;
  const {doneCount, totalCount, refusals, error} = run;
  if (run.isRunning)
    return (
      <ProgressBar
        label={progressText}
        fraction={(doneCount + refusals.length) / totalCount}
      />
    );

  const refusalsByReason = new Map(
    refusals.map(refusal => [refusal.reason, refusal]),
  );
  const causes = [...refusalsByReason.values()].map(describeRefusal);
  if (error) causes.push(describeError(error), t('imports.interrupted'));
  return (
    <>
      <Banner
        tone={causes.length > 0 ? 'pending' : 'success'}
        title={progressText}
        message={causes.join('\n')}
      />
      {children}
    </>
  );
}
