import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, useWindowDimensions} from 'react-native';

import {useCallQuery} from '@api/useCall';
import {Sheet, Skeleton, Touchable} from '@components/ui';
import {toPhotoUri} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

const PREVIEW_HEIGHT = 180;
const ENLARGED_HEIGHT_RATIO = 0.8;

interface StoredPhotoProps {
  /** The id that `uploadPhoto` returned. */
  photoId: string;
  /** What the photo shows: its accessible name, and the title of the enlarged view. */
  label: string;
}

/** An uploaded photo, enlarged by a tap. It is held in memory only. */
export function StoredPhoto({photoId, label}: StoredPhotoProps) {
  const {t} = useTranslation();
  const {height: windowHeight} = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const photo = useCallQuery(
    'getPhoto',
    {photo_id: photoId},
    {staleTime: Infinity},
  );

  if (photo.error)
    return <ErrorBanner error={photo.error} onRetry={photo.refetch} />;
  if (!photo.data) return <Skeleton rowCount={1} rowHeight={PREVIEW_HEIGHT} />;

  const source = {uri: toPhotoUri(photo.data.base64)};
  const renderImage = (height: number) => (
    <Image
      aria-label={label}
      source={source}
      resizeMode="contain"
      style={{width: '100%', height}}
    />
  );
  return (
    <>
      <Touchable
        aria-label={t('wallet.enlargePhoto', {label})}
        className="overflow-hidden rounded-xl border border-border bg-subtle"
        onPress={() => setIsEnlarged(true)}>
        {renderImage(PREVIEW_HEIGHT)}
      </Touchable>
      {isEnlarged && (
        <Sheet title={label} size="full" onClose={() => setIsEnlarged(false)}>
          {renderImage(windowHeight * ENLARGED_HEIGHT_RATIO)}
        </Sheet>
      )}
    </>
  );
}
