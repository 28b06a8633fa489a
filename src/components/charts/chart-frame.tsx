import { formatCompactNaira, formatNaira } from '@rumbu/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Text, type TextProps } from '@/components/ui';
import { SPACE, TEXT_STYLES } from '@/constants/tokens';
import { usePalette } from '@/contexts/appearance';
import { calculateAxisTicks, listLabelledIndexes } from './axis';
import type { ChartProps } from './chart-data';
import { ChartReadout } from './chart-readout';
import { ChartTable } from './chart-table';

const SIZES = {
  regular: { height: 200, maxIntervalCount: 5 },
  compact: { height: 112, maxIntervalCount: 3 },
};
const MAX_AXIS_FONT_SCALE = 1.3;
const AXIS_CHARACTER_WIDTH = TEXT_STYLES.small.fontSize * 0.7;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Converts data to SVG coordinates. Each point has a vertical slot of equal width. */
export interface PlotGeometry {
  slotWidth: number;
  selectedIndex: number;
  axisMaximum: number;
  getX: (pointIndex: number) => number;
  getY: (value: number) => number;
}

interface ChartFrameProps extends ChartProps {
  maxValue: number;
  renderPlot: (geometry: PlotGeometry) => ReactNode;
}

function AxisLabel(props: TextProps): ReactNode {
  return (
    <Text variant="small" tone="muted" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE} {...props} />
  );
}

/** What all charts share: axes, grid, selection by tap, drag or screen reader, and exact figures. */
export function ChartFrame({ maxValue, renderPlot, ...chart }: ChartFrameProps): ReactNode {
  const { label, points, size = 'regular', areAmountsHidden } = chart;
  const { hairline } = usePalette();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_AXIS_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [selectedTitle, setSelectedTitle] = useState<string>();

  const lastIndex = points.length - 1;
  const tappedIndex = points.findIndex((point) => point.title === selectedTitle);
  const selectedIndex = tappedIndex >= 0 ? tappedIndex : (chart.initialIndex ?? lastIndex);
  const selectedPoint = points[selectedIndex];
  if (!selectedPoint) return null;

  const { height, maxIntervalCount } = SIZES[size];
  const ticks = calculateAxisTicks(maxValue, maxIntervalCount);
  const axisMaximum = Math.max(...ticks);
  const labelHeight = TEXT_STYLES.small.lineHeight * fontScale;
  const labelLength = Math.max(...points.map((point) => point.axisLabel.length));
  const labelWidth = labelLength * AXIS_CHARACTER_WIDTH * fontScale + SPACE[3];
  const slotWidth = width / points.length;
  const getX = (pointIndex: number): number => (pointIndex + 0.5) * slotWidth;
  // Half a label of padding at each end centres the value labels on their grid lines.
  const getY = (value: number): number =>
    labelHeight / 2 + (height - labelHeight) * (1 - value / axisMaximum);

  function selectIndex(pointIndex: number): void {
    setSelectedTitle(points[Math.max(0, Math.min(pointIndex, lastIndex))]?.title);
  }

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    selectIndex(Math.floor(nativeEvent.locationX / slotWidth));
  }

  return (
    <View style={styles.chart}>
      {!areAmountsHidden && <ChartReadout {...chart} point={selectedPoint} />}
      <View style={styles.body}>
        {!areAmountsHidden && (
          <View aria-hidden style={[styles.valueAxis, { height }]}>
            {ticks.map((tick) => (
              <AxisLabel key={tick}>{formatCompactNaira(String(tick))}</AxisLabel>
            ))}
          </View>
        )}
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <View
            accessible
            role="slider"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={lastIndex}
            aria-valuenow={selectedIndex}
            aria-valuetext={`${selectedPoint.title}: ${areAmountsHidden ? 'hidden' : formatNaira(selectedPoint.total)}`}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            onStartShouldSetResponder={() => true}
            onResponderMove={selectTouchedPoint}
            onResponderRelease={selectTouchedPoint}
          >
            <View aria-hidden style={[styles.drawing, { height }]}>
              {width > 0 && (
                <Svg width={width} height={height}>
                  {ticks.map((tick) => (
                    <Line key={tick} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={hairline} />
                  ))}
                  {renderPlot({ slotWidth, selectedIndex, axisMaximum, getX, getY })}
                </Svg>
              )}
            </View>
          </View>
          <View aria-hidden style={{ height: labelHeight }}>
            {width > 0 &&
              listLabelledIndexes(points.length, slotWidth, labelWidth).map((index) => (
                <AxisLabel
                  key={index}
                  align="center"
                  tone={index === selectedIndex ? 'primary' : 'muted'}
                  style={[
                    styles.pointLabel,
                    { width: labelWidth, left: getX(index) - labelWidth / 2 },
                  ]}
                >
                  {points[index]?.axisLabel}
                </AxisLabel>
              ))}
          </View>
        </View>
      </View>
      {size === 'regular' && !areAmountsHidden && <ChartTable {...chart} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE[3] },
  // The right padding leaves room for the half of the last label that lies past the plot.
  body: { flexDirection: 'row', gap: SPACE[2], paddingRight: SPACE[2] },
  valueAxis: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  plot: { flex: 1 },
  // Touches must land on the slider, or `locationX` would be relative to a bar.
  drawing: { pointerEvents: 'none' },
  pointLabel: { position: 'absolute' },
});
