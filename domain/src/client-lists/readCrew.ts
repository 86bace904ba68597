import { machineNumberShape, ropoNumberShape } from '../farms/identifiers';
import { blankMachine, type MachineBody } from '../farms/machine';
import { type Card, cardLevels, type PersonBody } from '../farms/person';
import { wordIn } from '../plot-lists/sheet';
import type { Day } from '../values/day';
import { type Decimal, positiveDecimalShape } from '../values/decimal';
import { shortTextLimit } from '../values/text';
import { readTypedNumber } from '../values/typedNumber';
import { type DetailReader, parserOf, parseText } from './detailReader';
import { nameKeyOf, readTaxId } from './marks';

/** `name` is the client's, which tells the user whose row a question is about. */
type Holder = { name: string; holderName: string; holderTaxId: string };

const parseRopoNumber = parserOf<string>(ropoNumberShape);
const parseMachineNumber = parserOf<string>(machineNumberShape);

const levelWords: [Card['level'], RegExp][] = [
  ['basic', /\bbasico?\b/],
  ['qualified', /\b(cualificado|qualified)\b/],
  ['fumigator', /\bfumiga[dt]or\b/],
  ['pilot', /\bpiloto?\b/],
];

/** A card with no name beside it is the holder's own. */
export function readPerson(row: DetailReader, holder: Holder): PersonBody | null {
  const listedName = row.nameOf('personName').slice(0, shortTextLimit);
  const marks = (['personTaxId', 'ropoNumber', 'cardLevel'] as const).map(row.textOf).join('');
  if (listedName === '' && marks === '') return null;

  const isHolders = ['', holder.holderTaxId].includes(readTaxId(row.textOf('personTaxId')) ?? '');
  const name =
    listedName ||
    (isHolders && holder.holderName) ||
    row.askFor('personName', parseText, { about: holder.name, key: `${holder.name}|${marks}` });
  if (!name) return null;

  const ofPerson = { about: name };
  const ownTaxId = nameKeyOf(name) === nameKeyOf(holder.holderName) ? holder.holderTaxId : '';
  return {
    name,
    taxId: row.read('personTaxId', readTaxId, ofPerson) ?? ownTaxId,
    ropoNumber: row.read('ropoNumber', parseRopoNumber, ofPerson) ?? '',
    cards: readCards(row, name),
  };
}

/** A card needs both its level and its last day. */
function readCards(row: DetailReader, about: string): Card[] {
  const [levelText, expiryText] = [row.textOf('cardLevel'), row.textOf('cardExpiry')];
  if (levelText === '' && expiryText === '') return [];

  const parseDay = row.dayParserOf('cardExpiry');
  const level =
    readLevel(levelText) ?? row.askFor('cardLevel', readLevel, { choices: [...cardLevels] });
  const expiry = parseDay(expiryText) ?? row.askFor('cardExpiry', parseDay, { about });
  return level && expiry ? [{ level, expiry }] : [];
}

function readLevel(text: string): Card['level'] | undefined {
  return levelWords.find(([, pattern]) => pattern.test(wordIn(text)))?.[0];
}

export function readMachine(row: DetailReader, holder: Holder, today: Day): MachineBody | null {
  const marks = (
    ['machineName', 'romaNumber', 'reganipNumber', 'tankCapacityL', 'inspectedOn'] as const
  )
    .map(row.textOf)
    .join('');
  if (marks === '') return null;

  const listedName = row.textOf('machineName').slice(0, shortTextLimit);
  const ofMachine = {
    about: [listedName, holder.name].filter(Boolean).join(' · '),
    key: `${holder.name}|${marks}`,
  };
  const register =
    row.textOf('romaNumber') === '' && row.textOf('reganipNumber') ? 'reganip' : 'roma';
  const registerNumber = row.read(`${register}Number`, parseMachineNumber, ofMachine) ?? '';
  const name =
    listedName ||
    (registerNumber && `${register.toUpperCase()} ${registerNumber}`) ||
    row.askFor('machineName', parseText, ofMachine);
  if (!name) return null;

  // A day still to come is when an inspection falls due, and would pass for one that was made.
  function readPastDay(meaning: 'boughtOn' | 'inspectedOn'): Day | null {
    const parse = (text: string) => {
      const day = row.dayParserOf(meaning)(text);
      return day !== undefined && day <= today ? day : undefined;
    };
    return row.read(meaning, parse, ofMachine);
  }

  const inspectedOn = readPastDay('inspectedOn');
  return {
    ...blankMachine,
    name,
    register,
    registerNumber,
    handHeld: /mochila|knapsack|backpack/i.test(name),
    tankCapacityL: row.read('tankCapacityL', readLitres, ofMachine),
    boughtOn: readPastDay('boughtOn'),
    inspections: inspectedOn ? [inspectedOn] : [],
  };
}

/** No tank is measured to the millilitre, so "1.500" is fifteen hundred. */
function readLitres(text: string): Decimal | undefined {
  const litres = readTypedNumber(wordIn(text).replace(/ ?(l|lts?|litros|litres)$/, '')).at(-1);
  return litres !== undefined && positiveDecimalShape.allows(litres) ? litres : undefined;
}
