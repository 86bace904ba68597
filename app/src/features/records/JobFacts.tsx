import type { FarmNames } from '@notebook/domain/notebook/farmNotebook';
import { kindOfJob } from '@notebook/domain/records/job';
import type { FieldRecord } from '@notebook/domain/records/record';
import type { ReactNode } from 'react';

import { jobKinds } from '../../components/records/jobKinds';
import { TreatmentDetails } from '../../components/treatments/TreatmentDetails';
import { nameParts, splitFacts } from '../../describe/factsOfJob';
import { factsOfRecord } from '../../describe/factsOfRecord';
import { useWords } from '../../i18n/useWords';
import { type Fact, Facts } from '../../ui/Facts';
import { Section } from '../../ui/Section';

type Props = { parts: FieldRecord[]; names: FarmNames };

/** What a record says, or each part of a job and then what they share. */
export function JobFacts({ parts, names }: Props): ReactNode {
  const words = useWords();
  const kind = kindOfJob(parts);
  const facts = parts.map((part) => factsOfRecord(part, words, names));
  if (kind === null) return <PartFacts part={parts[0]} facts={facts[0]} />;

  const { Detail } = jobKinds[kind];
  const { shared, own } = splitFacts(facts);

  return (
    <>
      {Detail ? (
        <Detail parts={parts} ownFacts={own} />
      ) : (
        nameParts(parts, words).map((name, index) => (
          <Section key={name} title={name}>
            <PartFacts part={parts[index]} facts={own[index]} />
          </Section>
        ))
      )}
      <Facts facts={shared} />
    </>
  );
}

function PartFacts({ part, facts = [] }: { part?: FieldRecord; facts?: Fact[] }): ReactNode {
  return (
    <>
      {part?.type === 'treatment' && <TreatmentDetails treatment={part} />}
      <Facts facts={facts} />
    </>
  );
}
