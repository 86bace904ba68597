import { cropName, crops } from '@notebook/domain/crops/crops';
import { stagesOf } from '@notebook/domain/crops/stages';
import { foldText } from '@notebook/domain/values/text';

import type { SearchWord, StoredValue } from '../../database/queries/searchRecords';
import type { Words } from '../../i18n/useWords';

/** Each word of a search, with the stored values that a row shows by a name which holds that word. */
export function searchWordsOf(search: string, words: Words): SearchWord[] {
  const typed = [...new Set(foldText(search).split(' '))].filter((text) => text !== '');
  const names = typed.length === 0 ? [] : namesOfValues(words);
  return typed.map((text) => ({
    text,
    values: names
      .filter(({ name }) => foldText(name).includes(text))
      .map(({ name, ...value }) => value),
  }));
}

function namesOfValues({ t, language }: Words): (StoredValue & { name: string })[] {
  const all = { returnObjects: true } as const;
  const of = (field: StoredValue['field'], names: Record<string, string>) =>
    Object.entries(names).map(([value, name]) => ({ field, value, name }));
  const cropOfEachScale = new Map(crops.map(({ scale, id }) => [scale, id]));
  const stages = [...cropOfEachScale.values()].flatMap(stagesOf);

  return [
    ...of('type', t('terms.recordTypes', all)),
    ...of('task', t('recordFields.tasks', all)),
    ...of('method', t('recordFields.methods', all)),
    ...of('species', t('recordFields.speciesNames', all)),
    ...of('measure', t('occasional.measures', all)),
    ...of('kind', t('occasional.analysisKinds', all)),
    ...of('material', t('occasional.materials', all)),
    ...crops.flatMap(({ id }) => of('crop', { [id]: cropName(id, language) })),
    ...stages.flatMap(({ label }) =>
      of('stageLabel', { [label.es]: label[language], [label.en]: label[language] }),
    ),
  ];
}
