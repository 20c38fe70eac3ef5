import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import {type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, type TextInputProps, View} from 'react-native';

import {IconButton, Text} from '@components/ui';
import {recordActivity} from '@store/session-activity';
import {colors, fontFamilies} from '@theme/tokens';
import {getMaxFontScale, MAX_COMPACT_FONT_SCALE} from '@theme/typography';
import {joinClasses} from '@utils/joinClasses';

import {INPUT_KINDS, type InputKind} from './input-kinds';
import {useScreenProtection} from './useScreenProtection';

const TEXT_STYLE = {
  color: colors.ink,
  fontFamily: fontFamilies.latin.regular,
  fontSize: 16,
};
const AMOUNT_STYLE = {
  color: colors.ink,
  fontFamily: fontFamilies.latin.bold,
  fontSize: 30,
};

export interface InputProps extends TextInputProps {
  /** The name that screen readers announce. */
  label: string;
  kind?: InputKind;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bordered text box with the keyboard for its `kind`. */
export function Input({
  label,
  kind = 'text',
  isInvalid = false,
  onBlur,
  onChangeText,
  ...props
}: InputProps) {
  const {t} = useTranslation();
  useScreenProtection(kind === 'aadhaar' || kind === 'pin');
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorder = isFocused ? 'border-primary' : 'border-faint';
  const textStyle = kind === 'amount' ? AMOUNT_STYLE : TEXT_STYLE;

  return (
    <View
      className={joinClasses(
        'flex-row items-center gap-2 rounded-xl border bg-surface pl-4 pr-1',
        kind === 'amount' ? 'min-h-16' : 'min-h-14',
        isInvalid ? 'border-danger' : validBorder,
      )}>
      {kind === 'amount' && (
        <Text aria-hidden variant="title" tone="muted">
          ₹
        </Text>
      )}
      {kind === 'search' && <Search size={20} color={colors.muted} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        className={joinClasses(
          'min-w-0 flex-1 self-stretch pl-0 pr-3',
          kind === 'multiline' && 'min-h-28 py-3',
          kind === 'message' && 'max-h-28 py-4',
        )}
        style={textStyle}
        maxFontSizeMultiplier={
          kind === 'search'
            ? MAX_COMPACT_FONT_SCALE
            : getMaxFontScale(textStyle.fontSize)
        }
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onChangeText={text => {
          recordActivity();
          onChangeText?.(text);
        }}
        {...INPUT_KINDS[kind]}
        {...(isRevealed && {secureTextEntry: false})}
        {...props}
      />
      {kind === 'password' && (
        <IconButton
          variant="plain"
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.hideText' : 'common.showText')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </View>
  );
}
