import type { ClientQuestion } from '@notebook/domain/client-lists/readClient';
import { landUseName } from '@notebook/domain/codes/landUses';
import { cropName, plantingName } from '@notebook/domain/crops/crops';
import { schemes } from '@notebook/domain/farms/farm';
import { cardLevels } from '@notebook/domain/farms/person';
import { covers, irrigationSystems } from '@notebook/domain/farms/plot';
import { knownPartOf } from '@notebook/domain/farms/sigpac';
import type { Sowing } from '@notebook/domain/plot-lists/listedFacts';
import type { ListedRow } from '@notebook/domain/plot-lists/listReading';
import type { PlannedRow } from '@notebook/domain/plot-lists/planImport';
import { readAnsweredArea } from '@notebook/domain/plot-lists/readAreas';
import type { PlotUpdate } from '@notebook/domain/plot-lists/updateFromRow';
import { shorten } from '@notebook/domain/values/text';

import type { Words } from '../i18n/useWords';
import { describePlotChanges } from './plotChangeWords';
import { describeGrowing } from './plotWords';
import { describeAmount, joinParts } from './recordWords';

// A plot list's columns, questions and rows, before it is imported.

const mostQuoted = 60;

/** Asked about because they are wrong, and not because they were not understood. */
const checkedCodes: ClientQuestion['meaning'][] = [
  'holderTaxId',
  'personTaxId',
  'reaCode',
  'regaCode',
];

export function nameColumn(
  { heading, index }: { heading: string; index: number },
  { t }: Words,
): string {
  return shorten(heading, mostQuoted) || t('plotImport.column', { number: index + 1 });
}

export function describeQuestion(question: ClientQuestion, { t, language }: Words): string {
  const { meaning, text, about } = question;
  const what = t(`plotImport.meanings.${meaning}`);
  if (text !== '') {
    const quoted = t(
      checkedCodes.includes(meaning) ? 'plotImport.wrongCode' : 'plotImport.valueFor',
      {
        what,
        text: shorten(text, mostQuoted),
      },
    );
    return joinParts(quoted, about);
  }
  if (about === '') return t('plotImport.valueForBlank', { what });
  if (meaning === 'crop') return t('plotImport.cropOfUse', { about: landUseName(about, language) });
  return t('plotImport.valueOf', { what, about });
}

export function describeAnswer({ meaning }: ClientQuestion, answer: string, words: Words): string {
  const { t, format, language } = words;
  if (answer === '') return t('plotImport.leftOut');

  switch (meaning) {
    case 'crop':
      return cropName(answer, language);
    case 'areaHa':
    case 'sigpacAreaHa':
      return describeAmount(readAnsweredArea(answer) ?? null, 'ha', words);
    case 'from':
    case 'cardExpiry':
    case 'boughtOn':
    case 'inspectedOn':
      return format.day(answer);
    case 'cardLevel':
      return t(`crew.cardLevels.${cardLevels.find((level) => level === answer) ?? 'basic'}`);
    case 'schemes':
      return t(`terms.schemes.${schemes.find((scheme) => scheme === answer) ?? 'national'}`);
    case 'organic':
    case 'nitrateZone':
      return t(answer === 'yes' ? 'common.yes' : 'common.no');
    case 'landUse':
      return joinParts(answer, landUseName(answer, language));
    case 'cover':
      return t(`terms.covers.${covers.find((cover) => cover === answer) ?? 'open-air'}`);
    case 'irrigation': {
      const system = irrigationSystems.find((one) => one === answer);
      if (system) return t(`terms.irrigationSystems.${system}`);
      return t(answer === 'dry' ? 'plotPage.dry' : 'plots.irrigated');
    }
    default:
      return answer;
  }
}

/** A few lines with every value that the row will save. */
export function describePlannedRow(planned: PlannedRow, words: Words): string[] {
  const { t, format, language } = words;
  const { row } = planned;
  if (planned.kind === 'waiting')
    return [
      describeListed(row, words),
      joinParts(knownPartOf(row.sigpacRef), landUseName(row.landUse, language)),
    ].filter(Boolean);
  if (planned.kind === 'matched') {
    const { before, changes } = planned.update;
    const untaken = describeUntaken(planned, words);
    return [
      describeListed({ ...before, ...changes, cropText: '' }, words),
      ...describeUpdate(planned.update, words),
      ...(untaken.length > 0 ? [`${t('plotImport.differs')}:`, ...untaken] : []),
    ];
  }

  const { facts, laterSowings } = planned;
  const since = row.from ? t('plotImport.since', { day: format.day(row.from) }) : '';
  const land = joinParts(
    knownPartOf(facts.sigpacRef),
    facts.landUse ?? '',
    facts.sigpacAreaHa ? `SIGPAC ${format.exact(facts.sigpacAreaHa, 'ha')}` : '',
    facts.cadastralRef,
    facts.nitrateZone ? t('plotImport.meanings.nitrateZone') : '',
    row.outline ? t('plotImport.withOutline') : '',
  );
  return [
    joinParts(describeListed(row, words), since),
    describeGrowing(facts, words),
    land,
    ...laterSowings.map((sowing) => describeSowing(sowing, words)),
  ].filter(Boolean);
}

export function describeUpdate(update: PlotUpdate, words: Words): string[] {
  const { t } = words;
  return [
    ...(update.name === null ? [] : [`${t('common.name')} → ${update.name}`]),
    ...describePlotChanges(update.before, update.changes, words),
    ...update.laterSowings.map((sowing) => describeSowing(sowing, words)),
    ...(update.outline === null ? [] : [t('plotImport.takesOutline')]),
  ];
}

/** What the list says of a plot, and that is saved only if its values are taken. */
export function describeUntaken(
  { update, replacement }: Extract<PlannedRow, { kind: 'matched' }>,
  words: Words,
): string[] {
  const taken = describeUpdate(update, words);
  return describeUpdate(replacement(), words).filter((line) => !taken.includes(line));
}

export function describeSowing({ from, changes }: Sowing, words: Words): string {
  const { t, format, language } = words;
  const { crop = '', otherCropName = '', variety = '', areaHa } = changes;
  const name = plantingName({ crop, otherCropName }, language);
  return joinParts(
    t('plotImport.then', { crop: name, day: format.day(from) }),
    variety,
    areaHa ? format.exact(areaHa, 'ha') : '',
  );
}

function describeListed(
  row: Pick<ListedRow, 'crop' | 'otherCropName' | 'cropText' | 'areaHa'>,
  { format, language }: Words,
): string {
  const { crop, otherCropName, cropText, areaHa } = row;
  return joinParts(
    crop ? plantingName({ crop, otherCropName }, language) : cropText,
    areaHa ? format.exact(areaHa, 'ha') : '',
  );
}
