import type { TableRow } from '../plot-lists/findTable';
import type { Questions } from '../plot-lists/questions';
import type { ClientTable } from './clientTables';
import { type DetailMeaning, farmMeanings } from './detailColumns';
import { detailIn, type DetailReader, detailReadersFor } from './detailReader';
import { agree, clash, codeKeyOf, nameKeyOf, taxKeyOf } from './marks';
import { type FarmDetails, readFarmDetails } from './readFarmDetails';

/** What tells a holder, or one of a holder's farms, from the others. Either part may be empty. */
export type Identity = { code: string; name: string };

/** Rows that follow each other in a sheet and are one farm's. */
export type Block = {
  table: ClientTable;
  rows: TableRow[];
  holder: Identity;
  farm: Identity;
  details: FarmDetails;
  questionIds: string[];
};

const nobody: Identity = { code: '', name: '' };

export function isKnown({ code, name }: Identity): boolean {
  return code !== '' || name !== '';
}

/** Those of sheets that only list clients come first, as they say most about each. */
export function blocksOf(tables: ClientTable[], questions: Questions<DetailMeaning>): Block[] {
  const ofClients = tables
    .filter(listsOnlyClients)
    .flatMap((table) => read(table, questions, null));
  const listedFarms = new Set(
    ofClients.flatMap(({ farm }) => [farm.code, farm.name]).filter(Boolean),
  );
  const others = tables.filter((table) => !listsOnlyClients(table));
  return [...ofClients, ...others.flatMap((table) => read(table, questions, listedFarms))];
}

function listsOnlyClients({ places, details }: ClientTable): boolean {
  const ofFarm = farmMeanings.filter((meaning) => details.has(meaning));
  return places.size === 0 && ofFarm.length === details.size;
}

/** With no `listedFarms`, each row stands alone. Otherwise one that names nobody goes with that above. */
function read(
  table: ClientTable,
  questions: Questions<DetailMeaning>,
  listedFarms: Set<string> | null,
): Block[] {
  const readerOf = detailReadersFor(table);
  const columns = farmMeanings.filter((meaning) => table.details.has(meaning));
  const blocks: Block[] = [];
  let saidAbove = '';

  for (const row of table.entries) {
    const texts = columns.map((meaning) => detailIn(table, row, meaning));
    const said = texts.some(Boolean) ? texts.join('\n') : saidAbove;
    const above = blocks.at(-1);
    if (above !== undefined && said === saidAbove) {
      above.rows.push(row);
      continue;
    }

    const questionIds: string[] = [];
    const reader = readerOf(row, questions.askerFor(questionIds));
    const details = readFarmDetails(reader);
    const own = identitiesOf(reader, details, questionIds);
    const whose = above && listedFarms ? following(above, own, listedFarms) : own;
    blocks.push({ table, rows: [row], details, questionIds, ...whose });
    saidAbove = said;
  }
  return blocks;
}

type Whose = Pick<Block, 'holder' | 'farm'>;

/** A wrong code tells its rows from others too, until a wrong NIF is left out and a name can do it. */
function identitiesOf(row: DetailReader, details: FarmDetails, questionIds: string[]): Whose {
  const name = nameKeyOf(details.holderName ?? '');
  const keepsWrongCode = name === '' || questionIds.some(isAboutTaxId);
  const wrongCode = keepsWrongCode ? taxKeyOf(row.textOf('holderTaxId')) : '';
  return {
    holder: { code: details.holderTaxId ?? wrongCode, name },
    farm: {
      code: details.reaCode ?? codeKeyOf(row.textOf('reaCode')),
      name: nameKeyOf(details.name ?? ''),
    },
  };
}

export function isAboutTaxId(questionId: string): boolean {
  return questionId.startsWith('holderTaxId|');
}

function following(above: Whose, own: Whose, listedFarms: Set<string>): Whose {
  const isListedFarm = listedFarms.has(own.farm.code) || listedFarms.has(own.farm.name);
  if (!isKnown(own.holder) && isListedFarm) return { ...own, holder: nobody };
  if (!continues(above.holder, own.holder)) return own;

  const farm = continues(above.farm, own.farm) ? filled(own.farm, above.farm) : own.farm;
  return { holder: filled(own.holder, above.holder), farm };
}

function continues(above: Identity, own: Identity): boolean {
  if (!isKnown(own) || agree(above.code, own.code)) return true;
  return agree(above.name, own.name) && !clash(above.code, own.code);
}

function filled(own: Identity, above: Identity): Identity {
  return { code: own.code || above.code, name: own.name || above.name };
}
