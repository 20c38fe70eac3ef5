import {useRoute} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {shallow} from 'zustand/shallow';

import {useDevices} from '@providers/devices.context';
import type {PhotoCache} from '@services/photos/photos.types';
import {useAppNavigation} from '@shared/routes';

import {
  discardSavedForm,
  type FormFields,
  getPhotoName,
  markFormInterrupted,
  type SavedFormKind,
  saveForm,
} from './saved-forms.store';

interface FormContent {
  text: FormFields;
  /** Empty text means no photo. */
  photos: FormFields;
}

/** The route parameters that `useFormResumption` adds. */
interface ResumptionParams {
  resumedFormId?: string;
  resumedFields?: FormFields;
}

function savePhotoChanges(
  photoCache: PhotoCache,
  formId: string,
  previous: FormFields,
  next: FormFields,
): void {
  for (const [field, base64] of Object.entries(next)) {
    if (base64 === previous[field]) continue;
    const name = getPhotoName(formId, field);
    if (base64) void photoCache.savePhoto(name, base64);
    else void photoCache.deletePhotos(name);
  }
}

/** The fields of the form that this screen was opened to resume; `undefined` for a new form. */
export function useResumedFields(): FormFields | undefined {
  const params: ResumptionParams = useRoute().params ?? {};
  return params.resumedFields;
}

/**
 * Saves `content` until the user leaves the screen, because Android may kill the app
 * behind the camera. Pass `null` while there is nothing worth resuming.
 * Each visit to a screen is a separate form, unless it resumes one or has the same `draftId`.
 */
export function useSavedForm(
  kind: SavedFormKind,
  content: FormContent | null,
  draftId?: string,
): void {
  const {photoCache} = useDevices();
  const navigation = useAppNavigation();
  const {key, name, params} = useRoute();
  const {resumedFormId}: ResumptionParams = params ?? {};
  const id = draftId ?? resumedFormId ?? key;
  const state = useRef({saved: null as FormContent | null}).current;

  useEffect(() => {
    const {saved} = state;
    if (
      shallow(content?.text, saved?.text) &&
      shallow(content?.photos, saved?.photos)
    )
      return;
    state.saved = content;
    if (!content) return discardSavedForm(photoCache, id);
    saveForm({
      id,
      kind,
      route: {name, params: {...params, resumedFields: undefined}},
      text: content.text,
      photoFields: Object.keys(content.photos),
      savedAt: Date.now(),
      isOpen: true,
    });
    savePhotoChanges(photoCache, id, saved?.photos ?? {}, content.photos);
  });

  // A resumed form that is empty saves nothing, so its interrupted copy would still be offered.
  useEffect(() => {
    if (resumedFormId && !state.saved)
      discardSavedForm(photoCache, resumedFormId);
  }, [photoCache, resumedFormId, state]);

  useEffect(
    () => () => {
      if (!state.saved) return;
      // When Android destroys the activity, the screen unmounts while its route is still on the stack.
      const isOnStack = navigation
        .getState()
        .routes.some(route => route.key === key);
      if (isOnStack) markFormInterrupted(id);
      else discardSavedForm(photoCache, id);
    },
    [navigation, photoCache, id, key, state],
  );
}
