import type { Fertiliser } from '@notebook/domain/records/fertiliser';
import type { ReactNode } from 'react';

import { useCatalogue } from '../../catalogue/useCatalogue';
import { readLatestRecords } from '../../database/queries/records';
import { useFarmQuery } from '../../database/useLiveQuery';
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

const recordsLookedAt = 50;

type Props = {
  /** Whose latest fertilisers come first. */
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
  const search = (typed: string) => searchFertilisers(typed, { used, catalogue, language });

  function pickListed(key: string, typed: string): void {
    const product = search(typed).find((found) => fertiliserKeyOf(found) === key);
    if (product) onPick(product, false);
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
      options={(typed) => search(typed).map((found) => optionOf(found, words))}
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

function optionOf(found: FoundFertiliser, { format }: Words): Option<string> {
  const { name, maker, composition } = found;
  const grade = [composition.n, composition.p, composition.k]
    .map((share) => format.exact(share))
    .join('-');
  const detail =
    maker === undefined ? undefined : [`NPK ${grade}`, maker].filter(Boolean).join(' · ');
  return { value: fertiliserKeyOf(found), label: name, detail };
}
