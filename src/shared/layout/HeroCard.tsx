import {View} from 'react-native';

import {DetailRows, Text, useTextLayout} from '@components/ui';
import type {ReceiptRow} from '@contract';
import {useDevices} from '@providers/devices.context';
import {colors} from '@theme/tokens';
import {joinClasses} from '@utils/joinClasses';

const GRADIENT_COLORS = [colors.ink, colors.primary.deep];
const CARD_STYLE = {borderRadius: 24, padding: 16, gap: 12};

/** A longer figure does not fit a 320-point screen at the hero size. */
const MAX_HERO_LENGTH = 10;

interface HeroCardProps {
  label: string;
  figure: string;
  /** Up to two inset figures. */
  tiles?: ReceiptRow[];
  /** Details under the figure. */
  rows?: ReceiptRow[];
}

/** The one dark card of a screen, for its main figure. */
export function HeroCard({label, figure, tiles, rows}: HeroCardProps) {
  const {Gradient} = useDevices().views;
  const {isStacked} = useTextLayout();
  return (
    <Gradient colors={GRADIENT_COLORS} style={CARD_STYLE}>
      <View className="px-1">
        <Text
          variant="caption"
          weight="semibold"
          tone="faint"
          className="uppercase">
          {label}
        </Text>
        <Text
          testID="hero-figure"
          variant={figure.length > MAX_HERO_LENGTH ? 'title' : 'hero'}
          tone="white">
          {figure}
        </Text>
      </View>
      {tiles && (
        <View className={joinClasses('gap-2', !isStacked && 'flex-row')}>
          {tiles.map(tile => (
            <View
              key={tile.label}
              className={joinClasses(
                'justify-between rounded-xl bg-white/10 px-2.5 py-2',
                isStacked
                  ? 'flex-row flex-wrap items-center gap-x-2'
                  : 'flex-1',
              )}>
              <Text variant="caption" tone="faint" className="max-w-full">
                {tile.label}
              </Text>
              <Text variant="strong" tone="white">
                {tile.value}
              </Text>
            </View>
          ))}
        </View>
      )}
      {rows && rows.length > 0 && (
        <View className="px-1">
          <DetailRows rows={rows} background="dark" />
        </View>
      )}
    </Gradient>
  );
}
