import Big from 'big.js';

import { firstTankOf, type MachineBody } from '../farms/machine';
import type { ProductLine } from '../records/productLine';
import type { Mix, TreatmentBody } from '../records/treatment';
import { type Decimal, toDecimal } from '../values/decimal';
import { goesInTank } from './amounts';

/** A product or a foliar feed. */
export type TankItem = Pick<
  ProductLine,
  'productName' | 'doseUnit' | 'totalProduct' | 'totalMeasure'
>;
export type Tank = Pick<Mix, 'tankVolumeL'> & { lines: TankItem[] };

export type TankLoad = {
  /** How many loads are mixed just like this one. */
  count: number;
  isFull: boolean;
  volumeL: Decimal;
  products: { line: TankItem; amount: Decimal }[];
};

/** The full loads, then what is left over. None without a spray volume or a tank. */
export function tankLoadsOf({ tankVolumeL, lines }: Tank, capacityL: Decimal | null): TankLoad[] {
  const mixed = lines.filter((line) => goesInTank(line.doseUnit));
  if (tankVolumeL === null || capacityL === null || mixed.length === 0) return [];

  const leftOver = new Big(tankVolumeL).mod(capacityL);
  const fullLoads = new Big(tankVolumeL).minus(leftOver).div(capacityL).toNumber();
  const loads = [
    { count: fullLoads, isFull: true, volumeL: capacityL },
    { count: leftOver.gt(0) ? 1 : 0, isFull: false, volumeL: toDecimal(leftOver) },
  ];

  return loads
    .filter((load) => load.count > 0)
    .map((load) => ({
      ...load,
      products: mixed.map((line) => ({
        line,
        amount: toDecimal(new Big(line.totalProduct).times(load.volumeL).div(tankVolumeL)),
      })),
    }));
}

/** The tank that a saved treatment was mixed in, whatever its machine holds now. */
export function tankCapacityOf(
  { tankCapacityL }: TreatmentBody,
  machine: MachineBody | null,
): Decimal | null {
  return tankCapacityL === 'unrecorded' ? machine && firstTankOf(machine) : tankCapacityL;
}
