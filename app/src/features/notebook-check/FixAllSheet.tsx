import { formKeysOf } from '@notebook/domain/checks/countFindings';
import { fertiliserMaterials } from '@notebook/domain/codes/fertiliserMaterials';
import { irrigationSystems } from '@notebook/domain/farms/plot';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { fertiliserKinds } from '@notebook/domain/records/fertiliser';
import { efficacies, justifications } from '@notebook/domain/records/treatment';
import { type ReactNode, useState } from 'react';

import { MachineField, PersonField } from '../../components/crew/CrewFields';
import { PestCodeField } from '../../components/crops/PestCodeField';
import { useLocalData } from '../../database/localData';
import { joinParts } from '../../describe/recordWords';
import { useSaveOnce } from '../../forms/useSaveOnce';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { SelectField } from '../../ui/fields/SelectField';
import { SwitchField } from '../../ui/fields/SwitchField';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { type Answer, answeredIds, type Answers, type Question, saveAnswers } from './questions';

type Props = { book: CampaignBook; questions: Question[]; onClose(): void };

export function FixAllSheet({ book, questions, onClose }: Props): ReactNode {
  const { t } = useWords();
  const local = useLocalData();
  const saveOnce = useSaveOnce();
  const [answers, setAnswers] = useState<Answers>({});
  const formKeyOf = formKeysOf(book.records);
  const countOf = (recordIds: string[]) => new Set(recordIds.map(formKeyOf)).size;
  const count = countOf(answeredIds(questions, answers));

  function apply(): boolean {
    saveAnswers(local, questions, answers);
    onClose();
    return true;
  }

  const footer = (
    <Button
      kind="main"
      label={count > 0 ? t('checks.applyTo', { count }) : t('common.save')}
      disabled={count === 0}
      onPress={() => saveOnce(apply)}
    />
  );

  return (
    <Sheet title={t('checks.fixAll')} footer={footer} onClose={onClose}>
      <Column padded>
        <Text kind="small" tone="neutral">
          {t('checks.fixAllHint')}
        </Text>
        {questions.map((question) => (
          <AnswerField
            key={question.key}
            farmId={book.farm.id}
            question={question}
            count={countOf(question.recordIds)}
            answer={answers[question.key] ?? null}
            onChange={(answer) => setAnswers({ ...answers, [question.key]: answer })}
          />
        ))}
      </Column>
    </Sheet>
  );
}

type AnswerProps = {
  farmId: string;
  question: Question;
  count: number;
  answer: Answer | null;
  onChange(answer: Answer | null): void;
};

function AnswerField({ farmId, question, count, answer, onChange }: AnswerProps): ReactNode {
  const { t, language } = useWords();
  const { detail, about } = question;
  const hint = t('checks.lackedBy', { count });
  const field = { hint, onChange, value: typeof answer === 'string' ? answer : null };
  const choice = { ...field, onClear: () => onChange(null) };

  switch (detail) {
    case 'applicatorId':
      return <PersonField farmId={farmId} {...field} />;
    case 'operatorId':
      return <PersonField farmId={farmId} label={t('recordFields.operator')} {...field} />;
    case 'machineId':
      return <MachineField farmId={farmId} {...field} />;
    case 'efficacy':
      return (
        <ChoiceField<string>
          label={t('terms.efficacy')}
          options={optionsOf(efficacies, (value) => t(`terms.efficacies.${value}`))}
          {...choice}
        />
      );
    case 'justification':
      return (
        <ChoiceField<string>
          label={t('terms.justification')}
          options={optionsOf(justifications, (value) => t(`terms.justifications.${value}`))}
          {...choice}
        />
      );
    case 'kind':
      return (
        <ChoiceField<string>
          label={t('recordFields.kind')}
          options={optionsOf(fertiliserKinds, (value) => t(`recordFields.kinds.${value}`))}
          {...choice}
        />
      );
    case 'system':
      return (
        <SelectField<string>
          label={t('plots.irrigationSystem')}
          options={optionsOf(irrigationSystems, (value) => t(`terms.irrigationSystems.${value}`))}
          {...choice}
        />
      );
    case 'materialClass':
      return (
        <SelectField
          label={joinParts(about, t('recordFields.materialClass'))}
          options={fertiliserMaterials.map(({ code, name }) => ({
            value: code,
            label: name[language],
          }))}
          {...choice}
          value={typeof answer === 'number' ? answer : null}
        />
      );
    case 'pestCode':
      return (
        <PestCodeField
          pest={about}
          place={question.place}
          {...field}
          value={typeof answer === 'object' ? answer : null}
        />
      );
    case 'papers':
      return (
        <SwitchField
          label={joinParts(about, t('treatments.outside.keepsPapers'))}
          hint={hint}
          value={answer === true}
          onChange={(keeps) => onChange(keeps || null)}
        />
      );
  }
}
