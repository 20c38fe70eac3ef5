import {Children, createContext, type ReactNode, useContext} from 'react';
import {
  Dimensions,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import {colors, type FontWeight} from '@theme/tokens';
import {
  getFittingFontScale,
  getFontStyle,
  getMaxFontScale,
  MAX_COMPACT_FONT_SCALE,
} from '@theme/typography';

const TEXT_COLORS = {
  ink: colors.ink,
  neutral: colors.label,
  muted: colors.muted,
  white: colors.surface,
  faint: colors.faint,
  primary: colors.primary.DEFAULT,
  success: colors.success.DEFAULT,
  danger: colors.danger.DEFAULT,
  pending: colors.pending.DEFAULT,
};
export type TextTone = keyof typeof TEXT_COLORS;

const VARIANTS = {
  hero: {fontSize: 36, weight: 'bold', tone: 'ink'},
  title: {fontSize: 24, weight: 'bold', tone: 'ink'},
  figure: {fontSize: 20, weight: 'bold', tone: 'ink'},
  heading: {fontSize: 18, weight: 'semibold', tone: 'ink'},
  strong: {fontSize: 16, weight: 'semibold', tone: 'ink'},
  body: {fontSize: 16, weight: 'regular', tone: 'ink'},
  label: {fontSize: 14, weight: 'semibold', tone: 'neutral'},
  small: {fontSize: 14, weight: 'regular', tone: 'muted'},
  caption: {fontSize: 12, weight: 'regular', tone: 'muted'},
} satisfies Record<
  string,
  {fontSize: number; weight: FontWeight; tone: TextTone}
>;

const MaxFontScaleContext = createContext(Infinity);

/** Limits the enlargement of the text in `children` to `MAX_COMPACT_FONT_SCALE`. */
export function CompactFontScale({children}: {children: ReactNode}) {
  return (
    <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>
      {children}
    </MaxFontScaleContext>
  );
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: FontWeight;
  /** For layout only; size, weight and colour come from the other props. */
  className?: string;
}

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .filter(child => typeof child !== 'object')
    .join('');
}

/** All text in the app. The font follows the script of the content, and figures are tabular. */
export function Text({
  variant = 'body',
  tone,
  weight,
  style,
  ...props
}: TextProps) {
  const preset = VARIANTS[variant];
  const plainText = getPlainText(props.children);
  const isFigure = !/[a-z]/i.test(plainText);
  const maxFontScale = Math.min(
    useContext(MaxFontScaleContext),
    getMaxFontScale(preset.fontSize),
    getFittingFontScale(
      plainText,
      preset.fontSize,
      Dimensions.get('window').width,
    ),
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        {color: TEXT_COLORS[tone ?? preset.tone]},
        getFontStyle(plainText, preset.fontSize, weight ?? preset.weight),
        isFigure && {fontVariant: ['tabular-nums']},
        style,
      ]}
      {...props}
    />
  );
}
