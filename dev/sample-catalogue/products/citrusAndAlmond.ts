import { pests } from '../pests';
import {
  against,
  dose,
  limits,
  liquid,
  noInterval,
  organic,
  type SampleProduct,
  saying,
  solid,
} from '../sampleProduct';

export const citrusAndAlmond: SampleProduct[] = [
  {
    ...liquid(32, 'Ficticio Aceite 83 EC', 'Aceite de parafina'),
    uses: [
      against(pests.redScale, 'citrus', dose(1, 1.5, '%'), noInterval, organic, {
        maxApps: 2,
        sulphurOilGapDays: 30,
        ...saying({ sulphurOilGapDays: 'Dejar 30 días entre este producto y un azufre.' }),
      }),
    ],
  },
  {
    ...liquid(33, 'Ficticio Piojo 10 EC', 'Piriproxifén'),
    uses: [
      against(pests.redScale, 'citrus', dose(0.05, 0.075, '%'), limits(30, 1), {
        exceptCrops: ['lemon'],
        maxPerHa: 1.5,
        label: { conditions: 'Excepto limonero. No superar 1,5 l/ha.' },
      }),
    ],
  },
  {
    ...solid(34, 'Ficticio Brotes 50 WG', 'Flonicamid'),
    uses: [against(pests.aphids, 'citrus', dose(0.004, 0.005, '%'), limits(60, 2, 21))],
  },
  {
    ...liquid(35, 'Ficticio Naranjo 28 EC', 'Etofenprox'),
    uses: [against(pests.fruitFly, 'orange', dose(0.4, 0.6, 'l/ha'), limits(14, 1))],
  },
  {
    ...solid(36, 'Ficticio Monilia Doble WG', 'Boscalida', 'Piraclostrobin'),
    uses: [
      against(pests.brownRot, 'almond', dose(0.75, 1, 'kg/ha'), limits(28, 2, 10)),
      against(pests.redLeafBlotch, 'almond', dose(1, 1, 'kg/ha'), limits(28, 2, 10)),
    ],
  },
  {
    ...liquid(37, 'Ficticio Mancha Ocre 25 EC', 'Difenoconazol'),
    uses: [against(pests.redLeafBlotch, 'almond', dose(30, 50, 'ml/hl'), limits(30, 3, 14))],
  },
  {
    ...liquid(38, 'Ficticio Avispilla 2,5 EC', 'Deltametrín'),
    uses: [against(pests.almondWasp, 'almond', dose(0.3, 0.5, 'l/ha'), limits(30, 2, 14))],
  },
  {
    ...liquid(39, 'Ficticio Retirado 10 SC', 'Spirotetramat'),
    status: 'withdrawn',
    uses: [
      against(pests.redScale, 'citrus', dose(0.045, 0.075, '%'), limits(14, 2, 21)),
      against(pests.aphids, 'almond', dose(1, 1.5, 'l/ha'), limits(14, 2, 14)),
    ],
  },
];
