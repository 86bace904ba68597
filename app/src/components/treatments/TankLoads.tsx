import { type Tank, type TankLoad, tankLoadsOf } from '@notebook/domain/treatments/tankLoads';
import type { Decimal } from '@notebook/domain/values/decimal';
import type { ReactNode } from 'react';

import { describeProductAmount } from '../../describe/treatmentWords';
import { useWords } from '../../i18n/useWords';
import { Facts } from '../../ui/Facts';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

type Props = { mix: Tank; capacityL: Decimal | null };

/** What to pour into each tank. Nothing shows unless the machine has a capacity. */
export function TankLoads({ mix, capacityL }: Props): ReactNode {
  const { t } = useWords();
  const loads = tankLoadsOf(mix, capacityL);
  if (loads.length === 0) return null;

  const partLoadName = t(loads.length === 1 ? 'treatments.onlyLoad' : 'treatments.lastLoad');
  return (
    <Section title={t('treatments.tankLoads')}>
      {loads.map((load) => (
        <Load
          key={load.volumeL}
          name={load.isFull ? t('treatments.fullLoads', { count: load.count }) : partLoadName}
          load={load}
        />
      ))}
    </Section>
  );
}

function Load({ name, load }: { name: string; load: TankLoad }): ReactNode {
  const words = useWords();
  const spray = {
    label: words.t('treatments.spray'),
    value: words.format.rounded(load.volumeL, 'l'),
  };
  const products = load.products.map(({ line, amount }) => ({
    label: line.productName,
    value: describeProductAmount(amount, line.totalMeasure, words),
  }));

  return (
    <>
      <Text kind="label" tone="neutral">
        {name}
      </Text>
      <Facts facts={[spray, ...products]} />
    </>
  );
}
