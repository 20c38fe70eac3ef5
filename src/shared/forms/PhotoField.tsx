import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';

import {Field, type FieldProps} from '@components/form';
import {Banner, Button, IconButton, Text} from '@components/ui';
import {photoSchema, toPhotoUri} from '@contract';
import {describeInvalidInput} from '@i18n/messages';
import {useDevices} from '@providers/devices.context';
import type {PhotoSource} from '@services/photos/photos.types';
import {MAX_COMPACT_FONT_SCALE} from '@theme/typography';

interface PhotoFieldProps extends FieldProps {
  /** Base64, or empty text for no photo. */
  value: string;
  onChange(base64: string): void;
  /** Reports when the camera or the gallery opens and closes. Android may kill the app meanwhile. */
  onPickerToggle?(isOpen: boolean): void;
}

/** Takes or picks one photo. A file that `photoSchema` rejects is refused at once. */
export function PhotoField({
  value,
  onChange,
  onPickerToggle,
  error,
  ...fieldProps
}: PhotoFieldProps) {
  const {t} = useTranslation();
  const {photos, openSettings} = useDevices();
  const [pickerProblem, setPickerProblem] = useState<
    'denied' | 'unavailable' | null
  >(null);
  const [errorCode, setErrorCode] = useState<string | undefined>();

  const pickPhoto = async (source: PhotoSource) => {
    onPickerToggle?.(true);
    const result = await photos.pickPhoto(source);
    onPickerToggle?.(false);
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') return setPickerProblem(result.status);
    const parsed = photoSchema.safeParse(result.photo.base64);
    setPickerProblem(null);
    setErrorCode(parsed.error?.issues[0]?.message);
    if (parsed.success) onChange(parsed.data);
  };

  return (
    <Field
      {...fieldProps}
      error={errorCode ? describeInvalidInput(errorCode) : error}>
      <View
        role="group"
        aria-label={fieldProps.label}
        className="flex-row flex-wrap items-center gap-2">
        {value ? (
          <>
            <Image
              aria-label={fieldProps.label}
              source={{uri: toPhotoUri(value)}}
              className="rounded-xl bg-subtle"
              style={{width: 72, height: 72}}
            />
            <Text
              variant="label"
              tone="success"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="flex-1 pl-1">
              {t('common.photo.added')}
            </Text>
            <IconButton
              icon={Trash}
              label={t('common.photo.remove')}
              onPress={() => onChange('')}
            />
          </>
        ) : (
          <>
            <Button
              variant="secondary"
              className="flex-auto"
              icon={Camera}
              title={t('common.photo.camera')}
              onPress={() => pickPhoto('camera')}
            />
            <Button
              variant="secondary"
              className="flex-auto"
              icon={Images}
              title={t('common.photo.gallery')}
              onPress={() => pickPhoto('gallery')}
            />
          </>
        )}
      </View>
      {pickerProblem && (
        <Banner
          tone="pending"
          message={t(`common.photo.${pickerProblem}`)}
          actions={
            pickerProblem === 'denied'
              ? [{title: t('common.openSettings'), onPress: openSettings}]
              : []
          }
        />
      )}
    </Field>
  );
}
