import { calculatePriceMove, type UnitPrice } from '@rumbu/contract/staff/prices';
import type { ReactNode } from 'react';
import { StatusLabel } from '../kit';

export function PriceMove({ price, previousPrice }: UnitPrice): ReactNode {
  if (previousPrice === null) return <StatusLabel label="Opening price" />;
  const move = calculatePriceMove(previousPrice, price);
  const percent = `${move.abs().toFixed(2)}%`;
  if (move.isZero()) return <StatusLabel label={percent} />;
  return move.isNegative() ? (
    <StatusLabel label={`−${percent}`} tone="danger" />
  ) : (
    <StatusLabel label={`+${percent}`} tone="success" />
  );
}
