import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';
import type { FertiliserBody } from '@notebook/domain/records/fertiliser';
import { type ReactNode, useState } from 'react';

import { readLatestRecords } from '../../../database/queries/records';
import { useFarmQuery } from '../../../database/useLiveQuery';
import { useWords } from '../../../i18n/useWords';
import { Button } from '../../../ui/Button';
import { optionsOf } from '../../../ui/fields/options';
import { OptionSheet } from '../../../ui/fields/OptionSheet';
import { PickBox } from '../../../ui/fields/PickBox';
import { Text } from '../../../ui/Text';
import { type FertiliserChoice, noFertiliser, typedFertiliser } from '../model/fertiliserModel';

const recordsLookedAt = 20;

type Props = {
  farmId: string;
  value: string;
  error?: string;
  onPick(choice: Partial<FertiliserChoice>): void;
};

/** The farm's own fertilisers, then common ones. Each brings its composition with it. */
export function FertiliserField({ farmId, value, error, onPick }: Props): ReactNode {
  const { t, language } = useWords();
  const [isOpen, setOpen] = useState(false);
  const used = useFarmQuery(readLatestRecords<'fertiliser'>, farmId, 'fertiliser', recordsLookedAt);
  const known = [
    ...used.map(choiceIn),
    ...commonFertilisers.map(({ name, composition }) => ({
      product: name[language],
      ...composition,
    })),
  ];
  const label = t('recordFields.fertiliser');

  function pick(product: string): void {
    setOpen(false);
    onPick(known.find((choice) => choice.product === product) ?? typedFertiliser(product, value));
  }

  function offerTyped(name: string): ReactNode {
    if (name.trim() === '')
      return (
        <Text kind="small" tone="neutral">
          {t('recordFields.fertiliserSearchHint')}
        </Text>
      );
    return (
      <Button label={t('recordFields.typedFertiliser', { name })} onPress={() => pick(name)} />
    );
  }

  return (
    <>
      <PickBox
        label={label}
        error={error}
        icon="chevron-down"
        text={value || null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={optionsOf([...new Set(known.map(({ product }) => product))], String)}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
          renderFooter={offerTyped}
        />
      )}
    </>
  );
}

function choiceIn(record: FertiliserBody): FertiliserChoice {
  const fields = Object.entries(record).filter(([name]) => name in noFertiliser);
  return { ...noFertiliser, ...Object.fromEntries(fields) };
}
