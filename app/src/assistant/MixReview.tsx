import { cropName } from '@notebook/domain/crops/crops';
import { mostLinesPerMix } from '@notebook/domain/records/treatment';
import { productUse, usesOf } from '@notebook/domain/stock/uses';
import type { ReactNode } from 'react';

import { FeedRow } from '../components/treatments/FeedRow';
import { ProductRow } from '../components/treatments/ProductRow';
import { namePlots } from '../describe/plotWords';
import { joinParts } from '../describe/recordWords';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/layout';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { finishFeed } from './feedDraft';
import { finishLine } from './finishMix';
import { isForMany } from './mixFacts';
import { unfinishedStepOf } from './obstacles';
import { sprayVolumeIn } from './spread';
import { StoreNotes } from './StoreNotes';
import type { Assistant } from './useAssistant';

/** The plots and the products, each a tap from its step. */
export function MixReview({ assistant }: { assistant: Assistant }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { values, spread, move } = assistant;
  const canAddMore = values.lines.length < mostLinesPerMix;
  const uses = [
    ...values.lines.flatMap((line) => finishLine(line, spread) ?? []).map(productUse),
    ...values.feeds.flatMap((feed) => finishFeed(feed, assistant) ?? []).flatMap(usesOf),
  ];

  return (
    <Column gap="small">
      <RowGroup>
        <PlotsRow assistant={assistant} />
        {values.lines.map((draft, line) => {
          const finished = finishLine(draft, spread);
          const isUnfinished = unfinishedStepOf(draft, assistant, words) !== null;
          const open = () => move({ type: 'open-line', line });

          return finished && !isUnfinished ? (
            <ProductRow key={line} line={finished} cropMixes={assistant.cropMixes} onPress={open} />
          ) : (
            <Row
              key={line}
              title={draft.productName || t('treatments.productNumber', { number: line + 1 })}
              onPress={open}
            >
              {isUnfinished && (
                <Tag
                  tone="error"
                  icon="alert-circle-outline"
                  label={t('assistant.unfinishedLine')}
                />
              )}
            </Row>
          );
        })}
        <FeedRows assistant={assistant} />
      </RowGroup>
      <StoreNotes assistant={assistant} uses={uses} />
      {canAddMore && (
        <Button
          icon="plus"
          label={t('assistant.addProduct')}
          onPress={() => move({ type: 'add-line' })}
        />
      )}
    </Column>
  );
}

function FeedRows({ assistant }: { assistant: Assistant }): ReactNode {
  const { t } = useWords();
  const { values, spread, move } = assistant;

  return values.feeds.map((draft, feed) => {
    const finished = finishFeed(draft, assistant);
    const open = () => move({ type: 'open-feed', feed });

    return finished ? (
      <FeedRow key={feed} feed={finished} tankVolumeL={sprayVolumeIn(spread)} onPress={open} />
    ) : (
      <Row key={feed} title={draft.product} onPress={open}>
        <Tag tone="error" icon="alert-circle-outline" label={t('assistant.unfinishedLine')} />
      </Row>
    );
  });
}

function PlotsRow({ assistant }: { assistant: Assistant }): ReactNode {
  const words = useWords();
  const { t, format, language } = words;
  const { purpose, around, growings, wholeAreaHa, mix, move } = assistant;
  const crop = growings.map((growing) => cropName(growing.crop, language)).join(', ');
  const open = () => move({ type: 'open-plots' });

  if (isForMany(purpose)) return <Row title={crop} onPress={open} />;
  if (wholeAreaHa === null) {
    return (
      <Row title={t('terms.plots')} onPress={open}>
        <Tag tone="error" icon="alert-circle-outline" label={t('assistant.choosePlot')} />
      </Row>
    );
  }

  const whole = format.exact(wholeAreaHa, 'ha');
  const part = mix ? format.exact(mix.areaHa, 'ha') : whole;
  const subtitle = joinParts(
    crop,
    part === whole ? whole : t('assistant.partOfArea', { part, whole }),
    mix?.tankVolumeL ? `${t('treatments.spray')}\u00a0${format.rounded(mix.tankVolumeL, 'l')}` : '',
  );
  return <Row title={namePlots(around.plots, words)} subtitle={subtitle} onPress={open} />;
}
