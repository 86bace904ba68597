import { withTargets } from '@notebook/domain/records/lineTargets';
import {
  hasPapers,
  lacksPapers,
  outsideReasons,
  withPapers,
} from '@notebook/domain/records/productLine';
import type { ReactNode } from 'react';

import { PestField } from '../components/crops/PestField';
import { bindFields } from '../forms/values';
import { useWords } from '../i18n/useWords';
import { Button, IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ChoiceField } from '../ui/fields/ChoiceField';
import { CountField } from '../ui/fields/CountField';
import { optionsOf } from '../ui/fields/options';
import { SwitchField } from '../ui/fields/SwitchField';
import { CodeField, TextField } from '../ui/fields/TextField';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { ChosenAgainNotice } from './ChosenAgainNotice';
import { moveFromOutside } from './knownProduct';
import { KnownProductNotice } from './KnownProductNotice';
import { type LineDraft, withReason } from './lineDraft';
import { outsideErrorsOf } from './lineErrors';
import { isWorkDone } from './mixFacts';
import { OpeningFields } from './OpeningFields';
import { StepScreen } from './StepScreen';
import type { Assistant } from './useAssistant';
import { useRefusals } from './useRefusals';
import { SubstanceField } from './WantedLineFields';

type Props = { assistant: Assistant; line: LineDraft };

/** Stands in for the product and pest steps, where the catalogue has neither. */
export function OutsideStep({ assistant, line }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { move, purpose } = assistant;
  const reason = line.origin.kind === 'outside' && !line.lacksReason ? line.origin.reason : null;

  const update = (changes: Partial<LineDraft>) =>
    move({ type: 'change-line', draft: { ...line, ...changes } });
  const allErrors = outsideErrorsOf(line, words);
  const { refusals, next } = useRefusals(assistant.step, allErrors, () =>
    move(moveFromOutside(line, assistant)),
  );
  const errors = refusals > 0 ? allErrors : {};
  const { field } = bindFields(line, update, errors);

  function removePest(removed: string): void {
    const others = line.otherTargets?.filter(({ pest }) => pest !== removed) ?? [];
    move({ type: 'change-line', draft: withTargets(line, [line, ...others]) });
  }

  return (
    <StepScreen
      assistant={assistant}
      refusals={refusals}
      footer={<Button kind="main" label={t('common.next')} onPress={next} />}
    >
      <ChosenAgainNotice step={assistant.step} />
      <Notice
        tone="warning"
        icon="book-off-outline"
        title={t('treatments.outside.title')}
        text={t('treatments.outside.intro')}
      />
      <OpeningFields assistant={assistant} />
      <ChoiceField
        label={t('treatments.outside.reason')}
        options={optionsOf(outsideReasons, (value) => t(`terms.outsideReasons.${value}`))}
        value={reason}
        error={errors.reason}
        onChange={(chosen) => move({ type: 'change-line', draft: withReason(line, chosen) })}
      />
      <TextField label={t('treatments.outside.name')} {...field('productName')} />
      <CodeField label={t('treatments.outside.regNo')} {...field('regNo')} />
      <KnownProductNotice assistant={assistant} line={line} />
      <SubstanceField line={line} error={errors.substances} update={update} />
      <PestField value={line.pest} error={errors.pest} onPick={update} />
      {line.otherTargets && (
        <RowGroup>
          {line.otherTargets.map(({ pest }) => (
            <Row
              key={pest}
              title={pest}
              end={
                <IconButton
                  icon="close"
                  label={t('lines.removePest', { pest })}
                  onPress={() => removePest(pest)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <CountField label={t('treatments.outside.livestockDays')} {...field('grazingDays')} />
      {reason === 'emergency-authorisation' && (
        <CountField
          label={t('treatments.authorisationCode')}
          hint={t('crew.laterHint')}
          {...field('authorisationCode')}
          value={line.authorisationCode ?? null}
        />
      )}
      {reason !== null && hasPapers(reason) && isWorkDone(purpose) && (
        <SwitchField
          fieldName="keepsPapers"
          label={t('treatments.outside.keepsPapers')}
          hint={t('treatments.outside.papersHint')}
          value={!lacksPapers(line)}
          onChange={(keeps) => update(withPapers(line, keeps))}
        />
      )}
      <Button
        kind="plain"
        danger
        label={t('assistant.removeProduct')}
        onPress={() => move({ type: 'remove-line' })}
      />
    </StepScreen>
  );
}
