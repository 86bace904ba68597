import type { TableRow } from '../plot-lists/findTable';
import type { Question } from '../plot-lists/listReading';
import { Questions } from '../plot-lists/questions';
import { groupBy } from '../values/groupBy';
import { pick } from '../values/pick';
import { shortTextLimit } from '../values/text';
import { type Block, blocksOf, type Identity, isAboutTaxId, isKnown } from './blocks';
import type { ClientTable } from './clientTables';
import type { DetailMeaning } from './detailColumns';
import { nameKeyOf } from './marks';
import { statedOf } from './mergeDetails';
import { type FarmDetails, withProvince } from './readFarmDetails';

/** One farm of one holder, with its rows in every sheet. */
export type ListedClient = {
  /** The same while the list is split the same way. */
  id: string;
  /** For a new farm: the list's, or else made from its holder. */
  name: string;
  details: FarmDetails;
  /** Other names that the list gives the same NIF. */
  otherNames: string[];
  blocks: Block[];
  /** Its open questions, but for those of its plots, people and machines. */
  questionIds: string[];
  /** Its NIF or its schemes are in doubt. Any other detail is only left out until it is answered. */
  isWaiting: boolean;
};

export type ClientSplit = {
  clients: ListedClient[];
  questions: Question<DetailMeaning>[];
  /** Rows that name nobody, and follow no row that does. */
  strays: { sheet: string; rows: number[] }[];
};

/** What one row says of these holds for all the holder's farms. */
// prettier-ignore
const holderFields: (keyof FarmDetails)[] = [
  'holderName', 'holderTaxId', 'address', 'town', 'postalCode', 'province', 'phone', 'email',
];

export function splitClients(
  tables: ClientTable[],
  answers: Record<string, string> = {},
): ClientSplit {
  const questions = new Questions<DetailMeaning>(answers);
  const blocks = blocksOf(
    tables.filter(({ isRead }) => isRead),
    questions,
  );
  const holders = gather(blocks, ({ holder }) => holder);
  const doubts: [Block, Block[][]][] = [];

  const ownerless = holders.unnamed.filter((block) => isKnown(block.farm));
  const groups = [...holders.groups, ...joinByFarm(ownerless, holders.groups)];
  const farmsByHolder = new Map(groups.map((group) => [group, farmsOf(group, doubts)]));
  for (const [block, namesakes] of holders.doubts)
    doubts.push([block, namesakes.flatMap((group) => farmsByHolder.get(group) ?? [])]);

  const named = new Map(
    [...farmsByHolder].flatMap(([group, farms]) =>
      farms.map((farm) => [farm, clientOf(farm, group, farms.length > 1)] as const),
    ),
  );
  for (const [block, farms] of doubts)
    askWhose(
      block,
      farms.flatMap((farm) => named.get(farm) ?? []),
      questions,
    )?.blocks.push(block);

  const strays = groupBy(
    holders.unnamed.filter(({ farm }) => !isKnown(farm)),
    ({ table }) => table,
  );
  return {
    clients: [...named.values()],
    questions: questions.all,
    strays: [...strays].map(([table, lost]) => ({
      sheet: table.sheet.name,
      rows: lost.flatMap(({ rows }) => rows.map(({ index }) => index + 1)),
    })),
  };
}

export function plotRowsOf({ table, rows }: Block): TableRow[] {
  return rows.filter((row) => table.plotRows.has(row));
}

/** By code, and else by name. A name that goes with several codes is a doubt between them. */
function gather(blocks: Block[], identityOf: (block: Block) => Identity) {
  const coded = groupBy(
    blocks.filter((block) => identityOf(block).code),
    (block) => identityOf(block).code,
  );
  const namesakes = new Map<string, Block[][]>();
  for (const group of coded.values())
    for (const name of new Set(group.map((block) => identityOf(block).name)))
      namesakes.set(name, [...(namesakes.get(name) ?? []), group]);

  const uncoded = groupBy(
    blocks.filter((block) => !identityOf(block).code),
    (block) => identityOf(block).name,
  );
  const groups = [...coded.values()];
  const doubts: [Block, Block[][]][] = [];
  for (const [name, group] of uncoded) {
    if (name === '') continue;
    const [only, ...others] = namesakes.get(name) ?? [];
    if (only === undefined) groups.push(group);
    else if (others.length === 0) only.push(...group);
    else for (const block of group) doubts.push([block, [only, ...others]]);
  }

  const order = new Map(blocks.map((block, index) => [block, index]));
  const byOrder = (one?: Block, other?: Block) =>
    ((one && order.get(one)) ?? 0) - ((other && order.get(other)) ?? 0);
  for (const group of groups) group.sort(byOrder);
  groups.sort(([one], [other]) => byOrder(one, other));
  return { groups, doubts, unnamed: uncoded.get('') ?? [] };
}

