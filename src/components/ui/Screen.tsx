import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SubmitDisabledContext} from './Button';
import {IconButton} from './IconButton';
import {CompactFontScale, Text} from './Text';

export interface ScreenProps {
  title?: string;
  onBack?(): void;
  /** A control at the right of the header. A wide one wraps under the title. */
  headerAction?: ReactNode;
  /** A full-width strip under the header. */
  strip?: ReactNode;
  /** Stays visible above the keyboard; for the main action. */
  footer?: ReactNode;
  /** `list`: the child scrolls itself and supplies its own gutter. */
  layout?: 'scroll' | 'list';
  /** Disables the buttons that submit. Fields and choices stay usable. */
  isSubmitDisabled?: boolean;
  children: ReactNode;
}

/** Safe area, header, keyboard avoidance, scrolling and gutter. Children are 16 points apart. */
export function Screen({
  title,
  onBack,
  headerAction,
  strip,
  footer,
  layout = 'scroll',
  isSubmitDisabled = false,
  children,
}: ScreenProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{paddingTop: insets.top, paddingBottom: insets.bottom}}>
      {title ? (
        <View className="min-h-16 flex-row flex-wrap content-center items-center justify-end gap-x-3 px-5 py-2">
          {onBack && (
            <IconButton
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={onBack}
            />
          )}
          <Text
            role="heading"
            variant="figure"
            numberOfLines={3}
            maxFontSizeMultiplier={1.1}
            className="min-w-28 flex-1">
            {title}
          </Text>
          <CompactFontScale>{headerAction}</CompactFontScale>
        </View>
      ) : null}
      <CompactFontScale>{strip}</CompactFontScale>
      <SubmitDisabledContext value={isSubmitDisabled}>
        {/* Android draws edge to edge, so the window no longer resizes for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          {layout === 'scroll' ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="grow gap-4 px-5 pb-6 pt-2">
              {children}
            </ScrollView>
          ) : (
            <View className="flex-1">{children}</View>
          )}
          {footer ? (
            <View className="gap-2 border-t border-border bg-surface px-5 py-3">
              <CompactFontScale>{footer}</CompactFontScale>
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </SubmitDisabledContext>
    </View>
  );
}
