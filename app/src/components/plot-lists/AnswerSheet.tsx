import type { ClientQuestion } from '@notebook/domain/client-lists/readClient';
import { cropGroups } from '@notebook/domain/crops/crops';
import { plotAreaShape } from '@notebook/domain/farms/plot';
import { readAnsweredArea } from '@notebook/domain/plot-lists/readAreas';
import { type ReactNode, useState } from 'react';

import { describeAnswer, describeQuestion } from '../../describe/listWords';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import { DayField } from '../../ui/fields/DayField';
import { type NumberEntry, numberIn } from '../../ui/fields/numberEntry';
import { NumberField } from '../../ui/fields/NumberField';
import { optionsOf } from '../../ui/fields/options';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { TextField } from '../../ui/fields/TextField';
import { Column } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { CropSheet } from '../crops/CropSheet';

type Props = {
  farmId?: string;
  question: ClientQuestion;
  onAnswer(answer: string): void;
  onClose(): void;
};

/** Asks what a cell means, in the way that suits its column. */
export function AnswerSheet(props: Props): ReactNode {
  const { question, onAnswer, onClose } = props;
  const words = useWords();
  const { t } = words;
  const { meaning, choices, canBeBlank, answer } = question;
  const title = describeQuestion(question, words);
  const isArea = meaning === 'areaHa' || meaning === 'sigpacAreaHa';
  const isDay = ['from', 'cardExpiry', 'boughtOn', 'inspectedOn'].includes(meaning);

  if (meaning === 'crop') return <CropAnswer {...props} />;
  if (choices.length > 0 && !isArea) {
    const offered = canBeBlank ? [...choices, ''] : choices;
    const options = optionsOf(offered, (choice) => describeAnswer(question, choice, words));
    return (
      <OptionSheet
        title={title}
        options={options}
        value={answer}
        onPick={onAnswer}
        onClose={onClose}
      />
    );
  }

  const label = t(`plotImport.meanings.${meaning}`);
  return (
    <Sheet title={title} onClose={onClose}>
      <Column padded>
        {isArea && <AreaAnswer {...props} />}
        {isDay && <DayField label={label} value={answer || null} onChange={onAnswer} />}
        {!isArea && !isDay && <TextAnswer {...props} />}
        {canBeBlank && (
          <Button kind="plain" label={t('plotImport.leaveOut')} onPress={() => onAnswer('')} />
        )}
      </Column>
    </Sheet>
  );
}

function CropAnswer({ farmId, question, onAnswer, onClose }: Props): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const [isOther, setOther] = useState(false);
  const sheet = { value: question.answer, onPick: onAnswer, onClose };

  if (isOther) {
    const groups = cropGroups.map(({ id, name }) => ({ value: id, label: name[language] }));
    return <OptionSheet {...sheet} title={t('plots.nearestGroup')} options={groups} />;
  }
  // The list's own word is what names another crop.
  const offerOther = () => <Button label={t('plots.otherCrop')} onPress={() => setOther(true)} />;
  return (
    <CropSheet
      {...sheet}
      farmId={farmId}
      title={describeQuestion(question, words)}
      renderFooter={question.text === '' ? undefined : offerOther}
    />
  );
}

function AreaAnswer({ question, onAnswer }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const [entry, setEntry] = useState<NumberEntry>(readAnsweredArea(question.answer ?? '') ?? null);
  const [wasTried, setTried] = useState(false);
  const area = numberIn(entry);
  const isArea = area !== null && plotAreaShape.allows(area);

  return (
    <>
      {question.isSplit && <Text>{t('plotImport.split')}</Text>}
      {question.choices.map((choice) => (
        <Button
          key={choice}
          label={describeAnswer(question, choice, words)}
          onPress={() => onAnswer(choice)}
        />
      ))}
      <NumberField
        label={t(`plotImport.meanings.${question.meaning}`)}
        unit="ha"
        value={entry}
        onChange={setEntry}
        error={wasTried && !isArea ? t('problems.area-out-of-range') : undefined}
      />
      <Button
        kind="main"
        label={t('common.done')}
        onPress={() => (isArea ? onAnswer(area) : setTried(true))}
      />
    </>
  );
}

function TextAnswer({ question, onAnswer }: Props): ReactNode {
  const { t } = useWords();
  const [text, setText] = useState(question.answer || question.text);

  return (
    <>
      <TextField
        autoCorrect={false}
        label={t(`plotImport.meanings.${question.meaning}`)}
        value={text}
        onChange={setText}
      />
      <Button kind="main" label={t('common.done')} onPress={() => onAnswer(text.trim())} />
    </>
  );
}
