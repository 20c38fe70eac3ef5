import {useTranslation} from 'react-i18next';

import {Section, Text} from '@components/ui';
import {KYC_PHOTO_FIELDS, type UserProfile} from '@contract';
import {StoredPhoto} from '@shared/photos/StoredPhoto';

const SHOP_CHANGE_FIELDS = ['shop_photo_id'] as const;

export function KycPhotos({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const fields =
    user.kyc_status === 'approved' ? SHOP_CHANGE_FIELDS : KYC_PHOTO_FIELDS;
  return fields.map(field => {
    const photoId = user[field];
    const label = t(`identity.photos.${field}`);
    return (
      <Section key={field} title={label}>
        {photoId ? (
          <StoredPhoto photoId={photoId} label={label} />
        ) : (
          <Text variant="small">{t('identity.review.photoMissing')}</Text>
        )}
      </Section>
    );
  });
}
