import { groupBy } from '@notebook/domain/values/groupBy';
import type { ReactNode } from 'react';

import { describeFinding } from '../../describe/findingWords';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { toggled } from '../../ui/fields/options';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import type { ClientPlan } from './clientPlans';

/** `value` holds the farms that are unticked. */
export function ClientChecklist({
  plans,
  value,
  onChange,
}: BoundField<string[]> & { plans: ClientPlan[] }): ReactNode {
  const words = useWords();
  const { t, format } = words;

  return (
    <Section title={t('recommendations.clients')}>
      <RowGroup>
        {plans.map(({ farmId, name, plots, mix, leftOut, warnings }) => (
          <Row
            key={farmId}
            title={name}
            subtitle={
              mix ? joinParts(namePlots(plots, words), format.rounded(mix.areaHa, 'ha')) : undefined
            }
            checked={mix !== null && !value.includes(farmId)}
            onPress={mix ? () => onChange(toggled(value, farmId)) : undefined}
          >
            {[...groupBy(leftOut, ({ block }) => describeFinding(block, words).title)].map(
              ([reason, group]) => (
                <Tag
                  key={reason}
                  tone="error"
                  icon="cancel"
                  label={t('recommendations.leftOut', {
                    reason,
                    plots: group.map(({ plot }) => plot.name).join(', '),
                  })}
                />
              ),
            )}
            {warnings.map((warning, index) => (
              <Tag
                key={index}
                tone="warning"
                icon="alert-outline"
                label={describeFinding(warning, words).title}
              />
            ))}
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
