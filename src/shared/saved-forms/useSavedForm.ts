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

function savePhotoChanges(
  photoCache: PhotoCache,
  kind: SavedFormKind,
  previous: FormFields,
  next: FormFields,
): void {
  for (const [field, base64] of Object.entries(next)) {
    if (base64 === previous[field]) continue;
    const name = getPhotoName(kind, field);
    if (base64) void photoCache.savePhoto(name, base64);
    else void photoCache.deletePhotos(name);
  }
}

/** The fields of the form that this screen was opened to resume; `undefined` for a new form. */
export function useResumedFields(): FormFields | undefined {
  const params: {resumedFields?: FormFields} = useRoute().params ?? {};
  return params.resumedFields;
}

/**
 * Saves `content` until the user leaves the screen, because Android may kill the app
 * behind the camera. Pass `null` while there is nothing worth resuming.
 */
export function useSavedForm(
  kind: SavedFormKind,
  content: FormContent | null,
): void {
  const {photoCache} = useDevices();
  const navigation = useAppNavigation();
  const {key, name, params} = useRoute();
  const state = useRef({saved: null as FormContent | null}).current;

  useEffect(() => {
    const {saved} = state;
    if (
      shallow(content?.text, saved?.text) &&
      shallow(content?.photos, saved?.photos)
    )
      return;
    state.saved = content;
    if (!content) return discardSavedForm(photoCache, kind);
    saveForm({
      kind,
      route: {name, params: {...params, resumedFields: undefined}},
      text: content.text,
      photoFields: Object.keys(content.photos),
      savedAt: Date.now(),
      isOpen: true,
    });
    savePhotoChanges(photoCache, kind, saved?.photos ?? {}, content.photos);
  });

  useEffect(
    () => () => {
      if (!state.saved) return;
      // When Android destroys the activity, the screen unmounts while its route is still on the stack.
      const isOnStack = navigation
        .getState()
        .routes.some(route => route.key === key);
      if (isOnStack) markFormInterrupted(kind);
      else discardSavedForm(photoCache, kind);
    },
    [navigation, photoCache, kind, key, state],
  );
}
