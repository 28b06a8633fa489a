import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/contexts/appearance';
import type { ChartPoint, ChartProps } from './chart-data';
import { ChartFrame, type PlotGeometry } from './chart-frame';

const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_WIDTH = 36;
const MAX_CORNER_RADIUS = 6;

/** A bar from the baseline up to `value`, with rounded top corners. */
function buildBarPath(geometry: PlotGeometry, pointIndex: number, value: number): string {
  const width = Math.min(geometry.slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const left = geometry.getX(pointIndex) - width / 2;
  const right = left + width;
  const top = geometry.getY(value);
  const bottom = geometry.getY(0);
  const radius = Math.min(MAX_CORNER_RADIUS, width / 3, bottom - top);
  return [
    `M${left} ${bottom}V${top + radius}`,
    `Q${left} ${top} ${left + radius} ${top}H${right - radius}`,
    `Q${right} ${top} ${right} ${top + radius}V${bottom}Z`,
  ].join('');
}

/** The cumulative height of each part, tallest first, so that each is drawn over the one before. */
function listLayers({
  total,
  parts = [total],
}: ChartPoint): { seriesIndex: number; top: number }[] {
  let top = 0;
  return parts.map((part, seriesIndex) => ({ seriesIndex, top: (top += Number(part)) })).reverse();
}

/** Plain bars, or stacked bars when `series` is given. No part may be negative. */
export function BarChart(props: ChartProps): ReactNode {
  const { points, series } = props;
  const { tones } = usePalette();

  function renderBars(geometry: PlotGeometry): ReactNode {
    const { slotWidth, selectedIndex, axisMaximum, getY } = geometry;
    return (
      <>
        <Rect
          x={selectedIndex * slotWidth}
          y={getY(axisMaximum)}
          width={slotWidth}
          height={getY(0) - getY(axisMaximum)}
          rx={Math.min(MAX_CORNER_RADIUS, slotWidth / 3)}
          fill={tones.primary.tint}
        />
        {points.map((point, pointIndex) => (
          <G key={point.title}>
            {listLayers(point).map(({ seriesIndex, top }) => (
              <Path
                key={seriesIndex}
                d={buildBarPath(geometry, pointIndex, top)}
                fill={tones[series?.[seriesIndex]?.tone ?? 'primary'].color}
              />
            ))}
          </G>
        ))}
      </>
    );
  }

  const maxValue = Math.max(...points.map((point) => Number(point.total)));
  return <ChartFrame {...props} maxValue={maxValue} renderPlot={renderBars} />;
}
