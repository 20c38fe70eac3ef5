import {CommonActions} from '@react-navigation/native';

import {useDevices} from '@providers/devices.context';
import {useAppNavigation} from '@shared/routes';

import {getPhotoName, type SavedForm} from './saved-forms.store';

/** Returns the function that reopens a saved form with its text and photos. */
export function useFormResumption(): (form: SavedForm) => Promise<void> {
  const {photoCache} = useDevices();
  const navigation = useAppNavigation();
  return async ({id, route, text, photoFields}) => {
    const resumedFields = {...text};
    for (const field of photoFields)
      resumedFields[field] = await photoCache.readPhoto(
        getPhotoName(id, field),
      );
    navigation.dispatch(
      CommonActions.navigate(route.name, {
        ...route.params,
        resumedFormId: id,
        resumedFields,
      }),
    );
  };
}
