import {DAY_MS} from '@contract';
import type {PhotoCache} from '@services/photos/photos.types';
import {createUserStore} from '@store/persisted.store';

const FORM_LIFETIME_MS = DAY_MS;

export type SavedFormKind =
  'kyc' | 'shopChange' | 'pan' | 'topup' | 'ticket' | 'reply';

/** Text and base64 photos, by field name. */
export type FormFields = Record<string, string>;

/** A form with photo fields that was neither sent nor discarded. Its photos are in the `PhotoCache`. */
export interface SavedForm {
  /** Contains no dot, because it prefixes the names of the photos. */
  id: string;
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

function listOtherForms(formId: string): SavedForm[] {
  return useSavedFormsStore.getState().forms.filter(({id}) => id !== formId);
}

export function getPhotoName(formId: string, field: string): string {
  return `${formId}.${field}.`;
}

/** The forms that the app was stopped in. */
export function useInterruptedForms(): SavedForm[] {
  return useSavedFormsStore(state => state.forms).filter(form => !form.isOpen);
}

export function saveForm(form: SavedForm): void {
  useSavedFormsStore.setState({forms: [...listOtherForms(form.id), form]});
}

export function markFormInterrupted(formId: string): void {
  useSavedFormsStore.setState(({forms}) => ({
    forms: forms.map(form =>
      form.id === formId ? {...form, isOpen: false} : form,
    ),
  }));
}

export function discardSavedForm(photoCache: PhotoCache, formId: string): void {
  useSavedFormsStore.setState({forms: listOtherForms(formId)});
  void photoCache.deletePhotos(`${formId}.`);
}

export function discardExpiredForms(photoCache: PhotoCache): void {
  for (const {id, savedAt, isOpen} of useSavedFormsStore.getState().forms) {
    if (!isOpen && Date.now() - savedAt >= FORM_LIFETIME_MS)
      discardSavedForm(photoCache, id);
  }
}
