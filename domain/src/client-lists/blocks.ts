import type { TableRow } from '../plot-lists/findTable';
import type { Questions } from '../plot-lists/questions';
import { groupBy } from '../values/groupBy';
import { bareCodeOf } from '../values/text';
import type { ClientTable } from './clientTables';
import { type DetailMeaning, farmMeanings } from './detailColumns';
import { detailIn, type DetailReader, detailReadersFor } from './detailReader';
import { agree, clash, memberKeyOf, nameKeyOf, resemblesTaxId, taxKeyOf } from './marks';
import { type FarmDetails, readFarmDetails } from './readFarmDetails';

/** What tells a holder, or one of a holder's farms, from the others. Either part may be empty. */
export type Identity = { code: string; name: string };

/** Rows that follow each other in a sheet and are one farm's. */
export type Block = {
  table: ClientTable;
  rows: TableRow[];
  /** Its code is the NIF, or else the member's number. */
  holder: Identity;
  memberNumber: string;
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
  const blocks = [...ofClients, ...others.flatMap((table) => read(table, questions, listedFarms))];

  const taxIds = taxIdsOfMembers(blocks);
  return blocks.map((block) => {
    const code = taxIds.get(block.holder.code);
    return code === undefined ? block : { ...block, holder: { ...block.holder, code } };
  });
}

/** By member's number: the NIF on any row with that number, or else that of the only namesake. */
function taxIdsOfMembers(blocks: Block[]): Map<string, string> {
  const members = groupBy(
    blocks.filter(({ memberNumber }) => memberNumber !== ''),
    ({ memberNumber }) => memberNumber,
  );
  const namesakes = groupBy(blocks, ({ holder }) => holder.name);
  const codesBesides = (number: string, some: Block[]) => [
    ...new Set(some.map(({ holder }) => holder.code).filter((code) => code && code !== number)),
  ];

  const taxIds = new Map<string, string>();
  for (const [number, own] of members) {
    const name = own.find(({ holder }) => holder.name)?.holder.name;
    const alike = name === undefined ? [] : (namesakes.get(name) ?? []);
    const isOnlyMember = alike.every(({ memberNumber }) => ['', number].includes(memberNumber));
    const byName = isOnlyMember ? codesBesides(number, alike) : [];
    const code = codesBesides(number, own)[0] ?? (byName.length === 1 ? byName[0] : undefined);
    if (code !== undefined) taxIds.set(number, code);
  }
  return taxIds;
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
    const memberNumber = memberKeyOf(reader.textOf('memberNumber'));
    const own = identitiesOf(reader, details, questionIds, memberNumber);
    const whose = above && listedFarms ? following(above, own, listedFarms) : own;
    blocks.push({ table, rows: [row], memberNumber, details, questionIds, ...whose });
    saidAbove = said;
  }
  return blocks;
}

type Whose = Pick<Block, 'holder' | 'farm'>;

/** A wrong code tells its rows from others too, until a wrong NIF is left out and a name can do it. */
function identitiesOf(
  row: DetailReader,
  details: FarmDetails,
  questionIds: string[],
  memberNumber: string,
): Whose {
  const name = nameKeyOf(details.holderName ?? '');
  const [taxText, reaText] = [row.textOf('holderTaxId'), row.textOf('reaCode')];
  const isNameless = name === '' && memberNumber === '';
  const keepsWrongCode = isNameless || (questionIds.some(isAboutTaxId) && resemblesTaxId(taxText));
  const wrongCode = keepsWrongCode ? taxKeyOf(taxText) : '';
  return {
    holder: { code: details.holderTaxId ?? (wrongCode || memberNumber), name },
    farm: {
      code: details.reaCode ?? (/\d/.test(reaText) ? bareCodeOf(reaText) : ''),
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
