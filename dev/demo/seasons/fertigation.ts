import { areaOn } from '@notebook/domain/farms/plot';
import { commonFertilisers } from '@notebook/domain/records/commonFertilisers';
import { fortnightOf } from '@notebook/domain/records/dayRange';
import { partsOfFertigation } from '@notebook/domain/records/fertigation';
import { type RecipeBody, type Salt, saltShape } from '@notebook/domain/records/recipe';
import type { Day } from '@notebook/domain/values/day';
import type { Decimal } from '@notebook/domain/values/decimal';

import { type Block, documentNumber } from './jobs';
import type { Season } from './season';

function salt(id: string, amount: Decimal): Salt {
  const fertiliser = commonFertilisers.find((candidate) => candidate.id === id);
  return saltShape.assert({
    ...fertiliser?.composition,
    product: fertiliser?.name.es,
    supplier: 'Suministros de Ejemplo, S.L.',
    supplierCode: 'B00000018',
    amount,
  });
}

type DailyRecipe = Omit<RecipeBody, 'plotIds'>;

const daily = { dayCount: 1, waterPer: 'hectare', saltsPer: 'litre' } as const;

export const youngTomato: DailyRecipe = {
  ...daily,
  name: 'Arranque',
  water: '14',
  salts: [salt('calcium-nitrate', '0.25'), salt('monopotassium-phosphate', '0.15')],
};

export const fruitingTomato: DailyRecipe = {
  ...daily,
  name: 'Engorde',
  water: '16',
  salts: [
    salt('calcium-nitrate', '0.25'),
    salt('potassium-nitrate', '0.3'),
    salt('magnesium-nitrate', '0.06'),
    salt('phosphoric-acid', '0.03'),
  ],
};

/** One job, from that day to the end of its fortnight. */
export function fertigate(day: string, recipe: DailyRecipe): Season {
  const partsOn = (block: Block, date: Day) =>
    partsOfFertigation({
      ...recipe,
      date,
      endDate: fortnightOf(date).end,
      isDaily: true,
      plotIds: block.plots.map(({ id }) => id),
      areaHa: areaOn(block.plots, date),
      notes: '',
      confirmations: [],
      method: 'drip-fertigation',
      source: 'ground',
      waterNitrogen: '6',
      waterPhosphorus: '0.2',
      operatorId: block.personId,
      recipeName: recipe.name,
    });

  return Array.from({ length: recipe.salts.length + 1 }, (_, index) => [
    day,
    (block, date) => {
      const [water, ...salts] = partsOn(block, date);
      return { ...(salts[index - 1] ?? water), jobId: documentNumber('fertigation-', block, date) };
    },
  ]);
}
