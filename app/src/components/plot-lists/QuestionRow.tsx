import type { ClientQuestion } from '@notebook/domain/client-lists/readClient';
import { type ReactNode, useState } from 'react';

import { describeAnswer, describeQuestion } from '../../describe/listWords';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { MunicipalityField } from '../plots/MunicipalityField';
import { AnswerSheet } from './AnswerSheet';

type Props = {
  farmId?: string;
  question: ClientQuestion;
  /** How many plots wait for the answer. */
  count: number;
  /** The last answer was one that the question cannot take. */
  isRefused: boolean;
  onAnswer(answer: string): void;
};

export function QuestionRow(props: Props): ReactNode {
  const { farmId, question, count, isRefused, onAnswer } = props;
  const words = useWords();
  const { t } = words;
  const [isOpen, setOpen] = useState(false);
  const { answer } = question;
  if (question.meaning === 'municipality') return <MunicipalityQuestion {...props} />;

  function closeWith(given: string): void {
    setOpen(false);
    onAnswer(given);
  }

  const unanswered =
    count > 0
      ? t('plotImport.unanswered', { plots: t('plots.count', { count }) })
      : t('plotImport.waiting');
  return (
    <>
      <Row title={describeQuestion(question, words)} onPress={() => setOpen(true)}>
        {answer === null ? (
          <Tag
            icon="help-circle-outline"
            tone={isRefused ? 'error' : 'warning'}
            label={isRefused ? t('plotImport.wrongAnswer') : unanswered}
          />
        ) : (
          <Tag icon="arrow-right" tone="good" label={describeAnswer(question, answer, words)} />
        )}
      </Row>
      {isOpen && (
        <AnswerSheet
          farmId={farmId}
          question={question}
          onAnswer={closeWith}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function MunicipalityQuestion({ farmId, question, onAnswer }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const [province, municipality] = question.answer ? question.answer.split(':').map(Number) : [];

  return (
    <Column padded gap="small">
      <Text kind="strong">{describeQuestion(question, words)}</Text>
      <MunicipalityField
        farmId={farmId}
        value={province && municipality !== undefined ? { province, municipality } : null}
        onChange={(code) => onAnswer(`${code.province}:${code.municipality}`)}
      />
      {question.answer === null && (
        <Button kind="plain" label={t('plotImport.noReference')} onPress={() => onAnswer('')} />
      )}
      {question.answer === '' && (
        <Text kind="small" tone="neutral">
          {t('plotImport.withNoReference')}
        </Text>
      )}
    </Column>
  );
}
