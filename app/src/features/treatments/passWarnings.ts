import { plotsOf } from '@notebook/domain/records/envelope';
import { type FertiliserBody, hasMineralNitrogen } from '@notebook/domain/records/fertiliser';
import { matchParts } from '@notebook/domain/records/job';
import { recordsOfType } from '@notebook/domain/records/record';
import { productKeyOf } from '@notebook/domain/records/sameProduct';
import type { Slip } from '@notebook/domain/slips/slip';
import { slipsInRecord } from '@notebook/domain/slips/slipsInRecord';
import { distinctFindings } from '@notebook/domain/treatments/checkTreatment';
import type { Day } from '@notebook/domain/values/day';
import { groupBy } from '@notebook/domain/values/groupBy';

import { breaksOrganicRule } from '../../assistant/feedDraft';
import { savedPartsOf } from '../../assistant/mixFacts';
import type { MixView } from '../../assistant/mixView';
import { describeFinding, type FindingWords } from '../../describe/findingWords';
import type { Words } from '../../i18n/useWords';
import type { PassPart } from './treatmentDraft';

/** The warnings that a pass brings about. Each crop is judged alone, and what several raise is asked once. */
export function questionsOn(parts: PassPart[], view: MixView, words: Words): FindingWords[] {
  const warnings = parts.flatMap((part) =>
    part.type === 'treatment' ? view.judge(part).warnings : [],
  );
  const alike = groupBy(warnings, (warning) =>
    'product' in warning ? `${warning.code} ${productKeyOf(warning.product)}` : warning.code,
  );

  const ofProducts = [...alike.values()].flatMap((same) => {
    const described = same.map((warning) => describeFinding(warning, words));
    const text = [...new Set(described.map((each) => each.text))].join('\n\n');
    return described.slice(0, 1).map((first) => ({ ...first, text }));
  });
  const ofFeeds = parts
    .filter((part) => part.type === 'fertiliser')
    .filter((feed) => breaksOrganicRule(feed, view) && !wasSaved(feed, view))
    .map(({ product }) => ({
      code: 'mineral-nitrogen',
      title: words.t('passes.notOrganic'),
      text: words.t('passes.notOrganicText', { product }),
    }));
  return [...ofProducts, ...ofFeeds];
}

function wasSaved(feed: FertiliserBody, { purpose }: MixView): boolean {
  return recordsOfType(savedPartsOf(purpose), 'fertiliser').some(
    (saved) =>
      saved.product === feed.product &&
      hasMineralNitrogen(saved) &&
      feed.plotIds.every((id) => saved.plotIds.includes(id)),
  );
}

/** Once each, though every part has the same day and weather. */
export function slipsInPass(parts: PassPart[], { around, purpose }: MixView, today: Day): Slip[] {
  const saved = savedPartsOf(purpose);
  const former = matchParts(saved, parts);
  const slips = parts.flatMap((part, place) =>
    slipsInRecord(part, {
      today,
      plots: plotsOf(part, around.plots),
      edited: former[place] ?? saved[0] ?? null,
    }),
  );
  return distinctFindings(slips);
}
