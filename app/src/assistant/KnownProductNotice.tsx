import { jointUse } from '@notebook/domain/catalogue/jointUse';
import { appliesTo, availabilityOn } from '@notebook/domain/catalogue/offers';
import { lineageOf } from '@notebook/domain/crops/crops';
import { findName } from '@notebook/domain/records/sameProduct';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';

import { useCatalogue } from '../catalogue/useCatalogue';
import { doseRangeText, safetyText } from '../describe/limitWords';
import { listCrops } from '../describe/treatmentWords';
import { useWords } from '../i18n/useWords';
import type { Action } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { knownProductOf, withKnownFigures } from './knownProduct';
import { moveForProduct } from './lineChoices';
import type { LineDraft } from './lineDraft';
import type { Assistant } from './useAssistant';

type Props = { assistant: Assistant; line: LineDraft };

/** Shows what the catalogue holds of a product whose number or name is being typed. */
export function KnownProductNotice({ assistant, line }: Props): ReactNode {
  const words = useWords();
  const { t } = words;
  const { growings, values, move } = assistant;
  const catalogue = useCatalogue();
  const known = knownProductOf(line, assistant);
  if (known === null || catalogue === null) return null;

  const { product, uses } = known;
  const listed = growings.filter(({ crop }) =>
    uses.some((use) => lineageOf(crop).includes(use.crop)),
  );
  const named = listed.length > 0 ? listed : growings;
  const crop = listCrops(
    named.map((growing) => growing.crop),
    words,
  );
  const interval = safetyText(jointUse(uses)?.safetyDays ?? null, words);
  const doses = [...new Set(uses.map((use) => doseRangeText(use, words)))].join('; ');
  const figures =
    uses.length > 0
      ? t('lines.knownFigures', { crop, doses, interval: interval.toLowerCase() })
      : t('lines.knownElsewhere', { crop });

  const actions: Action[] = [];
  const filled = withKnownFigures(line, known);
  if (!isEqual(filled, line)) {
    actions.push({
      label: t('lines.fillIn'),
      onPress: () => move({ type: 'change-line', draft: filled }),
    });
  }

  const isOffLabel =
    line.origin.kind === 'outside' && line.origin.reason === 'applied-outside-label';
  const isOnOffer =
    availabilityOn(product, values.date) === 'authorised' &&
    growings.every((growing) => uses.some((use) => appliesTo(use, growing)));
  if (isOnOffer && !isOffLabel) {
    const name = findName(product, line.productName) ?? product.name;
    actions.push({
      label: t('lines.chooseListed'),
      onPress: () =>
        move(moveForProduct(catalogue, { regNo: product.regNo, name, pests: [] }, growings)),
    });
  }

  return (
    <Notice
      icon="book-check-outline"
      title={t('lines.known', { product: product.name, regNo: product.regNo })}
      text={figures}
      actions={actions}
    />
  );
}
