import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/contexts/appearance';
import type { ChartProps } from './chart-data';
import { ChartFrame, type PlotGeometry } from './chart-frame';

const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_WIDTH = 36;
const MAX_CORNER_RADIUS = 6;

interface Segment {
  start: number;
  end: number;
  isTopmost: boolean;
}

function stackSegments(parts: readonly string[]): Segment[] {
  const values = parts.map(Number);
  const topmostIndex = values.findLastIndex((value) => value > 0);
  return values.map((value, index) => {
    const start = values.slice(0, index).reduce((sum, lowerValue) => sum + lowerValue, 0);
    return { start, end: start + value, isTopmost: index === topmostIndex };
  });
}

function buildSegmentPath(geometry: PlotGeometry, pointIndex: number, segment: Segment): string {
  const width = Math.min(geometry.slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const left = geometry.getX(pointIndex) - width / 2;
  const right = left + width;
  const top = geometry.getY(segment.end);
  const bottom = geometry.getY(segment.start);
  const radius = segment.isTopmost ? Math.min(MAX_CORNER_RADIUS, width / 3, bottom - top) : 0;
  return [
    `M${left} ${bottom}V${top + radius}`,
    `Q${left} ${top} ${left + radius} ${top}H${right - radius}`,
    `Q${right} ${top} ${right} ${top + radius}V${bottom}Z`,
  ].join('');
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
            {stackSegments((series && point.parts) ?? [point.total]).map((segment, seriesIndex) => (
              <Path
                key={seriesIndex}
                d={buildSegmentPath(geometry, pointIndex, segment)}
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
