import { targetsOf, withTargets } from '@notebook/domain/records/lineTargets';
import { countedUnits } from '@notebook/domain/records/productLine';
import { type ReactNode, use } from 'react';

import { PestCodeField } from '../components/crops/PestCodeField';
import { useWords } from '../i18n/useWords';
import { ChoiceField } from '../ui/fields/ChoiceField';
import { optionsOf } from '../ui/fields/options';
import { TextField } from '../ui/fields/TextField';
import { WantedContext } from '../ui/fields/WantedMark';
import type { LineDraft } from './lineDraft';

type Props = { line: LineDraft; update(changes: Partial<LineDraft>): void };

/** What the catalogue leaves unsaid of a product. Only the notebook check asks for these. */
export function WantedLineFields({ line, update }: Props): ReactNode {
  const { t } = useWords();
  const names = use(WantedContext).map(({ name }) => name);
  const isListed = line.origin.kind === 'catalogue';

  return (
    <>
      {isListed && names.includes('substance') && <SubstanceField line={line} update={update} />}
      {names.includes('countedUnit') && (
        <ChoiceField
          fieldName="countedUnit"
          label={t('assistant.countedUnit')}
          options={optionsOf(countedUnits, (unit) => t(`assistant.countedUnits.${unit}`))}
          value={line.countedUnit ?? null}
          onChange={(countedUnit) => update({ countedUnit })}
        />
      )}
    </>
  );
}

export function WantedPestCodes({ line, update }: Props): ReactNode {
  const isWanted = use(WantedContext).some(({ name }) => name === 'pest');
  if (!isWanted || line.origin.kind !== 'catalogue') return null;

  const targets = targetsOf(line);
  return targets.map((target) => (
    <PestCodeField
      key={target.pest}
      fieldName="pest"
      pest={target.pest}
      place="field"
      value={target.pestCode}
      onChange={(pestCode) =>
        update(
          withTargets(
            line,
            targets.map((other) => (other === target ? { ...target, pestCode } : other)),
          ),
        )
      }
    />
  ));
}

export function SubstanceField({ line, update, error }: Props & { error?: string }): ReactNode {
  const { t } = useWords();
  return (
    <TextField
      fieldName="substance"
      label={t('treatments.outside.substances')}
      value={line.substances.join(' + ')}
      error={error}
      onChange={(text) => update({ substances: text === '' ? [] : [text] })}
    />
  );
}
