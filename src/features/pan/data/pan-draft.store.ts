import type {PanKind} from '@contract';
import {createUserStore} from '@store/persisted.store';

import {type PanFormValues, selectDraftValues} from '../domain/pan-form';

export interface PanDraft {
  kind: PanKind;
  values: PanFormValues;
  /** The latest submission of this draft. The draft is kept until that succeeds. */
  transactionId: string | null;
}

export const usePanDraftStore = createUserStore<{draft: PanDraft | null}>(
  'pan-draft',
  {draft: null},
);

/** Saves `formValues` without the Aadhaar number and the photos. An empty form leaves no draft. */
export function savePanDraft(kind: PanKind, formValues: PanFormValues): void {
  const values = selectDraftValues(formValues);
  const isEmpty = Object.keys(values).length === 0;
  usePanDraftStore.setState({
    draft: isEmpty ? null : {kind, values, transactionId: null},
  });
}

export function markPanDraftSubmitted(transactionId: string): void {
  usePanDraftStore.setState(({draft}) => ({
    draft: draft && {...draft, transactionId},
  }));
}

export function clearPanDraft(): void {
  usePanDraftStore.setState({draft: null});
}
