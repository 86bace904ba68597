import { type Municipality, municipalityShape } from '@notebook/domain/catalogue/fegaLists';

import { ifSound } from './fegaLists';
import type { SiexRow } from './siexCatalogues';

export const municipalityHeadings = {
  province: 'Código de provincia',
  municipality: 'Código de municipio',
  name: 'Descripción',
};

const articleLast = /^(.+?)(?: ?\(|, )(el|la|los|las|els|les|l'?|[aeo]s?|sa|ses)\)?$/;
const smallWords = new Set('d da das de del do dos e el els en i l la las les los y'.split(' '));
const oldCode = /\s*\(código antiguo\)$/;

export function readMunicipalities(rows: SiexRow[]): Municipality[] {
  const { province, municipality, name } = municipalityHeadings;
  return rows.flatMap((row) =>
    ifSound(
      municipalityShape({
        province: Number(row[province]),
        municipality: Number(row[municipality]),
        name: asPeopleWrite(row[name] ?? ''),
      }),
    ),
  );
}

/** A name in two languages is parted by "/" or "<>". */
function asPeopleWrite(listed: string): string {
  const text = mendLetters(listed.toLowerCase());
  const names = text
    .replace(oldCode, '')
    .split(/[/<>]/)
    .map((name) => capitalise(withArticleFirst(name.trim())))
    .filter((name) => name !== '');
  const name = [...new Set(names)].join('/');
  return oldCode.test(text) ? `${name} (código antiguo)` : name;
}

/** A few names reached FEGA's list through the wrong code page. */
function mendLetters(text: string): string {
  return text.replaceAll('ð', 'ñ').replaceAll('_', 'ü').replaceAll('`', "'");
}

function withArticleFirst(name: string): string {
  return name.replace(articleLast, (_, rest: string, article: string) =>
    /^l'?$/.test(article) ? `l'${rest}` : `${article} ${rest}`,
  );
}

function capitalise(name: string): string {
  return name.replace(/\p{L}+/gu, (word, start: number) =>
    start > 0 && smallWords.has(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
  );
}
