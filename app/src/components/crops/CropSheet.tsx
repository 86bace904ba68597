import { cropName, searchCrops } from '@notebook/domain/crops/crops';
import type { ComponentProps, ReactNode } from 'react';

import { readPlots } from '../../database/queries/farms';
import { useFarmQuery } from '../../database/useLiveQuery';
import { useWords } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { type Option, optionsOf } from '../../ui/fields/options';
import { OptionSheet } from '../../ui/fields/OptionSheet';

type Props = Omit<ComponentProps<typeof OptionSheet<string>>, 'options'> & {
  /** The crops that this farm has grown come first. */
  farmId: string | undefined;
};

export function CropSheet({ farmId, ...sheet }: Props): ReactNode {
  const { language } = useWords();
  const grown = useFarmQuery(readGrownCrops, farmId);

  function findOptions(search: string): Option<string>[] {
    const found = searchCrops(search, language).map((crop) => crop.id);
    const grownFirst = new Set([...found.filter((id) => grown.includes(id)), ...found]);
    return optionsOf([...grownFirst], (id) => cropName(id, language));
  }

  return <OptionSheet {...sheet} options={findOptions} />;
}

function readGrownCrops(db: Database, farmId: string | undefined): string[] {
  if (farmId === undefined) return [];
  return readPlots(db, farmId).flatMap((plot) => plot.plantings.map(({ crop }) => crop));
}
