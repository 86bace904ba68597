import { dayCountOf } from '@notebook/domain/records/dayRange';
import { type FieldRecord, recordsOfType } from '@notebook/domain/records/record';
import type { ReactNode } from 'react';

import { fertigationTotals } from '../../describe/fertigationWords';
import { waterFacts } from '../../describe/fieldFacts';
import { useWords } from '../../i18n/useWords';
import { Facts } from '../../ui/Facts';
import { Section } from '../../ui/Section';

export function FertigationDetail({ parts }: { parts: FieldRecord[] }): ReactNode {
  const words = useWords();
  const [count = 1] = recordsOfType(parts, 'fertiliser').map(dayCountOf);
  const ofWater = recordsOfType(parts, 'irrigation').flatMap((water) => waterFacts(water, words));

  return (
    <Section title={words.t('fertigation.comesTo', { count })}>
      <Facts facts={[...fertigationTotals(parts, words, { withTyped: true }), ...ofWater]} />
    </Section>
  );
}
