import { settings, type Setting } from '@notebook/domain/catalogue/release';
import { findCrop } from '@notebook/domain/crops/crops';
import { foldText } from '@notebook/domain/values/text';

import type { RegisterUse } from '../registerFile';
import { overlaps } from '../text/cropMentions';
import type { Wording } from '../text/figures';
import { toSentence, type Sentence } from '../text/sentences';

/** F is the field, G a greenhouse and I indoors. */
const growingSystems = new Map<string, Setting>([
  ['F', 'open-air'],
  ['G', 'greenhouse'],
  ['I', 'greenhouse'],
]);

const only =
  /\b(solo|solamente|unicamente|exclusiv\w+)( (autorizado|para|uso|usos|en|al|el|cultivos?|aplicacion|tratamientos?))* $/;
const never =
  /\bno (se )?(aplicar|utilizar|usar|tratar|autoriza\w*)( (su|el|uso|para|en|al|cultivos?))* $/;
/** "In greenhouses the interval will be 10 days" makes an exception. It confines nothing. */
const proviso = /\b(sera|seran|ps|plazo de seguridad|caso de|incluye|incluido|tambien|efluentes)\b/;

/** Where a use may be made: by its column, or else by its own words, or else by the product's. */
export function readSettings(row: RegisterUse, conditions: Wording): Setting[] {
  if (findCrop(conditions.crop) === null) return [...settings];

  const system = growingSystems.get(row.SistemaCultivo.toUpperCase());
  if (system) return [system];

  const { crop, use, product } = conditions;
  const candidates = [
    settingsIn([...use, toSentence(foldText(row['Plazo Seguridad']))]),
    settingsIn(
      product.filter(({ cropMentions }) =>
        cropMentions.some(({ subject }) => overlaps(subject, crop)),
      ),
    ),
    settingsIn(product.filter(({ cropMentions }) => cropMentions.length === 0)),
  ];
  return candidates.find((named) => named.length > 0) ?? [...settings];
}

function settingsIn(sentences: Sentence[]): Setting[] {
  const mentions = sentences.flatMap(({ text, settingMentions }) =>
    settingMentions.map(({ start, subject }) => ({ subject, text, before: text.slice(0, start) })),
  );
  const namedBy = (some: typeof mentions) =>
    settings.filter((setting) => some.some(({ subject }) => (subject ?? setting) === setting));

  const forbidden = namedBy(mentions.filter(({ before }) => never.test(before)));
  if (forbidden.length === 1) return settings.filter((setting) => !forbidden.includes(setting));

  const exclusive = namedBy(mentions.filter(({ before }) => only.test(before)));
  if (exclusive.length > 0) return exclusive;

  const confines = mentions.some(
    ({ subject, text }) => subject !== 'greenhouse' || !proviso.test(text),
  );
  return confines ? namedBy(mentions) : [];
}
