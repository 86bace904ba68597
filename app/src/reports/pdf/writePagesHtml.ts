import type { Farm } from '@notebook/domain/farms/farm';
import escapeHtml from 'escape-html';

import { joinParts } from '../../describe/recordWords';
import { spanish } from '../tables/reportTable';
import type { Strip } from './layOutPages';
import { pageStyle } from './pageStyle';

type Frame = {
  title: string;
  farm: Farm;
  /** One year, or several as "2026-2027". */
  years: string;
  madeAt: string;
  /** What the document is limited to. Every page then says that it is partial. */
  partialName?: string;
};

/** Puts the holder over each page, and its number under it. */
export function writePagesHtml(frame: Frame, pages: string[]): string {
  const { title, farm, years, madeAt, partialName } = frame;
  const holder = escapeHtml(joinParts(...new Set([farm.holderName, farm.name])));
  const taxId = farm.holderTaxId && `NIF <b>${escapeHtml(farm.holderTaxId)}</b>`;
  const mark = partialName ? '<b class="warning">CUADERNO PARCIAL</b>' : '';
  const header = `<span>Titular / Explotación: <b>${holder}</b></span><span>${joinParts(mark, taxId, `AÑO <b>${years}</b>`)}</span>`;
  const limit = partialName ? `<span class="warning">Solo ${escapeHtml(partialName)}</span>` : '';

  const sheets = pages.map(
    (content, index) => `<section>
      <header>${header}</header>
      <main>${content}</main>
      <footer><span>Generado el ${spanish.format.instant(madeAt)}</span>${limit}<span>Página ${index + 1} de ${pages.length}</span></footer>
    </section>`,
  );
  return `<!doctype html><html lang="es"><head><meta charset="utf-8">
    <title>${escapeHtml(title)} ${years}: ${holder}</title><style>${pageStyle}</style>
    </head><body>${sheets.join('')}</body></html>`;
}

export function headingStrip(title: string): Strip {
  return { html: `<h1>${escapeHtml(title)}</h1>`, height: 14 };
}

/** Of campaigns, oldest first. */
export function yearsOf(campaigns: { year: number }[]): string {
  const ends = [...campaigns.slice(0, 1), ...campaigns.slice(-1)];
  return [...new Set(ends.map(({ year }) => year))].join('-');
}
