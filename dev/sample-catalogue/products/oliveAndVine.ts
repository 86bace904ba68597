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

export const oliveAndVine: SampleProduct[] = [
  {
    ...solid(10, 'Muestra Cobre 50 WP', 'Oxicloruro de cobre'),
    formulation: 'Oxicloruro de cobre 50% (expr. en Cu) [WP] P/P',
    otherNames: ['Muestra Azul'],
    uses: [
      against(pests.peacockSpot, 'olive', dose(0.15, 0.3, '%'), limits(14, 3, 14), organic, {
        maxPerHa: 3,
        label: { sprayVolume: '800-1.000 l/ha', conditions: 'No superar 3 kg/ha por aplicación.' },
      }),
      against(pests.vineDownyMildew, 'vine', dose(0.2, 0.3, '%'), limits(21, 4, 7), organic),
      against(pests.lateBlight, 'potato', dose(1.5, 2, 'kg/ha'), limits(14, 4, 7), organic, {
        maxCopperPerYear: 4,
        ...saying({ maxCopperPerYear: 'No superar 4 kg de cobre por hectárea y año.' }),
      }),
      against(pests.lateBlight, 'tomato', dose(0.15, 0.25, '%'), limits(10, 4, 7), organic, {
        setting: 'open-air',
      }),
      against(pests.lateBlight, 'tomato', dose(0.15, 0.25, '%'), limits(3, 4, 7), organic, {
        setting: 'greenhouse',
      }),
    ],
  },
  {
    ...solid(11, 'Muestra Repilo 50 WG', 'Kresoxim-metil'),
    uses: [
      against(pests.peacockSpot, 'olive', dose(10, 20, 'g/hl'), noInterval, {
        maxApps: 2,
        label: { stage: 'Entre la cosecha y la floración' },
      }),
      against(pests.peacockSpot, 'olive', dose(10, 15, 'g/hl'), limits(30, 1), {
        label: { stage: 'Con fruto en el árbol' },
      }),
    ],
  },
  {
    ...liquid(12, 'Muestra Cebo Mosca CB', 'Spinosad'),
    uses: [
      against(pests.oliveFly, 'olive', dose(1, 1.2, 'l/ha'), limits(7, 4, 7), organic, {
        label: { method: 'Pulverización cebo, en parcheo' },
      }),
      against(pests.fruitFly, 'citrus', dose(1, 1.5, 'l/ha'), limits(3, 4, 7), organic),
    ],
  },
  {
    ...solid(13, 'Muestra Bacillus 32 WG', 'Bacillus thuringiensis kurstaki'),
    uses: [
      against(pests.oliveMoth, 'olive', dose(0.5, 1, 'kg/ha'), noInterval, organic, { maxApps: 3 }),
      against(pests.grapeMoth, 'vine', dose(0.5, 1, 'kg/ha'), noInterval, organic, { maxApps: 6 }),
      against(pests.tomatoMoth, 'tomato', dose(50, 100, 'g/hl'), noInterval, organic),
    ],
  },
  {
    ...solid(14, 'Muestra Olivar 20 SP', 'Acetamiprid'),
    uses: [
      against(pests.oliveFly, 'olive', dose(25, 50, 'g/hl'), limits(28, 2, 14), {
        lowestDose: 15,
        notInFlower: true,
        volumeMaxLHa: 1200,
        ...saying({
          lowestDose: 'En mezcla con un cebo, rebajar la dosis a 15 g/hl.',
          notInFlower: 'No aplicar durante la floración.',
          volume: 'No pasar de 1.200 l/ha de caldo.',
        }),
      }),
      against(pests.oliveMoth, 'olive', dose(25, 30, 'g/hl'), limits(28, 2, 14)),
    ],
  },
  {
    ...liquid(15, 'Muestra Ruedos 36 SL', 'Glifosato'),
    uses: ['olive', 'vine', 'citrus', 'almond'].map((crop) =>
      against(pests.weeds, crop, dose(2, 6, 'l/ha'), limits(7, 2, 28), {
        splitDose: true,
        fullDoseOnce: true,
        label: { conditions: 'Una aplicación de hasta 6 l/ha, o dos de hasta 3 l/ha cada una.' },
      }),
    ),
  },
  {
    ...solid(16, 'Muestra Trampa RB', 'Deltametrín'),
    measure: 'units',
    uses: [
      against(pests.oliveFly, 'olive', dose(20, 40, 'units/ha'), noInterval, organic, {
        label: { dose: '20 - 40 trampas/ha' },
      }),
      against(pests.fruitFly, 'citrus', dose(50, 80, 'units/ha'), noInterval, organic, {
        label: { dose: '50 - 80 trampas/ha' },
      }),
    ],
  },
  {
    ...solid(17, 'Muestra Azufre 80 WG', 'Azufre'),
    uses: [
      against(pests.vinePowderyMildew, 'vine', dose(2, 8, 'kg/ha'), limits(5, 8, 7), organic),
      against(pests.tomatoPowderyMildew, 'tomato', dose(0.2, 0.5, '%'), limits(3, 5, 7), organic),
      against(pests.septoria, 'wheat', dose(4, 6, 'kg/ha'), limits(35, 2, 14), organic),
    ],
  },
  {
    ...solid(18, 'Muestra Difusor Lobesia VP', 'Feromona de Lobesia botrana'),
    measure: 'units',
    uses: [
      against(pests.grapeMoth, 'vine', dose(500, 500, 'units/ha'), noInterval, organic, {
        maxApps: 1,
        label: { dose: '500 difusores/ha', stage: 'Antes del primer vuelo' },
      }),
    ],
  },
  {
    ...liquid(19, 'Muestra Oídio 10 EC', 'Penconazol'),
    uses: [
      against(pests.vinePowderyMildew, 'vine', dose(0.02, 0.04, '%'), limits(14, 3, 10), {
        maxPerHa: 0.3,
        label: { conditions: 'No superar 0,3 l/ha por aplicación.' },
      }),
    ],
  },
  {
    ...solid(20, 'Muestra Mildiu Doble WG', 'Cimoxanilo', 'Folpet'),
    uses: [against(pests.vineDownyMildew, 'wine-grape', dose(1.5, 3, 'kg/ha'), limits(28, 3, 10))],
  },
  {
    ...solid(21, 'Muestra Botritis 50 WG', 'Fenhexamida'),
    uses: [
      against(pests.greyMould, 'wine-grape', dose(1, 1.5, 'kg/ha'), limits(21, 2, 14)),
      against(pests.greyMould, 'table-grape', dose(1, 1.5, 'kg/ha'), limits(14, 2, 14)),
    ],
  },
  {
    ...liquid(22, 'Muestra Floración 24 SC', 'Tebufenocida'),
    uses: [
      against(pests.grapeMoth, 'vine', dose(0.5, 0.6, 'l/ha'), {
        maxApps: 2,
        label: { safetyInterval: 'HASTA BBCH 69' },
      }),
    ],
  },
];
