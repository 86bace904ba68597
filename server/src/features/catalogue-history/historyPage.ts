import type { ProductChange, ReleaseChanges } from '@notebook/domain/catalogue/changes';
import {
  describeChange,
  describeChangedUse,
  kindOfChange,
  nameOfKind,
  type ChangeKind,
} from '@notebook/domain/catalogue/describeChange';
import { spanishDate } from '@notebook/domain/values/day';
import type { Language } from '@notebook/domain/values/language';
import escapeHtml from 'escape-html';

import { webPage } from '../../http/webPage';
import type { History } from './history';
import type { HistorySearch, SearchResult } from './searchHistory';
import { historyStyle } from './style';
import { historyWording } from './wording';

export type HistoryQuery = HistorySearch & { language: Language };

const productsInSight = 5;
const mostUsesListed = 40;
/** What a farmer most needs to know comes first. */
const kinds: ChangeKind[] = ['withdrawn', 'changed', 'expiry', 'added', 'restored', 'extended'];

export function historyPage(found: SearchResult, query: HistoryQuery): string {
  const { language, release } = query;
  const words = historyWording[language];
  const field = (name: 'product' | 'crop') =>
    `<label>${words[name]}<input type="search" name="${name}" maxlength="100" value="${escapeHtml(query[name])}"></label>`;

  return webPage({
    language,
    title: words.title,
    underTitle: link({ ...query, language: language === 'es' ? 'en' : 'es' }, words.otherLanguage),
    style: historyStyle,
    main: `
      <form><input type="hidden" name="language" value="${language}">${field('product')}${field('crop')}<button>${words.search}</button></form>
      ${release ? link({ ...query, release: undefined }, words.allReleases) : ''}
      ${answer(found, query)}
      <small>${words.source}</small>`,
  });
}

function answer(found: SearchResult, query: HistoryQuery): string {
  const words = historyWording[query.language];
  if (found.namesByRegNo.size === 0) return `<p>${words.noHistory}</p>`;

  if (found.unknown.length > 0) {
    const sentences = found.unknown.map((name) => words.unknown[name](query[name] ?? ''));
    return sentences.map((sentence) => `<article>${escapeHtml(sentence)}</article>`).join('');
  }
  return found.releases.map((changes) => releaseSection(changes, found, query)).join('');
}

function link({ language, product, crop, release }: HistoryQuery, text: string): string {
  const parameters = new URLSearchParams({ language, product, crop, ...(release && { release }) });
  return `<a href="?${escapeHtml(parameters.toString())}">${text}</a>`;
}

function releaseSection(
  { version, previousVersion, products }: ReleaseChanges,
  history: History,
  query: HistoryQuery,
): string {
  const { language } = query;
  const words = historyWording[language];
  const groups = kinds
    .map((kind) => ({ kind, changes: products.filter((change) => kindOfChange(change) === kind) }))
    .filter(({ changes }) => changes.length > 0);
  const counts = groups.map(
    ({ kind, changes }) =>
      `<span class="${kind}">${nameOfKind(kind, language)}: <b>${changes.length}</b></span>`,
  );
  const listed = groups
    .flatMap(({ changes }) => changes)
    .slice(0, query.release ? undefined : productsInSight);

  return `<h2>${spanishDate(version)}<br><small>${words.since(spanishDate(previousVersion))}</small></h2>
    <p class="counts">${counts.join(' ') || words.noChanges}</p>
    ${listed.map((change) => productCard(change, history, language)).join('')}
    ${listed.length < products.length ? link({ ...query, release: version }, words.seeAll(products.length)) : ''}`;
}

function productCard(change: ProductChange, { namesByRegNo }: History, language: Language): string {
  const words = historyWording[language];
  const otherNames = (namesByRegNo.get(change.regNo) ?? []).filter((name) => name !== change.name);
  const headlines = describeChange(change, language).map(
    ({ kind, text }) => `<p class="${kind}">${text}</p>`,
  );
  const unlisted = change.uses.length - mostUsesListed;
  const uses = change.uses.slice(0, mostUsesListed).map((use) => {
    const { target, lines } = describeChangedUse(use, language);
    return `<p><b>${escapeHtml(target)}</b><br>${lines.map(escapeHtml).join('<br>')}</p>`;
  });
  const details = `<details><summary>${words.uses(change.uses.length)}</summary>${uses.join('')}${unlisted > 0 ? `<p>${words.moreUses(unlisted)}</p>` : ''}</details>`;

  return `<article><h3>${escapeHtml(change.name)} <small>${escapeHtml(change.regNo)}</small></h3>
    ${otherNames.length > 0 ? `<small>${words.alsoCalled}: ${escapeHtml(otherNames.join(', '))}</small>` : ''}
    ${headlines.join('')}${uses.length > 0 ? details : ''}</article>`;
}
