import { Decimal, formatDate, toAmount } from '@rumbu/contract';
import type { Valuation } from '@rumbu/contract/api/reports';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useMemo, type ReactNode } from 'react';
import { Circle, Line, Path } from 'react-native-svg';
import { usePalette } from '@/contexts/appearance';
import { GROWTH_SERIES, type ChartPoint, type ChartProps } from './chart-data';
import { ChartFrame, type PlotGeometry } from './chart-frame';

const LINE_PROPS = { fill: 'none', strokeWidth: 2.5, strokeLinejoin: 'round' } as const;

interface ValueChartProps extends Pick<ChartProps, 'label' | 'areAmountsHidden'> {
  valuations: readonly Valuation[];
}

function toChartPoint({ date, value, netPaidIn }: Valuation): ChartPoint {
  return {
    title: formatDate(date),
    axisLabel: format(parseISO(date), 'MMM ’yy'),
    total: value,
    parts: [netPaidIn, toAmount(Decimal.sub(value, netPaidIn))],
  };
}

/** An account's value over time, as a line over the area of the money paid in. */
export function ValueChart({ valuations, ...props }: ValueChartProps): ReactNode {
  const { tones, card, fieldBorder } = usePalette();
  const points = useMemo(() => valuations.map(toChartPoint), [valuations]);
  const values = valuations.map(({ value }) => Number(value));
  const paidInValues = valuations.map(({ netPaidIn }) => Math.max(0, Number(netPaidIn)));

  function renderLines({ selectedIndex, axisMaximum, getX, getY }: PlotGeometry): ReactNode {
    const buildLinePath = (lineValues: number[]): string =>
      `M${lineValues.map((value, index) => `${getX(index)} ${getY(value)}`).join('L')}`;
    const paidInPath = buildLinePath(paidInValues);
    const selectedX = getX(selectedIndex);
    return (
      <>
        <Path d={`${paidInPath}V${getY(0)}H${getX(0)}Z`} fill={tones.primary.tint} />
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={getY(axisMaximum)}
          y2={getY(0)}
          stroke={fieldBorder}
        />
        <Path {...LINE_PROPS} d={paidInPath} stroke={tones.primary.color} />
        <Path {...LINE_PROPS} d={buildLinePath(values)} stroke={tones.success.color} />
        <Circle
          cx={selectedX}
          cy={getY(values[selectedIndex] ?? 0)}
          r={5}
          fill={tones.success.color}
          stroke={card}
          strokeWidth={2}
        />
      </>
    );
  }

  return (
    <ChartFrame
      {...props}
      points={points}
      series={GROWTH_SERIES}
      maxValue={Math.max(...values, ...paidInValues)}
      renderPlot={renderLines}
    />
  );
}
