import { readFileSync } from 'node:fs';

import { notebookFields } from '../siex/descriptorFields';
import { officialFile } from './officialData';

const rows = readFileSync(officialFile('data', 'siex', 'cue-descriptor-3.11.4.txt'), 'utf8')
  .replace('Se quita cantidad y unidad|', '')
  .split('\n')
  .map((line) => ({
    name: /^\w*/.exec(line)[0],
    isRequired: ['*', '1', '1..n'].includes(line.split('|')[1]),
    format: /\|((?:string|number) ?\([\d,]+\)|date|boolean)/i
      .exec(line)?.[1]
      .replace(' ', '')
      .toLowerCase(),
  }));

/** A group's own rows, each with its place, without those of the groups inside it. */
function fieldsOfGroup(start) {
  const fields = [];
  for (let place = start + 1, depth = 0; depth >= 0; place++) {
    const row = rows[place];
    // `TratamFito` is never closed.
    if (row.name === 'Fertilizacion') break;
    if (row.name && depth === 0) fields.push({ ...row, place });
    if (!row.format) depth += row.name ? 1 : -1;
  }
  return fields;
}

function differences(shape, official, path) {
  const ours = [shape].flat()[0];
  if (official === undefined) return [`${path} is not in the Descriptor`];
  if (typeof ours === 'string')
    return ours === official.format ? [] : [`${path} is ${official.format}`];

  const fields = fieldsOfGroup(official.place);
  return [
    ...fields
      .filter(({ name, isRequired }) => isRequired && !ours[`${name}*`])
      .map(({ name }) => `${path} needs ${name}`),
    ...Object.entries(ours).flatMap(([key, inner]) => {
      const name = key.replace('*', '');
      return differences(
        inner,
        fields.find((field) => field.name === name),
        `${path}.${name}`,
      );
    }),
  ];
}

test('our checker has the Descriptor’s keys, lengths and required fields, and one key of the schema’s', () => {
  const { DatosExplotacion, ActividadesExplotacion, ...header } = notebookFields;
  const blocks = { CUADERNO: header, ...DatosExplotacion, ...ActividadesExplotacion };

  const found = Object.entries(blocks).flatMap(([block, shape]) =>
    differences(shape, { place: rows.findIndex(({ name }) => name === block) }, block),
  );

  expect(found).toEqual(['TratamFito.ProductosFito.MateriaActiva is not in the Descriptor']);
});
