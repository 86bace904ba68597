import { cropName } from '@notebook/domain/crops/crops';
import { mostLinesPerMix } from '@notebook/domain/records/treatment';
import type { ReactNode } from 'react';

import { ProductRow } from '../components/treatments/ProductRow';
import { namePlots } from '../describe/plotWords';
import { joinParts } from '../describe/recordWords';
import { useWords } from '../i18n/useWords';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/layout';
import { Row } from '../ui/Row';
import { Tag } from '../ui/Tag';
import { finishLine } from './finishMix';
import type { Assistant } from './useAssistant';

/** The plots and the products, each a tap from its step. */
export function MixReview({ assistant }: { assistant: Assistant }): ReactNode {
  const words = useWords();
  const { t, format, language } = words;
  const { values, around, growing, mix, goTo } = assistant;
  const canAddMore = values.lines.length < mostLinesPerMix;

  const spread = joinParts(
    cropName(growing.crop, language),
    mix ? format.exact(mix.areaHa, 'ha') : '',
    mix?.tankVolumeL ? `${t('treatments.spray')} ${format.rounded(mix.tankVolumeL, 'l')}` : '',
  );

  return (
    <Column gap="small">
      <RowGroup>
        {around.plots.length > 0 && (
          <Row
            title={namePlots(around.plots, words)}
            subtitle={spread}
            onPress={() => goTo('plots')}
          />
        )}
        {values.lines.map((line, lineIndex) => {
          const finished = finishLine(line, values);
          const open = () =>
            goTo(line.origin.kind === 'outside' ? 'outside' : 'dose', { lineIndex });

          return finished ? (
            <ProductRow key={lineIndex} line={finished} onPress={open} />
          ) : (
            <Row key={lineIndex} title={line.productName} onPress={open}>
              <Tag tone="error" icon="alert-circle-outline" label={t('assistant.unfinishedLine')} />
            </Row>
          );
        })}
      </RowGroup>
      {canAddMore && (
        <Button
          icon="plus"
          label={t('assistant.addProduct')}
          onPress={() => goTo('product', { lineIndex: values.lines.length })}
        />
      )}
    </Column>
  );
}
