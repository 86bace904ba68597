import { groupBy } from '@notebook/domain/values/groupBy';
import { matchesSearch } from '@notebook/domain/values/text';
import { type ReactNode, useState } from 'react';

import { describeFinding } from '../../describe/findingWords';
import { namePlots } from '../../describe/plotWords';
import { joinParts } from '../../describe/recordWords';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { toggled } from '../../ui/fields/options';
import { SearchField } from '../../ui/fields/SearchField';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Tag } from '../../ui/Tag';
import { type ClientPlan, isChosen } from './clientPlans';

/** `value` holds the farms that are unticked. */
type Props = BoundField<string[]> & { plans: ClientPlan[] };

/** More would be drawn again at each keystroke in the form, so they go in a sheet. */
const mostInPlace = 8;

export function ClientChecklist(props: Props): ReactNode {
  const { t } = useWords();
  const { plans, ...field } = props;

  return (
    <Section title={t('recommendations.clients')}>
      <RowGroup>
        {plans.length > mostInPlace ? (
          <ManyClients {...props} />
        ) : (
          plans.map((plan) => <ClientRow key={plan.farmId} plan={plan} {...field} />)
        )}
      </RowGroup>
    </Section>
  );
}

function ManyClients({ plans, ...field }: Props): ReactNode {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  const chosen = plans.filter((plan) => isChosen(plan, field.value));
  const cut = plans.filter(({ leftOut }) => leftOut.length > 0).length;
  const warned = chosen.filter(({ warnings }) => warnings.length > 0).length;

  return (
    <>
      <Row
        title={t('recommendations.chosenClients', { chosen: chosen.length, total: plans.length })}
        subtitle={t('recommendations.seeClients')}
        onPress={() => setOpen(true)}
      >
        {cut > 0 && (
          <Tag tone="error" icon="cancel" label={t('recommendations.cutClients', { total: cut })} />
        )}
        {warned > 0 && (
          <Tag
            tone="warning"
            icon="alert-outline"
            label={t('recommendations.warnedClients', { total: warned })}
          />
        )}
      </Row>
      {isOpen && (
        <Sheet tall title={t('recommendations.clients')} onClose={() => setOpen(false)}>
          <ClientList plans={plans} {...field} />
          <Column padded>
            <Button kind="main" label={t('common.done')} onPress={() => setOpen(false)} />
          </Column>
        </Sheet>
      )}
    </>
  );
}

/** Those with something to see come first. */
function ClientList({ plans, ...field }: Props): ReactNode {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  const rankOf = ({ leftOut, warnings }: ClientPlan) =>
    leftOut.length > 0 ? 0 : warnings.length > 0 ? 1 : 2;

  return (
    <List
      data={plans
        .filter(({ name }) => matchesSearch(name, search))
        .sort((one, other) => rankOf(one) - rankOf(other))}
      keyExtractor={({ farmId }) => farmId}
      extraData={field.value}
      ListHeaderComponent={
        <Column padded>
          <SearchField label={t('common.search')} value={search} onChange={setSearch} />
        </Column>
      }
      renderItem={({ item }) => <ClientRow plan={item} {...field} />}
    />
  );
}

function ClientRow({
  plan,
  value,
  onChange,
}: BoundField<string[]> & { plan: ClientPlan }): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const { farmId, name, plots, mix, leftOut, warnings } = plan;

  return (
    <Row
      title={name}
      subtitle={
        mix ? joinParts(namePlots(plots, words), format.rounded(mix.areaHa, 'ha')) : undefined
      }
      checked={isChosen(plan, value)}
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
  );
}