/** Rows that name only a farm join the one holder who has it. The rest are given back, by farm. */
function joinByFarm(blocks: Block[], holders: Block[][]): Block[][] {
  const { groups, doubts } = gather(blocks, ({ farm }) => farm);
  return [...groups, ...doubts.map(([block]) => [block])].filter((group) => {
    const marks = new Set(group.flatMap(({ farm }) => [farm.code, farm.name]).filter(Boolean));
    const [only, other] = holders.filter((own) =>
      own.some(({ farm }) => marks.has(farm.code) || marks.has(farm.name)),
    );
    if (only === undefined || other !== undefined) return true;
    only.push(...group);
    return false;
  });
}

/** Of a holder with several farms, people and machines that name none are in all, and plots a doubt. */
function farmsOf(blocks: Block[], doubts: [Block, Block[][]][]): Block[][] {
  const distinct = (part: keyof Identity) =>
    new Set(blocks.map(({ farm }) => farm[part]).filter(Boolean));
  if (distinct('code').size <= 1 && distinct('name').size <= 1) return [blocks];

  const farms = gather(blocks, ({ farm }) => farm);
  doubts.push(...farms.doubts);
  for (const block of farms.unnamed) {
    if (plotRowsOf(block).length > 0) doubts.push([block, farms.groups]);
    else for (const farm of farms.groups) farm.push(block);
  }
  return farms.groups;
}

function clientOf(blocks: Block[], ofHolder: Block[], hasOthers: boolean): ListedClient {
  const firstSaid = (some: Block[]): FarmDetails =>
    Object.assign({}, ...some.map(({ details }) => details).reverse());
  const details = withProvince({
    ...statedOf<FarmDetails>(pick(firstSaid(ofHolder), holderFields)),
    ...firstSaid(blocks),
  });

  const holderCode = ofHolder.find((block) => block.holder.code)?.holder.code ?? '';
  const farmCode = blocks.find(({ farm }) => farm.code)?.farm.code ?? '';
  const parts = [
    details.holderName ?? holderCode,
    hasOthers || !(details.holderName ?? holderCode) ? farmCode : '',
  ];
  const questionIds = [...new Set(blocks.flatMap((block) => block.questionIds))];
  const names = groupBy(
    ofHolder.flatMap((block) => block.details.holderName ?? []),
    nameKeyOf,
  );

  return {
    id: `${blocks[0]?.table.index}:${blocks[0]?.rows[0]?.index}`,
    name: details.name ?? parts.filter(Boolean).join(' · ').slice(-shortTextLimit),
    details,
    otherNames: [...names.values()].slice(1).flatMap((alike) => alike.slice(0, 1)),
    blocks,
    questionIds,
    isWaiting:
      ofHolder.some((block) => block.questionIds.some(isAboutTaxId)) ||
      questionIds.some((id) => id.startsWith('schemes|')),
  };
}

function askWhose(
  { details, holder, table, rows }: Block,
  clients: ListedClient[],
  questions: Questions<DetailMeaning>,
): ListedClient | null {
  const labelOf = ({ name, details: { holderTaxId, reaCode } }: ListedClient) =>
    [name, holderTaxId, name.includes(reaCode ?? '') ? '' : reaCode].filter(Boolean).join(' · ');
  const numbers = new Set([rows[0], rows.at(-1)].map((row) => (row?.index ?? 0) + 1));
  const asked = {
    meaning: 'farmName',
    text: details.holderName ?? details.name ?? holder.code,
    about: `${table.sheet.name} ${[...numbers].join('–')}`.trim(),
    choices: clients.map(labelOf),
    canBeBlank: true,
  } as const;
  return questions.askerFor([])(asked, (answer) => clients.find((one) => labelOf(one) === answer));
}
