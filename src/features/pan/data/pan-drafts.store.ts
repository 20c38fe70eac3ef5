import type {PanKind} from '@contract';
import {createUserStore} from '@store/persisted.store';

import {type PanFormValues, selectDraftValues} from '../domain/pan-form';

export interface PanDraft {
  id: string;
  kind: PanKind;
  values: PanFormValues;
  /** The latest submission of this draft. The draft is kept until that succeeds. */
  transactionId: string | null;
}

/** One draft for each application, the last edited first. */
export const usePanDraftsStore = createUserStore<{drafts: PanDraft[]}>(
  'pan-drafts',
  {drafts: []},
);

export function usePanDraft(draftId: string): PanDraft | undefined {
  return usePanDraftsStore(({drafts}) => drafts.find(({id}) => id === draftId));
}

function listOtherDrafts(draftId: string): PanDraft[] {
  return usePanDraftsStore.getState().drafts.filter(({id}) => id !== draftId);
}

export function deletePanDraft(draftId: string): void {
  usePanDraftsStore.setState({drafts: listOtherDrafts(draftId)});
}

/** Saves `formValues` without the Aadhaar number and the photos. An empty form leaves no draft. */
export function savePanDraft(
  draftId: string,
  kind: PanKind,
  formValues: PanFormValues,
): void {
  const values = selectDraftValues(formValues);
  if (Object.keys(values).length === 0) return deletePanDraft(draftId);
  const draft = {id: draftId, kind, values, transactionId: null};
  usePanDraftsStore.setState({drafts: [draft, ...listOtherDrafts(draftId)]});
}

export function setPanDraftTransaction(
  draftId: string,
  transactionId: string | null,
): void {
  usePanDraftsStore.setState(({drafts}) => ({
    drafts: drafts.map(draft =>
      draft.id === draftId ? {...draft, transactionId} : draft,
    ),
  }));
}
