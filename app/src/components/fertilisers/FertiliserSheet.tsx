import type { Fertiliser } from '@notebook/domain/records/fertiliser';
import { groupBy } from '@notebook/domain/values/groupBy';
import { foldText } from '@notebook/domain/values/text';
import { type ReactNode, useMemo } from 'react';

import { useCatalogue } from '../../catalogue/useCatalogue';
import { readLatestRecords } from '../../database/queries/records';
import { readCurrentStock } from '../../database/queries/stock';
import { useFarmQuery } from '../../database/useLiveQuery';
import { describeStockLeft } from '../../describe/describeStockLeft';
import { useWords, type Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';
import { Button } from '../../ui/Button';
import type { Option } from '../../ui/fields/options';
import { OptionSheet } from '../../ui/fields/OptionSheet';
import { Text } from '../../ui/Text';
import {
  fertiliserKeyOf,
  type FertiliserProduct,
  type FoundFertiliser,
  searchFertilisers,
  typedProduct,
} from './searchFertilisers';
import { type StoredFertiliser, storedFertilisers } from './storedFertilisers';

const recordsLookedAt = 50;

type Props = {
  /** Whose store and latest fertilisers come first. */
  farmId: string | null;
  /** The name of the one that is chosen. */
  value?: string;
  /** `isTyped` says that no list has it. */
  onPick(product: FertiliserProduct, isTyped: boolean): void;
  /** Also called after a pick. */
  onClose(): void;
  focusesSearch?: boolean;
};

export function FertiliserSheet({
  farmId,
  value,
  onPick,
  onClose,
  focusesSearch,
}: Props): ReactNode {
  const words = useWords();
  const { t, language } = words;
  const catalogue = useCatalogue()?.db ?? null;
  const used = useFarmQuery(readUsed, farmId);
  const stock = useFarmQuery(readCurrentStock, farmId, 'fertiliser');
  const stored = useMemo(
    () => storedFertilisers(stock, { used, catalogue, language }),
    [stock, used, catalogue, language],
  );
  const search = (typed: string) => searchFertilisers(typed, { used, catalogue, language });

  function optionsFor(typed: string): Option<string>[] {
    const found = search(typed);
    const foundKeys = found.map(fertiliserKeyOf);
    const inStore = stored.filter((own) =>
      own.found
        ? typed.trim() === '' || foundKeys.includes(keyOfStored(own))
        : foldText(own.stocked.item.name).includes(foldText(typed)),
    );
    const byKey = groupBy(inStore, keyOfStored);
    return [
      ...[...byKey].map(([key, same]) => ({
        value: key,
        label: same[0]?.stocked.item.name ?? key,
        detail: describeStockLeft(
          same.map(({ stocked }) => stocked),
          words,
        ),
      })),
      ...found.map((other) => optionOf(other, words)).filter((other) => !byKey.has(other.value)),
    ];
  }

  function pickListed(key: string, typed: string): void {
    const own = stored.find((other) => keyOfStored(other) === key);
    const product = own?.found ?? search(typed).find((found) => fertiliserKeyOf(found) === key);
    if (product) onPick(product, false);
    else if (own) onPick(typedProduct(own.stocked.item.name), true);
    onClose();
  }

  function pickTyped(name: string): void {
    onPick(typedProduct(name), true);
    onClose();
  }

  function offerTyped(name: string): ReactNode {
    if (name.trim() === '')
      return (
        <Text kind="small" tone="neutral">
          {t('recordFields.fertiliserSearchHint')}
        </Text>
      );
    return (
      <Button label={t('recordFields.typedFertiliser', { name })} onPress={() => pickTyped(name)} />
    );
  }

  return (
    <OptionSheet
      title={t('recordFields.fertiliser')}
      options={optionsFor}
      value={value ?? null}
      onPick={pickListed}
      onClose={onClose}
      focusesSearch={focusesSearch}
      renderFooter={offerTyped}
    />
  );
}

function readUsed(db: Database, farmId: string | null): Fertiliser[] {
  return farmId === null ? [] : readLatestRecords(db, farmId, 'fertiliser', recordsLookedAt);
}

function keyOfStored({ stocked, found }: StoredFertiliser): string {
  return found ? fertiliserKeyOf(found) : stocked.item.name;
}

function optionOf(found: FoundFertiliser, { format }: Words): Option<string> {
  const { name, maker, composition } = found;
  const grade = [composition.n, composition.p, composition.k]
    .map((share) => format.exact(share))
    .join('-');
  const detail =
    maker === undefined ? undefined : [`NPK ${grade}`, maker].filter(Boolean).join(' · ');
  return { value: fertiliserKeyOf(found), label: name, detail };
}
