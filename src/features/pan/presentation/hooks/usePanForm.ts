import {useState} from 'react';

import type {PanKind} from '@contract';

import {savePanDraft, usePanDraftStore} from '../../data/pan-draft.store';
import {
  EMPTY_PAN_FORM,
  findIncompleteStep,
  listSteps,
  type PanFormValues,
} from '../../domain/pan-form';

/** The values and the current step of one application. Each change is saved to the draft. */
export function usePanForm(kind: PanKind, resumesDraft: boolean) {
  const [values, setValues] = useState<PanFormValues>(() => ({
    ...EMPTY_PAN_FORM,
    ...(resumesDraft && usePanDraftStore.getState().draft?.values),
  }));
  const [step, setStep] = useState(() => findIncompleteStep(kind, values));
  const steps = listSteps(kind);

  return {
    values,
    step,
    previousStep: steps[steps.indexOf(step) - 1],
    openStep: setStep,
    /** Skips complete steps, so an edit returns straight to the review. */
    openNextStep: () => setStep(findIncompleteStep(kind, values)),
    updateValues(nextValues: PanFormValues) {
      setValues({...nextValues});
      savePanDraft(kind, nextValues);
    },
  };
}
