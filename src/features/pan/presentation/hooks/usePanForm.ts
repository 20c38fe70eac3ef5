import {useState} from 'react';

import {listPanDocumentKinds, type PanKind} from '@contract';
import {useResumedFields, useSavedForm} from '@shared/saved-forms/useSavedForm';

import {savePanDraft, usePanDraft} from '../../data/pan-drafts.store';
import {
  EMPTY_PAN_FORM,
  findIncompleteStep,
  listSteps,
  type PanFormValues,
} from '../../domain/pan-form';

/** The values and the current step of one application. Each change is saved to its draft. */
export function usePanForm(kind: PanKind, draftId: string) {
  const draft = usePanDraft(draftId);
  const resumedPhotos = useResumedFields();
  const [values, setValues] = useState<PanFormValues>(() => ({
    ...EMPTY_PAN_FORM,
    ...draft?.values,
    ...resumedPhotos,
  }));
  const [step, setStep] = useState(() => findIncompleteStep(kind, values));
  const steps = listSteps(kind);

  // A submitted draft is not offered on the Dashboard, where sending it again could charge twice.
  const isUnsent = draft?.transactionId === null;
  const photos = Object.fromEntries(
    listPanDocumentKinds(kind).map(name => [name, values[name] ?? '']),
  );
  useSavedForm('pan', isUnsent ? {text: {}, photos} : null, draftId);

  return {
    values,
    step,
    previousStep: steps[steps.indexOf(step) - 1],
    openStep: setStep,
    /** Skips complete steps, so an edit returns straight to the review. */
    openNextStep: () => setStep(findIncompleteStep(kind, values)),
    updateValues(nextValues: PanFormValues) {
      setValues({...nextValues});
      savePanDraft(draftId, kind, nextValues);
    },
  };
}
