import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { COLORS, RADII, SPACING, TONES, TYPOGRAPHY } from '../../theme';
import { formatMoney, formatMonth } from '../../utils/formatters';
import { formatPrice } from '../../utils/prices';
import { buildLinePath, getAxisTicks } from '../../utils/trendChart';
import Text from '../Text';
import Touchable from '../Touchable';

const PLOT_HEIGHT = 140;
// Half an axis label, so that the top and bottom labels stay inside the plot's height.
const PLOT_INSET = TYPOGRAPHY.small.lineHeight / 2;
const MONTH_LABEL_INTERVAL = 2;
const MONTH_LABEL_WIDTH = 40;

function AxisText(props) {
  return <Text variant="small" allowFontScaling={false} {...props} />;
}

function describeMonth({ month, averageCents }) {
  const value = averageCents === null ? 'not enough data' : formatPrice(averageCents);
  return `${formatMonth(month)}, ${value}`;
}

/** A line of monthly averages, broken at each gap. `trend` needs at least one average. */
export default function TrendChart({ trend, selectedIndex, onSelect }) {
  const [plotWidth, setPlotWidth] = useState(0);
  const averages = trend.map(({ averageCents }) => averageCents);
  const ticks = getAxisTicks(averages.filter((cents) => cents !== null));
  const alwaysShowCents = ticks.some((cents) => cents % 100 !== 0);

  const columnWidth = plotWidth / trend.length;
  const getY = (cents) => {
    const fraction = (ticks.at(-1) - cents) / (ticks.at(-1) - ticks[0]);
    return PLOT_INSET + fraction * (PLOT_HEIGHT - 2 * PLOT_INSET);
  };
  const points = averages.map((cents, index) => ({
    x: (index + 0.5) * columnWidth,
    y: cents === null ? null : getY(cents),
  }));
  const hasMonthLabel = (index) => (trend.length - 1 - index) % MONTH_LABEL_INTERVAL === 0;

  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.priceAxis}>
        {ticks.map((cents) => (
          <AxisText key={cents}>{formatMoney(cents, { alwaysShowCents })}</AxisText>
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
        <View role="radiogroup" aria-label="Month" style={styles.columns}>
          {trend.map((month, index) => (
            <Touchable
              key={month.month}
              role="radio"
              aria-label={describeMonth(month)}
              aria-checked={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={[styles.column, index === selectedIndex && styles.selectedColumn]}
            />
          ))}
        </View>
        <View aria-hidden style={styles.drawing}>
          <Svg width={plotWidth} height={PLOT_HEIGHT}>
            {ticks.map(getY).map((y) => (
              <Line key={y} x1={0} x2={plotWidth} y1={y} y2={y} stroke={COLORS.border} />
            ))}
            <Path
              d={buildLinePath(points)}
              fill="none"
              stroke={COLORS.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {points.map(
              ({ x, y }, index) =>
                y !== null && (
                  <Circle
                    key={trend[index].month}
                    cx={x}
                    cy={y}
                    r={index === selectedIndex ? 5.5 : 2.5}
                    fill={COLORS.primary}
                  />
                ),
            )}
          </Svg>
          {trend.map(
            ({ month }, index) =>
              hasMonthLabel(index) && (
                <AxisText key={month} style={[styles.monthLabel, { left: points[index].x }]}>
                  {formatMonth(month).slice(0, 3)}
                </AxisText>
              ),
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  priceAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, height: PLOT_HEIGHT + TYPOGRAPHY.small.lineHeight + SPACING.xs },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, borderRadius: RADII.badge },
  selectedColumn: { backgroundColor: TONES.green.fill },
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  monthLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT,
    width: MONTH_LABEL_WIDTH,
    marginLeft: -MONTH_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
