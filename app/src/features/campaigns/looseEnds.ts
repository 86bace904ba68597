import { hasAdvisor } from '@notebook/domain/checks/rules/technician';
import { treatmentDetails } from '@notebook/domain/checks/rules/treatmentDetails';
import type { CampaignBook } from '@notebook/domain/notebook/campaignBook';
import { groupByJob, type Parts } from '@notebook/domain/records/job';
import { type FieldRecord, recordsOfType } from '@notebook/domain/records/record';

/** By job, the treatments that lack something which cannot be added once their campaign is closed. */
export type LooseEnds = Record<'efficacy' | 'justification' | 'signature', Parts<FieldRecord>[]>;

export function looseEndsOf(book: CampaignBook | null): LooseEnds {
  if (book === null) return { efficacy: [], justification: [], signature: [] };

  const gaps = treatmentDetails(book).filter(({ detail }) => detail === 'efficacy');
  const expectsSignatures = hasAdvisor(book) || book.farm.schemes.includes('global-gap');
  const toSign = expectsSignatures ? recordsOfType(book.records, 'treatment') : [];
  // Only the SIEX file needs every reason and efficacy, and a farm with no REA code has none.
  const forSiex = book.farm.reaCode === '' ? [] : book.records;
  const unrated = new Set([
    ...gaps.map(({ rowId }) => rowId),
    ...forSiex
      .filter((record) => 'efficacy' in record && record.efficacy === null)
      .map(({ id }) => id),
  ]);
  return {
    efficacy: groupByJob(book.records.filter(({ id }) => unrated.has(id))),
    justification: groupByJob(
      forSiex.filter((record) => 'justification' in record && record.justification === null),
    ),
    signature: groupByJob(toSign.filter((treatment) => book.signerOf(treatment) === null)),
  };
}
