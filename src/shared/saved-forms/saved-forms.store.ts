import {DAY_MS} from '@contract';
import type {PhotoCache} from '@services/photos/photos.types';
import {createUserStore} from '@store/persisted.store';

const FORM_LIFETIME_MS = DAY_MS;

export type SavedFormKind = 'pan' | 'topup' | 'ticket' | 'reply';

/** Text and base64 photos, by field name. */
export type FormFields = Record<string, string>;

/** A form with photo fields that was neither sent nor discarded. Its photos are in the `PhotoCache`. */
export interface SavedForm {
  kind: SavedFormKind;
  /** The route that reopens the form. */
  route: {name: string; params?: object};
  text: FormFields;
  photoFields: string[];
  savedAt: number;
  /** Whether its screen is mounted. */
  isOpen: boolean;
}

const useSavedFormsStore = createUserStore<{forms: SavedForm[]}>(
  'forms',
  {forms: []},
  // After a restart, no form is open.
  ({forms}) => ({forms: forms.map(form => ({...form, isOpen: false}))}),
);

function listOtherForms(kind: SavedFormKind): SavedForm[] {
  return useSavedFormsStore.getState().forms.filter(form => form.kind !== kind);
}

export function getPhotoName(kind: SavedFormKind, field: string): string {
  return `${kind}.${field}.`;
}

/** The forms that the app was stopped in. */
export function useInterruptedForms(): SavedForm[] {
  return useSavedFormsStore(state => state.forms).filter(form => !form.isOpen);
}

export function saveForm(form: SavedForm): void {
  useSavedFormsStore.setState({forms: [...listOtherForms(form.kind), form]});
}

export function markFormInterrupted(kind: SavedFormKind): void {
  useSavedFormsStore.setState(({forms}) => ({
    forms: forms.map(form =>
      form.kind === kind ? {...form, isOpen: false} : form,
    ),
  }));
}

export function discardSavedForm(
  photoCache: PhotoCache,
  kind: SavedFormKind,
): void {
  useSavedFormsStore.setState({forms: listOtherForms(kind)});
  void photoCache.deletePhotos(`${kind}.`);
}

export function discardExpiredForms(photoCache: PhotoCache): void {
  for (const {kind, savedAt, isOpen} of useSavedFormsStore.getState().forms) {
    if (!isOpen && Date.now() - savedAt >= FORM_LIFETIME_MS)
      discardSavedForm(photoCache, kind);
  }
}
