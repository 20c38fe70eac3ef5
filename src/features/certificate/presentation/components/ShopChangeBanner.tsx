import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {Banner, Button, Sheet, Text} from '@components/ui';
import {describeShop, hasShopChanged} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {PhotoField} from '@shared/forms/PhotoField';
import {uploadOptionalPhoto} from '@shared/photos/upload-photo';
import {useResumedFields, useSavedForm} from '@shared/saved-forms/useSavedForm';
import {useLanguage} from '@store/preferences.store';

interface ShopChangeSheetProps {
  photo: string;
  onPhotoChange(base64: string): void;
  onPickerToggle(isOpen: boolean): void;
  onClose(): void;
}

function ShopChangeSheet({
  photo,
  onPhotoChange,
  onPickerToggle,
  onClose,
}: ShopChangeSheetProps) {
  const {t} = useTranslation();
  const shop = describeShop(useProfile(), useLanguage());
  const request = useMutation({
    mutationFn: async () =>
      callFunction('requestShopChange', {
        photo_id: await uploadOptionalPhoto('kyc', photo),
      }),
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={t('identity.shopChange.title')}
      isDismissible={!request.isPending}
      onClose={onClose}>
      <Text variant="strong">{shop}</Text>
      <PhotoField
        label={t('identity.photos.shop_photo_id')}
        hint={t('identity.shopChange.photoHint')}
        value={photo}
        onChange={onPhotoChange}
        onPickerToggle={onPickerToggle}
      />
      <ErrorBanner error={request.error} />
      <Button
        title={t('approvals.resubmit')}
        loading={request.isPending}
        onPress={request.mutate}
      />
    </Sheet>
  );
}

/** Explains why the certificate lacks the agent's edited shop details, and offers to send them for approval. */
export function ShopChangeBanner() {
  const {t} = useTranslation();
  const profile = useProfile();
  const resumedFields = useResumedFields();
  const [isSheetOpen, setIsSheetOpen] = useState(resumedFields !== undefined);
  const [photo, setPhoto] = useState(resumedFields?.photo ?? '');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isShopChanged = hasShopChanged(profile);
  const hasDraft = isShopChanged && (photo !== '' || isPickerOpen);
  // Inside the sheet, this hook would treat closing the sheet as an interruption.
  useSavedForm('shopChange', hasDraft ? {text: {}, photos: {photo}} : null);
  if (!isShopChanged) return null;

  const closeSheet = () => {
    setIsSheetOpen(false);
    setPhoto('');
  };
  const status = profile.shop_change_status ?? 'unsent';
  const sendAction = {
    title: t('approvals.resubmit'),
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <>
      <Banner
        tone={status === 'rejected' ? 'danger' : 'pending'}
        title={t('identity.shopChange.title')}
        message={t(`identity.shopChange.${status}`, {
          reason: profile.kyc_reason,
        })}
        actions={status === 'pending' ? [] : [sendAction]}
      />
      {isSheetOpen && (
        <ShopChangeSheet
          photo={photo}
          onPhotoChange={setPhoto}
          onPickerToggle={setIsPickerOpen}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
