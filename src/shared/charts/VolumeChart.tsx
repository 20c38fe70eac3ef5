import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
// The package's index adds every chart type to the bundle, as Metro does not tree-shake.
import {LineChart} from 'react-native-gifted-charts/dist/LineChart';

import {Card, Text} from '@components/ui';
import {formatRupees} from '@contract';
import {colors, fontFamilies} from '@theme/tokens';

import {getAxisMaximum} from './chart-scale';

const PLOT_HEIGHT = 120;
/** Keeps the outer markers and the zero label from being clipped. */
const PLOT_INSET = 6;
/** More markers than this would crowd the line. */
const MAX_MARKER_COUNT = 16;

const AXIS_CHARACTER_WIDTH = 8;
const AXIS_TEXT_STYLE = {
  color: colors.muted,
  fontFamily: fontFamilies.latin.regular,
  fontSize: 11,
};

function formatAxisLabel(rupees: string | number): string {
  return formatRupees(Math.round(Number(rupees) * 100));
}

function AreaPlot({rupees, width}: {rupees: number[]; width: number}) {
  const {fontScale} = useWindowDimensions();
  const maxValue = getAxisMaximum(Math.max(...rupees));
  const axisWidth =
    formatAxisLabel(maxValue).length * AXIS_CHARACTER_WIDTH * fontScale;
  const plotWidth = width - axisWidth;
  return (
    <LineChart
      areaChart
      disableScroll
      data={rupees.map(value => ({value}))}
      width={plotWidth}
      height={PLOT_HEIGHT}
      initialSpacing={PLOT_INSET}
      endSpacing={0}
      spacing={(plotWidth - 2 * PLOT_INSET) / (rupees.length - 1)}
      maxValue={maxValue}
      noOfSections={2}
      formatYLabel={formatAxisLabel}
      yAxisLabelWidth={axisWidth}
      yAxisTextStyle={AXIS_TEXT_STYLE}
      yAxisThickness={0}
      xAxisLabelsHeight={PLOT_INSET}
      xAxisColor={colors.faint}
      rulesColor={colors.border}
      color={colors.primary.DEFAULT}
      hideDataPoints={rupees.length > MAX_MARKER_COUNT}
      dataPointsColor={colors.primary.DEFAULT}
      startFillColor={colors.primary.light}
      endFillColor={colors.primary.light}
      startOpacity={0.35}
      endOpacity={0.05}
    />
  );
}

interface VolumePoint {
  /** The name of its day or month. */
  label: string;
  amountPaise: number;
}

interface VolumeChartProps {
  title?: string;
  points: VolumePoint[];
}

/** Volume by period, fitted to its container. It renders nothing for fewer than two points. */
export function VolumeChart({title, points}: VolumeChartProps) {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const [first, ...laterLabels] = points.map(point => point.label);
  const last = laterLabels.at(-1);
  if (!first || !last) return null;

  const peakPoint = points.reduce((peak, point) =>
    point.amountPaise > peak.amountPaise ? point : peak,
  );
  const highest = t('reports.highest', {
    amount: formatRupees(peakPoint.amountPaise),
    period: peakPoint.label,
  });
  return (
    <Card
      accessible
      role="img"
      aria-label={t('reports.chartSummary', {first, last, highest})}>
      <View>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="label">{highest}</Text>
      </View>
      <View
        className="overflow-hidden"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <AreaPlot
            rupees={points.map(point => Math.max(0, point.amountPaise) / 100)}
            width={width}
          />
        )}
        <View className="flex-row justify-between">
          <Text variant="caption">{first}</Text>
          <Text variant="caption">{last}</Text>
        </View>
      </View>
    </Card>
  );
}
