import { type Setting, settings } from '@notebook/domain/catalogue/release';
import { findCrop } from '@notebook/domain/crops/crops';
import { remembered } from '@notebook/domain/values/remembered';
import { foldText } from '@notebook/domain/values/text';

import type { RegisterUse } from '../registerFile';
import { cropsIn } from '../text/cropMentions';
import { overlaps } from '../text/cropNames';
import { type Figure, figuresIn, holdsFor, ownFiguresFor, type Wording } from '../text/figures';
import { type Sentence, toSentence } from '../text/sentences';
import { onlySettingIn, settingList } from '../text/settingMentions';

/** F is the field, G a greenhouse and I indoors. */
const growingSystems = new Map<string, Setting>([
  ['F', 'open-air'],
  ['G', 'greenhouse'],
  ['I', 'greenhouse'],
]);

const filler = '( (autorizado|para|su|usos?|en|al|el|cultivos?|aplicacion|tratamientos?))* $';
const only = new RegExp(
  String.raw`(?<!tractor \()\b(solo|solamente|unicamente|exclusiv\w+)${filler}`,
);
const never = new RegExp(
  String.raw`\bno (se )?(aplicar|utilizar|usar|tratar|incluye|autoriza\w*)${filler}`,
);
/**
 * Marks a sentence that names a setting without limiting the use to it, such as "In greenhouses the
 * interval will be 10 days".
 */
const proviso = /\b(sera|seran|ps|plazo de seguridad|caso de|incluye|incluido|tambien|excepto)\b/;
/** Stock warnings, which are printed whether or not the use in hand is for greenhouses. */
const stockWarning = /han sido (solicitados|evaluados)|efluentes|no resulta seguro|no deben/;

/** Where a use may be made: by its column, or else by its own words, or else by the product's. */
export function readSettings(row: RegisterUse, wording: Wording): Setting[] {
  if (findCrop(wording.crop) === null) return [...settings];

  const system = growingSystems.get(row.SistemaCultivo.toUpperCase());
  if (system) return [system];

  const own = figuresIn(
    [...wording.use, toSentence(foldText(row['Plazo Seguridad']))],
    settingList,
  );
  return (
    confinedBy(ownFiguresFor(wording.crop, own)) ??
    (isLeftOutOfGreenhouses(wording) ? ['open-air'] : confinedBy(productMentions(wording))) ?? [
      ...settings,
    ]
  );
}

const allButSome = /todos los usos[^,]* aire libre, excepto/;
/**
 * The fewest crops that count as the full list of those allowed in a setting. Fewer are only a
 * remark about those crops.
 */
const shortestList = 6;
const cropsInSentence = remembered(cropsIn);

/** The product says which of its crops may be in a greenhouse, and this is not one of them. */
function isLeftOutOfGreenhouses({ crop, product }: Wording): boolean {
  const cropsOf = ({ text }: Sentence) => cropsInSentence(text);
  const isOnlyAbout = (setting: Setting) => (sentence: Sentence) =>
    (onlySettingIn(sentence.text) ?? sentence.setting) === setting;
  const hasListFor = (setting: Setting) =>
    product
      .filter(isOnlyAbout(setting))
      .some((sentence) => cropsOf(sentence).length >= shortestList);

  const listsThem = settings.every(hasListFor) || product.some(({ text }) => allButSome.test(text));
  const aboutGreenhouses = product.filter(
    (sentence) =>
      isOnlyAbout('greenhouse')(sentence) ||
      sentence.settingMentions.some(({ subject }) => subject !== 'open-air'),
  );
  return listsThem && !overlaps(aboutGreenhouses.flatMap(cropsOf), crop);
}

/** Where the product lists its crops for each setting, those lists settle it. */
function productMentions({ crop, product }: Wording): Figure[] {
  const sentences = product.filter(({ text }) => !stockWarning.test(text));
  const mentions = figuresIn(sentences, settingList);
  const lists = mentions.filter((mention) => mention.crops !== null);
  const listsThisCrop = lists.filter((list) => holdsFor(crop, list));

  const isSettled = namedBy(lists).length === settings.length && listsThisCrop.length > 0;
  return isSettled ? listsThisCrop : mentions.filter((mention) => holdsFor(crop, mention));
}

function confinedBy(mentions: Figure[]): Setting[] | null {
  const forbidden = namedBy(mentions.filter(({ before }) => never.test(before)));
  if (forbidden.length === 1) return settings.filter((setting) => !forbidden.includes(setting));

  const exclusive = namedBy(mentions.filter(({ before }) => only.test(before)));
  if (exclusive.length > 0) return exclusive;

  const named = namedBy(mentions);
  const confines =
    named.includes('open-air') || mentions.some(({ sentence }) => !proviso.test(sentence));
  return confines ? named : null;
}

function namedBy(mentions: Figure[]): Setting[] {
  const named = mentions.map(({ groups }) => onlySettingIn(groups.list ?? ''));
  return settings.filter((setting) => named.includes(setting) || named.includes(null));
}
