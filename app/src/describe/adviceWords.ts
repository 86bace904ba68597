import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';

import type { Words } from '../i18n/useWords';

/** "Sample 25 EC + Cobre 50" */
export function nameProducts({ lines }: Pick<RecommendationBody, 'lines'>): string {
  return lines.map(({ productName }) => productName).join(' + ');
}

/** "15–20 Jun" */
export function describeWindow(
  { from, until }: Pick<RecommendationBody, 'from' | 'until'>,
  { format }: Words,
): string {
  return format.shortDays({ start: from, end: until });
}
