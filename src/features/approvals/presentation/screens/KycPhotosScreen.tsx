import {useIsMutating, useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Field} from '@components/form';
import {Button, Skeleton, Text} from '@components/ui';
import {KYC_PHOTO_FIELDS, type KycPhotoField} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {PhotoField} from '@shared/forms/PhotoField';
import {AppScreen} from '@shared/layout/AppScreen';
import {StoredPhoto} from '@shared/photos/StoredPhoto';
import {uploadOptionalPhoto} from '@shared/photos/upload-photo';
import type {RouteProps} from '@shared/routes';
import {useSavedForm} from '@shared/saved-forms/useSavedForm';

const MUTATION_KEY = ['saveKycPhoto'];

interface KycPhotoInputProps {
  field: KycPhotoField;
  onPickerToggle(isOpen: boolean): void;
}

/** Saves a photo as soon as it is taken, so a restart during the next one loses nothing. */
function KycPhotoInput({field, onPickerToggle}: KycPhotoInputProps) {
  const {t} = useTranslation();
  const photoId = useProfile()[field];
  const label = t(`identity.photos.${field}`);
  const {
    mutate: savePhoto,
    isPending,
    error,
    variables: lastPhoto = '',
  } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async (photo: string) =>
      callFunction('saveKycPhoto', {
        field,
        photo_id: await uploadOptionalPhoto('kyc', photo),
      }),
  });

  if (isPending)
    return (
      <Field label={label} hint={t('identity.photos.saving')}>
        <Skeleton rowCount={1} />
      </Field>
    );
  return (
    <>
      {photoId ? (
        <Field label={label}>
          <StoredPhoto photoId={photoId} label={label} />
          <Button
            variant="link"
            title={t('common.photo.remove')}
            onPress={() => savePhoto('')}
          />
        </Field>
      ) : (
        <PhotoField
          label={label}
          value=""
          onChange={savePhoto}
          onPickerToggle={onPickerToggle}
        />
      )}
      <ErrorBanner error={error} onRetry={() => savePhoto(lastPhoto)} />
    </>
  );
}

export function KycPhotosScreen({navigation}: RouteProps<'KycPhotos'>) {
  const {t} = useTranslation();
  const isSaving = useIsMutating({mutationKey: MUTATION_KEY}) > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  useSavedForm('kyc', isPickerOpen ? {text: {}, photos: {}} : null);
  return (
    <AppScreen
      title={t('identity.photos.title')}
      footer={
        <Button
          title={t('common.done')}
          loading={isSaving}
          onPress={navigation.goBack}
        />
      }>
      <Text tone="neutral">{t('identity.photos.intro')}</Text>
      {KYC_PHOTO_FIELDS.map(field => (
        <KycPhotoInput
          key={field}
          field={field}
          onPickerToggle={setIsPickerOpen}
        />
      ))}
    </AppScreen>
  );
}
