import type {LucideIcon} from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {colors} from '@theme/tokens';

import {IconDisc} from './IconDisc';
import {Pill, type PillProps} from './Pill';
import {Text, type TextTone} from './Text';
import type {Tone} from './tones';
import {Touchable} from './Touchable';
import {useTextLayout} from './useTextLayout';

const CONTENT_CLASSES =
  'min-h-[68px] min-w-44 flex-1 flex-row items-center gap-3 px-3 py-2';

const SIDE_BY_SIDE_LAYOUT = {
  containerClasses: 'flex-1 flex-row items-center gap-3',
  leadingClasses: 'flex-1',
  trailingClasses: 'items-end gap-0.5',
  titleLineCount: 2,
  subtitleLineCount: 3,
};

const STACKED_LAYOUT = {
  containerClasses: 'flex-1 gap-1',
  leadingClasses: 'w-full',
  trailingClasses: 'flex-row flex-wrap items-center justify-between gap-x-2',
  titleLineCount: 4,
  subtitleLineCount: 6,
};

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  value?: string;
  valueTone?: TextTone;
  /** Shown under `value`. */
  valueCaption?: string;
  pill?: PillProps;
  /** A separate control at the right edge, such as a delete button. A wide one wraps under the text. */
  accessory?: ReactNode;
  onPress?(): unknown;
}

/** One row of any list: disc, title over subtitle, value over status. */
export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  value,
  valueTone,
  valueCaption,
  pill,
  accessory,
  onPress,
}: ListRowProps) {
  const hasTrailingText = Boolean(value || valueCaption || pill);
  const {isNarrow, isStacked, isCramped} = useTextLayout();
  const layout = isStacked ? STACKED_LAYOUT : SIDE_BY_SIDE_LAYOUT;
  const hasRoomForIcon = !isCramped && !(isNarrow && hasTrailingText);
  const content = (
    <>
      {icon && hasRoomForIcon && <IconDisc icon={icon} tone={iconTone} />}
      <View className={layout.containerClasses}>
        <View className={layout.leadingClasses}>
          <Text
            variant="label"
            tone="ink"
            numberOfLines={layout.titleLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={layout.subtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {hasTrailingText && (
          <View className={layout.trailingClasses}>
            {value ? (
              <Text variant="strong" tone={valueTone}>
                {value}
              </Text>
            ) : null}
            {valueCaption ? (
              <Text variant="caption" className="max-w-full">
                {valueCaption}
              </Text>
            ) : null}
            {pill && <Pill {...pill} />}
          </View>
        )}
      </View>
      {onPress && !hasTrailingText && !accessory && (
        <ChevronRight size={20} color={colors.muted} />
      )}
    </>
  );
  return (
    <View className="flex-row flex-wrap items-center justify-end rounded-xl border border-border bg-surface">
      {onPress ? (
        <Touchable onPress={() => onPress()} className={CONTENT_CLASSES}>
          {content}
        </Touchable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {accessory}
    </View>
  );
}
