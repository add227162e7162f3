import { useLingui } from '@lingui/react/macro';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import type { Schemas } from '@/api';
import { formatCompactPrice, formatDate, formatPrice } from '@/lib';
import { fontFamilies, useTheme } from '@/theme';

type PriceEntry = Schemas['PriceHistoryEntry'];

const HEIGHT = 150;
const PLOT_TOP = 28;
const PLOT_BOTTOM = 104;
const AXIS_Y = 126;
const SIDE_MARGIN = 28;
const MAX_POINT_COUNT = 5;
const STEEP_RISE = 28;
const LABEL_SHIFT = 9;
/** The least price range that fills the plot, so that a small cut does not look like a crash. */
const MIN_RANGE_SHARE = 0.15;

/** Spaces the entries evenly: years between sales would squeeze recent cuts into one point. */
function layOutPoints(entries: PriceEntry[], width: number) {
  const prices = entries.map((entry) => entry.price);
  const maxPrice = Math.max(...prices);
  const range = Math.max(maxPrice - Math.min(...prices), maxPrice * MIN_RANGE_SHARE);
  return entries.map((entry, index) => ({
    entry,
    x: SIDE_MARGIN + (index * (width - 2 * SIDE_MARGIN)) / (entries.length - 1),
    y: PLOT_TOP + ((maxPrice - entry.price) / range) * (PLOT_BOTTOM - PLOT_TOP),
  }));
}

/** Moves a price label away from a line that rises steeply on one side of its point. */
function getLabelShift(points: { y: number }[], index: number): number {
  const isSteep = (neighbor: { y: number } | undefined) =>
    neighbor !== undefined && points[index]!.y - neighbor.y > STEEP_RISE;
  return LABEL_SHIFT * (Number(isSteep(points[index - 1])) - Number(isSteep(points[index + 1])));
}

function formatAxisDate({ occurredOn }: PriceEntry): string {
  const date = parseISO(occurredOn);
  return format(date, differenceInMonths(new Date(), date) < 11 ? 'MMM d' : 'MMM yyyy');
}

/** Draws the latest entries of a history that has at least two. */
export function PriceChart({ history }: { history: PriceEntry[] }) {
  const { t } = useLingui();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const entries = history.slice(-MAX_POINT_COUNT);
  const points = layOutPoints(entries, width);
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join(' L')}`;
  const spokenEntries = entries
    .map(({ price, occurredOn }) => `${formatPrice(price)}, ${formatDate(occurredOn)}`)
    .join('; ');

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={t`Price chart: ${spokenEntries}`}
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id="priceArea" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={0.22} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${line} V${AXIS_Y} H${SIDE_MARGIN} Z`} fill="url(#priceArea)" />
          <Line x1={0} x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.border} />
          <Path d={line} fill="none" stroke={colors.accent} strokeWidth={2.5} />
          {points.map(({ entry, x, y }, index) => (
            <Fragment key={index}>
              <Circle
                cx={x}
                cy={y}
                r={4.5}
                fill={index === points.length - 1 ? colors.accent : colors.surface}
                stroke={colors.accent}
                strokeWidth={2.5}
              />
              <Text
                x={x + getLabelShift(points, index)}
                y={y - 13}
                textAnchor="middle"
                fill={colors.primary}
                fontFamily={fontFamilies.semibold}
                fontSize={12}
              >
                {formatCompactPrice(entry.price)}
              </Text>
              <Text
                x={x}
                y={HEIGHT - 6}
                textAnchor="middle"
                fill={colors.muted}
                fontFamily={fontFamilies.regular}
                fontSize={11}
              >
                {formatAxisDate(entry)}
              </Text>
            </Fragment>
          ))}
        </Svg>
      )}
    </View>
  );
}
