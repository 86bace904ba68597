import { type ReactNode, useState } from 'react';

import { FertiliserSheet } from '../components/fertilisers/FertiliserSheet';
import type { FertiliserProduct } from '../components/fertilisers/searchFertilisers';
import { useLocalData } from '../database/localData';
import { readLatestRecords } from '../database/queries/records';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { startFeed } from './feedDraft';
import { asksForSpray } from './lineErrors';
import { afterMove } from './steps';
import type { Assistant } from './useAssistant';

const fertilisersLookedAt = 50;

/** Shown only in the search for a further product of a treatment that is sprayed. */
export function AddFeedButton({ assistant }: { assistant: Assistant }): ReactNode {
  const { t } = useWords();
  const { db } = useLocalData();
  const [isChoosing, setChoosing] = useState(false);
  const { purpose, step, values, draft } = assistant;
  const isFurther = step.name === 'product' && values.lines.slice(0, step.line).some(asksForSpray);
  if (purpose.kind !== 'treatment' || !isFurther) return null;
  const { farmId } = purpose;

  function add(product: FertiliserProduct): void {
    const used = readLatestRecords(db, farmId, 'fertiliser', fertilisersLookedAt);
    draft.update({
      ...afterMove(draft.values, { type: 'open-feed', feed: values.feeds.length }),
      feeds: [...values.feeds, startFeed(product, used)],
    });
  }

  return (
    <>
      <Button
        kind="plain"
        icon="leaf"
        label={t('passes.addFeed')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <FertiliserSheet
          focusesSearch
          farmId={farmId}
          onPick={add}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
