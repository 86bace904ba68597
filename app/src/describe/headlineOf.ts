import { type ByTable, forTable, type TableBody } from '@notebook/domain/rows/forTable';

import type { Words } from '../i18n/useWords';
import { joinParts } from './recordWords';
import { describeInvoice, namesBought } from './storeWords';
import { summaryOfRecord } from './summaryOfRecord';
import { treatmentSummary } from './treatmentWords';

type Headline = { title: string; subtitle: string };

function headline(title: string, ...details: string[]): Headline {
  return { title, subtitle: joinParts(...details) };
}

const headlines: ByTable<Headline, [Words]> = {
  farms: ({ name }, { t }) => headline(name, t('farms.details')),
  plots: ({ name }, { t }) => headline(name, t('terms.plot')),
  outlines: ({ sigpacRef }, { t }) => headline(t('outlines.one'), sigpacRef),
  plot_groups: ({ name }, { t }) => headline(name, t('plotGroups.one')),
  campaigns: ({ year }, { t }) => headline(t('campaigns.named', { year })),
  people: ({ name }, { t }) => headline(name, t('crew.person')),
  machines: ({ name }, { t }) => headline(name, t('terms.machine')),
  recipes: ({ name }, { t }) => headline(name, t('fertigation.recipe')),
  records: (record, words) =>
    headline(
      summaryOfRecord(record, words),
      words.t(`terms.recordTypes.${record.type}`),
      words.format.day(record.date),
    ),
  photos: ({ pdfName }, { t }) => headline(pdfName ?? t('sync.photo')),
  incidents: ({ kind, date }, { t, format }) =>
    headline(t(`incidents.kinds.${kind}`), t('incidents.one'), format.day(date)),
  traps: ({ name, pest }) => headline(name, pest),
  trap_counts: ({ count, date }, { t, format }) =>
    headline(t('monitoring.catchCount', { count }), t('monitoring.trapCount'), format.day(date)),
  messages: ({ sentAt }, { t, format }) => headline(t('messages.message'), format.instant(sentAt)),
  read_markers: (_, { t }) => headline(t('farms.tabs.messages')),
  recommendations: (mix, words) =>
    headline(treatmentSummary(mix, words), words.t('records.recommendation')),
  signatures: ({ signer, date }, { t, format }) =>
    headline(
      t(signer.byOwner ? 'treatments.signedByOwner' : 'treatments.signedBy', signer),
      t('terms.recordTypes.treatment'),
      format.day(date),
    ),
  purchases: (purchase, words) =>
    headline(
      namesBought(purchase, words),
      words.t('store.purchase'),
      describeInvoice(purchase, words),
    ),
  stock_counts: ({ date, item }, { t, format }) =>
    headline(item.name, t('store.count'), format.day(date)),
  papers: ({ kind, date, title }, { t, format }) =>
    headline(t(`papers.kinds.${kind}`), title, format.day(date)),
};

/** What names a row of any table in a list. */
export function headlineOf(version: TableBody, words: Words): Headline {
  return forTable(headlines, version, words);
}
