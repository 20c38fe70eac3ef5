import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {type ReactNode, useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {GUTTER} from '@theme/tokens';
import {useBackButton} from '@utils/useBackButton';
import {useKeyboardHeight} from '@utils/useKeyboardHeight';

import {IconButton} from './IconButton';
import {CompactFontScale, Text} from './Text';

const FULL_SNAP_POINTS = ['96%'];

export interface SheetProps {
  title: string;
  onClose(): void;
  /** `full` keeps text fields at the top of the screen, clear of the keyboard. */
  size?: 'content' | 'full';
  /** While false, the backdrop, the drag and the back button do not close it. */
  isDismissible?: boolean;
  children: ReactNode;
}

function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={style} className="rounded-t-3xl bg-surface" />;
}

function SheetHandle() {
  return (
    <View className="items-center pt-2">
      <View className="h-1 w-10 rounded-full bg-faint" />
    </View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. Children are 12 points apart.
 * They receive new props one render late, through a portal, so an `Input` whose `value`
 * is held outside the sheet reverts each keystroke. Omit `value`, or use `TextField`.
 */
export function Sheet({
  title,
  onClose,
  size = 'content',
  isDismissible = true,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // The library leaves a sheet on screen if it unmounts before its opening animation starts.
    return () => modal?.dismiss();
  }, []);

  useBackButton(() => isDismissible && onClose());

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessibilityLabel={t('common.dismiss')}
        accessibilityHint=""
        opacity={0.4}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible, t],
  );

  // The library also reports the dismissal that follows an unmount, when the ref is null.
  const handleDismiss = () => modalRef.current && onClose();

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      enableDynamicSizing={size === 'content'}
      snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
      enablePanDownToClose={isDismissible}
      enableContentPanningGesture={false}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3"
          style={{
            paddingHorizontal: GUTTER,
            paddingBottom: insets.bottom + keyboardHeight + 16,
          }}>
          <View className="-mb-2 -mr-3 min-h-12 flex-row items-center">
            <CompactFontScale>
              <Text role="heading" variant="heading" className="flex-1">
                {title}
              </Text>
            </CompactFontScale>
            {isDismissible && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('common.close')}
                onPress={onClose}
              />
            )}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
