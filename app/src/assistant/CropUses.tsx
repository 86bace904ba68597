import { cropName } from '@notebook/domain/crops/crops';
import { nameTargets } from '@notebook/domain/records/lineTargets';
import { copiedUseOf } from '@notebook/domain/treatments/copiedUse';
import type { ReactNode } from 'react';

import { IntervalTags } from '../components/treatments/IntervalTags';
import { doseRangeText } from '../describe/limitWords';
import { joinParts } from '../describe/recordWords';
import { useWords } from '../i18n/useWords';
import { RowGroup } from '../ui/Card';
import { Wrap } from '../ui/layout';
import { Row } from '../ui/Row';
import { usesOpenTo } from './cropLines';
import type { LineDraft } from './lineDraft';
import type { Assistant } from './useAssistant';
import { moveToPestsOf } from './waysOn';

type Props = { assistant: Assistant; line: LineDraft };

/** What the label allows on each crop of a pass. A row opens that crop's pests, if it has others. */
export function CropUses({ assistant, line }: Props): ReactNode {
  const words = useWords();
  const { values, products, cropLinesOf, move } = assistant;
  const cropLines = cropLinesOf(line);
  if (cropLines.length < 2 || cropLines.every((own) => own.line.origin.kind === 'outside'))
    return null;

  return (
    <RowGroup>
      {cropLines.map((own) => {
        const use = copiedUseOf(own.line);
        const choosePests = () => move(moveToPestsOf(own, values.lines.indexOf(line)));
        return (
          <Row
            key={own.growing.crop}
            title={joinParts(
              cropName(own.growing.crop, words.language),
              use ? doseRangeText(use, words) : words.t('terms.outsideCatalogue'),
            )}
            subtitle={nameTargets(own.line)}
            onPress={usesOpenTo(own, products).length > 1 ? choosePests : undefined}
          >
            <Wrap gap="tiny">
              <IntervalTags {...own.line} />
            </Wrap>
          </Row>
        );
      })}
    </RowGroup>
  );
}
