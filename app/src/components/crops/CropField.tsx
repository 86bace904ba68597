import { cropName, searchCrops } from '@notebook/domain/crops/crops';
import { type ReactNode, useState } from 'react';

import { readPlots } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import { Button } from '../../ui/Button';
import type { PickProps } from '../../ui/fields/FieldFrame';
import { type Option, optionsOf } from '../../ui/fields/options';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { PickBox } from '../../ui/fields/PickBox';

type Props = PickProps<string> & {
  /** The crops that this farm has grown come first. */
  farmId: string;
  /** Offers "Other crop", and is given what was searched for. */
  onOther?(typedName: string): void;
};

export function CropField({ farmId, value, onChange, onOther, ...box }: Props): ReactNode {
  const { t, language } = useWords();
  const [isOpen, setOpen] = useState(false);
  const grown = useFarmQuery(readPlots, farmId).flatMap((plot) =>
    plot.plantings.map(({ crop }) => crop),
  );

  function findOptions(search: string): Option<string>[] {
    const found = searchCrops(search, language).map((crop) => crop.id);
    const grownFirst = new Set([...found.filter((id) => grown.includes(id)), ...found]);
    return optionsOf([...grownFirst], (id) => cropName(id, language));
  }

  function closeAnd(act: (text: string) => void): (text: string) => void {
    return (text) => {
      setOpen(false);
      act(text);
    };
  }

  return (
    <>
      <PickBox
        {...box}
        icon="chevron-down"
        text={value ? cropName(value, language) : null}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={box.label}
          options={findOptions}
          value={value}
          onPick={closeAnd(onChange)}
          onClose={() => setOpen(false)}
          renderFooter={
            onOther &&
            ((search) => (
              <Button label={t('plots.otherCrop')} onPress={() => closeAnd(onOther)(search)} />
            ))
          }
        />
      )}
    </>
  );
}
