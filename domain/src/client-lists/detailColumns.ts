import { type Heading, headingText } from '../plot-lists/findTable';
import { wordIn } from '../plot-lists/sheet';

// prettier-ignore
export const farmMeanings = [
  'holderName', 'surnames', 'secondSurname', 'holderTaxId', 'memberNumber', 'farmName', 'reaCode',
  'registryNo', 'regaCode', 'schemes', 'address', 'town', 'postalCode', 'homeProvince', 'phone',
  'email',
] as const;
// prettier-ignore
const personMeanings = [
  'personName', 'personTaxId', 'ropoNumber', 'cardLevel', 'cardExpiry',
] as const;
// prettier-ignore
const machineMeanings = [
  'machineName', 'romaNumber', 'reganipNumber', 'tankCapacityL', 'boughtOn', 'inspectedOn',
] as const;

/** What a column can say of a client, apart from its plots, in the order to offer them. */
export const detailMeanings = [...farmMeanings, ...personMeanings, ...machineMeanings] as const;
export type DetailMeaning = (typeof detailMeanings)[number];

export type DetailPlaces = Map<DetailMeaning, number>;

/** Whose a bare "Nombre" or "NIF" is depends on the rest of the sheet. */
type Found = DetailMeaning | 'anyName' | 'anyTaxId';

const holder =
  '(titular|soci[oa]|cliente|agricultor|productor|solicitante|holder|client|member|grower|farmer)';
const person = '(aplicador|persona|operario|trabajador|applicator|operator|person)';
const machine = '(equipo|maquina|pulverizador|machine|sprayer|equipment)';
const taxId = '((nif|dni|cif|nie|tax id)( (nif|dni|cif|nie))*)';
const name = '(nombre( apellidos| completo)?( razon social)?|apellidos nombre|(full )?name)';

const either = (one: string, other: string) => `${one} ${other}|${other} ${one}`;
const whole = (pattern: string) => new RegExp(`^(${pattern})$`);

/** For a heading with no accents, marks or small words. The first pattern that fits decides. */
const patterns: [Found, RegExp][] = [
  ['holderTaxId', whole(either(taxId, holder))],
  ['personTaxId', whole(either(taxId, person))],
  ['anyTaxId', whole(`(num )?${taxId}`)],
  ['memberNumber', whole(either('(num|id)', holder))],
  ['holderName', whole(`${holder}( explotacion)?|razon social|${either(name, holder)}`)],
  ['personName', whole(`${person}|${either(name, person)}`)],
  [
    'machineName',
    whole(`(tipo |descripcion )?${machine}( aplicacion)?|marca modelo|${either(name, machine)}`),
  ],
  ['anyName', whole(name)],
  ['secondSurname', /^(apellido ?2|(segundo|2o?) apellido)$/],
  ['surnames', /^(apellidos?( ?1)?|(primer|1er) apellido|surnames?|last name)$/],
  ['farmName', /^((nombre )?explotacion|farm( name)?)$/],
  ['reaCode', /\brea\b/],
  ['regaCode', /\brega\b/],
  ['ropoNumber', /^((num )?(inscripcion |carnet? )?ropo( num)?|num carnet?)$/],
  ['romaNumber', /^(num )?(inscripcion )?roma( num)?$/],
  ['reganipNumber', /\breganip\b/],
  ['registryNo', /^(num (registro( explotacion)?|explotacion)|registry num)$/],
  [
    'schemes',
    /^(certificacion(es)?|esquemas?( certificacion)?|certification|(certification )?schemes?)$/,
  ],
  ['email', /^(e ?mail|correo( electronico)?|direccion correo.*)$/],
  ['address', /^(direccion|domicilio|address)\b/],
  ['town', /^(localidad|poblacion|municipio|pueblo|town|village)$/],
  ['postalCode', /^(cp|c p|num postal|postal num|postcode)$/],
  ['homeProvince', /^(holder )?provinc(ia|e)( titular)?$/],
  ['phone', /^(num )?(tel(efono|f)?|tfno|tlf|movil|phone|mobile)\b/],
  ['inspectedOn', /^(?!.*(proxim|caduc|valid|venc|next|due|expir|result|num)).*(inspec|iteaf)/],
  [
    'cardExpiry',
    /^(?!.*(inspec|iteaf)).*(caduc|validez|valido hasta|vencimiento|expir|valid until)/,
  ],
  ['cardLevel', /^((nivel|tipo)( carnet?| capacitacion| ropo)?|carnet?|(card )?level)$/],
  ['tankCapacityL', /^(capacidad|deposito|cuba|litros|tank)\b/],
  ['boughtOn', /^((fecha |ano )?(compra|adquisicion)|bought( on)?|purchase date)$/],
];

export function countDetailColumns(headings: Heading[]): number {
  return headings.filter((heading) => meaningOf(heading) !== undefined).length;
}

/** What each heading is taken for. Give an empty heading for a column that is already taken. */
export function detailPlacesOf(headings: Heading[], sheetName: string): DetailPlaces {
  const found = headings.map(meaningOf);
  const places: DetailPlaces = new Map();
  const take = (meaning: DetailMeaning, place: number) => {
    if (place >= 0 && !places.has(meaning)) places.set(meaning, place);
  };

  for (const [place, meaning] of found.entries())
    if (meaning && meaning !== 'anyName' && meaning !== 'anyTaxId') take(meaning, place);
  take(ownerOfName(places, wordIn(sheetName)), found.indexOf('anyName'));

  for (const [place, meaning] of found.entries()) {
    if (meaning !== 'anyTaxId') continue;
    const personPlace = places.get('personName') ?? Infinity;
    const holderPlace = places.get('holderName') ?? -1;
    const followsPerson =
      personPlace < place && !(personPlace < holderPlace && holderPlace < place);
    const isPersons = places.has('holderTaxId') || (followsPerson && namesClients(places));
    take(isPersons ? 'personTaxId' : 'holderTaxId', place);
  }
  return places;
}

function namesClients(places: DetailPlaces): boolean {
  return (['holderName', 'holderTaxId', 'memberNumber', 'farmName', 'reaCode'] as const).some(
    (meaning) => places.has(meaning),
  );
}

export function isBareName(heading: Heading): boolean {
  return meaningOf(heading) === 'anyName';
}

function ownerOfName(places: DetailPlaces, sheetName: string): DetailMeaning {
  const hasAny = (meanings: readonly DetailMeaning[]) => meanings.some((one) => places.has(one));
  const isOf = (subject: string, meanings: readonly DetailMeaning[]) =>
    hasAny(meanings) && (places.has('holderName') || new RegExp(subject).test(sheetName));

  if (!places.has('machineName') && isOf(machine, machineMeanings)) return 'machineName';
  const people = places.has('memberNumber') ? `${person}|carne|ropo` : person;
  if (!places.has('personName') && isOf(people, personMeanings)) return 'personName';
  return 'holderName';
}

function meaningOf(heading: Heading): Found | undefined {
  return [...new Set([headingText(heading), heading.text])]
    .map(plainWords)
    .map((words) => patterns.find(([, pattern]) => pattern.test(words))?.[0])
    .find((meaning) => meaning !== undefined);
}

function plainWords(heading: string): string {
  return wordIn(heading)
    .replace(/['’]s\b|\./g, '')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(no?|numero|number|cod(igo)?|code)\b/g, 'num')
    .replace(/\b(del?|la|y|o|of|the)\b/g, '')
    .replace(/ +/g, ' ')
    .trim();
}
