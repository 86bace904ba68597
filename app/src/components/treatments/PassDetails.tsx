import { type FieldRecord, recordsOfType } from '@notebook/domain/records/record';
import { tankWith, wholePassOf } from '@notebook/domain/treatments/pass';
import { tankCapacityOf } from '@notebook/domain/treatments/tankLoads';
import type { ReactNode } from 'react';

import { useRow } from '../../database/useLiveQuery';
import { nameParts } from '../../describe/factsOfJob';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { type Fact, Facts } from '../../ui/Facts';
import { Section } from '../../ui/Section';
import { FeedRow } from './FeedRow';
import { ProductRow } from './ProductRow';
import { TankLoads } from './TankLoads';
import { TreatmentSigner } from './TreatmentDetails';

type Props = { parts: FieldRecord[]; ownFacts: Fact[][] };

/** A saved pass: its one tank, and then what is each crop's own. */
export function PassDetails({ parts, ownFacts }: Props): ReactNode {
  const names = nameParts(parts, useWords());
  const treatments = recordsOfType(parts, 'treatment');
  const feeds = recordsOfType(parts, 'fertiliser');
  const whole = wholePassOf(treatments);
  const machine = useRow('machines', whole?.machineId);
  if (whole === null) return null;

  return (
    <>
      <RowGroup>
        {whole.lines.map((line, index) => (
          <ProductRow key={index} line={line} cropMixes={treatments} />
        ))}
        {feeds.map((feed) => (
          <FeedRow key={feed.id} feed={feed} tankVolumeL={whole.tankVolumeL} />
        ))}
      </RowGroup>
      <TankLoads mix={tankWith(whole, feeds)} capacityL={tankCapacityOf(whole, machine)} />
      {parts.map((part, place) => (
        <Section key={part.id} title={names[place] ?? ''}>
          {part.type === 'treatment' && <TreatmentSigner treatment={part} />}
          <Facts facts={ownFacts[place] ?? []} />
        </Section>
      ))}
    </>
  );
}
