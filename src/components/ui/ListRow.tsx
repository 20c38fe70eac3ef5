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

const CONTENT_CLASSES =
  'min-h-[68px] flex-1 flex-row items-center gap-3 px-3 py-2';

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
  /** A separate control at the right edge, such as a delete button. */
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
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={iconTone} />}
      <View className="flex-1">
        <Text variant="label" tone="ink" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {hasTrailingText && (
        <View className="items-end gap-0.5">
          {value ? (
            <Text variant="strong" tone={valueTone}>
              {value}
            </Text>
          ) : null}
          {valueCaption ? <Text variant="caption">{valueCaption}</Text> : null}
          {pill && <Pill {...pill} />}
        </View>
      )}
      {onPress && !hasTrailingText && !accessory && (
        <ChevronRight size={20} color={colors.muted} />
      )}
    </>
  );
  return (
    <View className="flex-row items-center rounded-xl border border-border bg-surface">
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
