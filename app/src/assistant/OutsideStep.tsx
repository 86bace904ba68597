import { outsideReasons, productLineShape } from '@notebook/domain/records/productLine';
import { type } from 'arktype';
import { type ReactNode, useState } from 'react';

import { PestField } from '../components/crops/PestField';
import { fieldErrorsOf } from '../forms/fieldErrors';
import { bindFields } from '../forms/values';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { ChoiceField } from '../ui/fields/ChoiceField';
import { CountField } from '../ui/fields/CountField';
import { optionsOf } from '../ui/fields/options';
import { CodeField, TextField } from '../ui/fields/TextField';
import { Notice } from '../ui/Notice';
import { outsideLine } from './lineChoices';
import { type LineDraft, withLine } from './mixDraft';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';

const fieldsShape = productLineShape.pick(
  'productName',
  'regNo',
  'substances',
  'pest',
  'grazingDays',
  'authorisationCode',
);

/** Stands in for the product and pest steps, where the catalogue has neither. */
export function OutsideStep({ assistant }: { assistant: Assistant }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { values, draft, goTo } = assistant;
  const [refusals, setRefusals] = useState(0);
  const line = values.lines[values.lineIndex] ?? outsideLine('');
  const reason = line.origin.kind === 'outside' && !line.lacksReason ? line.origin.reason : null;

  const update = (changes: Partial<LineDraft>) =>
    draft.update(withLine(values, { ...line, ...changes }));
  const parsed = fieldsShape(line);
  const errors = refusals > 0 && parsed instanceof type.errors ? fieldErrorsOf(parsed, words) : {};
  const { field } = bindFields(line, update, errors);

  function next(): void {
    if (reason === null || parsed instanceof type.errors) setRefusals(refusals + 1);
    else goTo('dose');
  }

  return (
    <StepScreen
      assistant={assistant}
      refusals={refusals}
      footer={<Button kind="main" label={t('common.next')} onPress={next} />}
    >
      <Notice
        tone="warning"
        icon="book-off-outline"
        title={t('treatments.outside.title')}
        text={t('treatments.outside.intro')}
      />
      <ChoiceField
        label={t('treatments.outside.reason')}
        options={optionsOf(outsideReasons, (value) => t(`terms.outsideReasons.${value}`))}
        value={reason}
        error={refusals > 0 && reason === null ? t('problems.required') : undefined}
        onChange={(chosen) =>
          update({ origin: { kind: 'outside', reason: chosen }, lacksReason: false })
        }
      />
      <TextField label={t('treatments.outside.name')} {...field('productName')} />
      <CodeField label={t('treatments.outside.regNo')} {...field('regNo')} />
      <TextField
        label={t('treatments.outside.substances')}
        value={line.substances.join(' + ')}
        error={errors.substances}
        onChange={(text) => update({ substances: text === '' ? [] : [text] })}
      />
      <PestField value={line.pest} error={errors.pest} onPick={update} />
      <CountField label={t('treatments.outside.livestockDays')} {...field('grazingDays')} />
      {reason === 'emergency-authorisation' && (
        <CountField
          label={t('treatments.authorisationCode')}
          hint={t('crew.laterHint')}
          {...field('authorisationCode')}
          value={line.authorisationCode ?? null}
        />
      )}
    </StepScreen>
  );
}
