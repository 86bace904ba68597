import type { Farm } from '@notebook/domain/farms/farm';
import { landOn, type Plot } from '@notebook/domain/farms/plot';
import type { RecommendationBody } from '@notebook/domain/recommendations/recommendation';
import { nameTargets } from '@notebook/domain/records/lineTargets';
import type { ProductLine } from '@notebook/domain/records/productLine';
import escapeHtml from 'escape-html';

import { safetyText } from '../describe/limitWords';
import { joinParts } from '../describe/recordWords';
import { recommendationFacts } from '../describe/treatmentFacts';
import { describeDose, describeProduct, describeProductAmount } from '../describe/treatmentWords';
import type { Words } from '../i18n/useWords';
import type { Fact } from '../ui/Facts';
import { spanish } from './tables/reportTable';

/** A recommendation for someone who reads it outside the app. `advice.signer` is `signerIn`'s. */
export type Prescription = { advice: RecommendationBody; farm: Farm; plots: Plot[] };

type Part = { title: string; facts: Fact[] };

export function writePrescriptionText(prescription: Prescription, words: Words): string {
  const paragraphs = partsOf(prescription, words).map(({ title, facts }) =>
    [title, ...facts.map(({ label, value }) => `${label}: ${value}`)].join('\n'),
  );
  return [words.t('prescription.title'), ...paragraphs, words.t('prescription.label')].join('\n\n');
}

/** In Spanish, as the notebook that it is kept with. */
export function writePrescriptionPage(prescription: Prescription): string {
  const { t } = spanish;
  const parts = partsOf(prescription, spanish).map(({ title, facts }) => {
    const rows = facts.map(
      ({ label, value }) => `<tr><th>${escapeHtml(label)}</th><td>${escapeHtml(value)}</td></tr>`,
    );
    return `<article><h2>${escapeHtml(title)}</h2><table>${rows.join('')}</table></article>`;
  });
  const [general, ...rest] = parts;
  const signature = `<article>${rest.pop()}<p class="signature">${t('prescription.signature')}</p></article>`;

  return `<section><h1>${t('prescription.title')}</h1>
    <main><div>${general}${signature}</div><div>${rest.join('')}<p>${t('prescription.label')}</p></div></main>
  </section>`;
}

export function writePrescriptionsHtml(pages: string[]): string {
  return `<!doctype html><html lang="es"><head><meta charset="utf-8">
    <title>${spanish.t('prescription.title')}</title><style>${style}</style>
    </head><body>${pages.join('')}</body></html>`;
}

/** The farm, each product, and the advisor. */
function partsOf({ advice, farm, plots }: Prescription, words: Words): Part[] {
  const { t, format } = words;
  const { signer } = advice;
  const withReferences = plots.map((plot) => {
    const { sigpacRef } = landOn(plot, advice.from);
    return sigpacRef ? { ...plot, name: `${plot.name} (SIGPAC ${sigpacRef})` } : plot;
  });

  const parts = [
    {
      title: farm.name,
      facts: [
        { label: t('prescription.holder'), value: joinParts(farm.holderName, farm.holderTaxId) },
        ...recommendationFacts({ ...advice, declinedBecause: '' }, words, withReferences),
      ],
    },
    ...advice.lines.map((line) => ({ title: line.productName, facts: factsOf(line, words) })),
    {
      title: t(signer.byOwner ? 'recommendations.byOwner' : 'recommendations.by', signer),
      facts: [
        { label: 'NIF', value: signer.taxId },
        { label: 'ROPO', value: signer.ropoNumber },
        { label: t('common.date'), value: format.day(signer.signedOn) },
      ],
    },
  ];
  return parts.map((part) => ({ ...part, facts: part.facts.filter(({ value }) => value !== '') }));
}

function factsOf(line: ProductLine, words: Words): Fact[] {
  const { t } = words;
  const { origin, grazingDays } = line;
  return [
    { label: t('prescription.product'), value: describeProduct(line, words) },
    { label: t('prescription.against'), value: nameTargets(line) },
    { label: t('treatments.dose'), value: describeDose(line, words) },
    {
      label: t('prescription.total'),
      value: describeProductAmount(line.totalProduct, line.totalMeasure, words),
    },
    { label: t('prescription.safety'), value: safetyText(line.safetyDays, words) },
    {
      label: t('prescription.livestock'),
      value: grazingDays === null ? '' : safetyText(grazingDays, words),
    },
    {
      label: t('terms.outsideCatalogue'),
      value: origin.kind === 'outside' ? t(`terms.outsideReasons.${origin.reason}`) : '',
    },
  ];
}

const style = `
  @page { size: A4 landscape; margin: 0 }
  * { box-sizing: border-box; margin: 0 }
  body { color: #111; font: 3.8mm/5mm Helvetica, Arial, Roboto, sans-serif; -webkit-text-size-adjust: none }
  section { width: 297mm; padding: 12mm 14mm 0 }
  section + section { page-break-before: always }
  h1 { border-bottom: 0.5mm solid #1b5e20; color: #1b5e20; font-size: 7mm; line-height: 12mm }
  h2 { padding: 5mm 0 1mm; color: #1b5e20; font-size: 4.6mm }
  main { display: flex; gap: 12mm }
  main > div { flex: 1; min-width: 0 }
  article { page-break-inside: avoid }
  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th, td { padding: 0.9mm 0; border-bottom: 0.2mm solid #bbb; text-align: left; vertical-align: top }
  th { width: 42mm; color: #444; font-weight: normal }
  td, h2 { overflow-wrap: break-word; white-space: pre-wrap }
  p { padding-top: 4mm; color: #444 }
  .signature { height: 24mm; margin-top: 4mm; padding: 2mm; border: 0.2mm solid #888 }
`;
