import { pests } from '../pests';
import {
  against,
  dose,
  limits,
  liquid,
  noInterval,
  type SampleProduct,
  solid,
} from '../sampleProduct';

/** As short as a product can be: every field that it lacks is optional. */
const shortestProduct: SampleProduct = {
  regNo: 'ES-00000',
  name: 'Sample 25 EC',
  status: 'authorised',
  uses: [
    {
      crop: 'wheat',
      pest: 'aphids',
      doseMin: 1,
      doseMax: 2,
      unit: 'l/ha',
      safetyDays: 21,
      maxApps: 2,
    },
  ],
};

export const cerealsAndPasture: SampleProduct[] = [
  shortestProduct,
  {
    ...liquid(1, 'Ejemplo Roya 25 EW', 'Tebuconazol'),
    otherNames: ['Ejemplo Espiga'],
    uses: [
      against(pests.rust, 'wheat', dose(0.75, 1, 'l/ha'), limits(35, 2, 21)),
      against(pests.septoria, 'wheat', dose(1, 1, 'l/ha'), limits(35, 2, 21)),
      against(pests.scald, 'barley', dose(0.75, 1, 'l/ha'), limits(35, 1)),
    ],
  },
  {
    ...solid(2, 'Ejemplo Hoja Ancha 50 SG', 'Tribenurón-metil'),
    uses: [
      against(pests.broadleafWeeds, 'winter-cereals', dose(20, 37.5, 'g/ha'), noInterval, {
        maxApps: 1,
        stageMin: 13,
        stageMax: 39,
        volumeMinLHa: 200,
        volumeMaxLHa: 400,
        label: {
          stage: 'Desde 3 hojas hasta hoja bandera (BBCH 13-39)',
          sprayVolume: '200-400 l/ha',
        },
      }),
    ],
  },
  {
    ...liquid(3, 'Ejemplo Vallico 6 EC', 'Pinoxadén'),
    uses: [
      against(pests.grassWeeds, 'winter-cereals', dose(0.5, 1, 'l/ha'), noInterval, {
        maxApps: 1,
        exceptCrops: ['oats'],
        label: { conditions: 'Excepto avena.' },
      }),
    ],
  },
  {
    ...liquid(4, 'Ejemplo Pulgón 10 CS', 'Lambda cihalotrín'),
    uses: [
      against(pests.aphids, 'winter-cereals', dose(50, 75, 'ml/ha'), limits(30, 2, 14)),
      against(pests.aphids, 'almond', dose(10, 20, 'ml/hl'), limits(7, 2, 14)),
      against(pests.aphids, 'potato', dose(75, 75, 'ml/ha'), limits(14, 2, 10)),
    ],
  },
  {
    ...liquid(5, 'Ejemplo Retirado 48 EC', 'Clorpirifos'),
    status: 'withdrawn',
    withdrawnOn: '2020-02-16',
    uses: [
      against(pests.aphids, 'wheat', dose(1, 1.5, 'l/ha'), limits(21, 1)),
      against(pests.oliveMoth, 'olive', dose(0.15, 0.2, '%'), limits(21, 1)),
      against(pests.redScale, 'citrus', dose(0.15, 0.2, '%'), limits(21, 1)),
    ],
  },
  {
    ...solid(6, 'Ejemplo Caducado 80 WP', 'Mancozeb'),
    expiry: '2022-01-04',
    uses: [
      against(pests.rust, 'wheat', dose(2, 2, 'kg/ha'), limits(28, 2)),
      against(pests.vineDownyMildew, 'vine', dose(0.2, 0.25, '%'), limits(28, 4)),
      against(pests.lateBlight, 'potato', dose(2, 2, 'kg/ha'), limits(7, 4)),
    ],
  },
  {
    ...liquid(7, 'Ejemplo Semilla 2,5 FS', 'Fludioxonil'),
    uses: [
      against(pests.bunt, 'winter-cereals', dose(150, 200, 'ml/100kg'), noInterval, {
        maxApps: 1,
        label: { method: 'Tratamiento de semillas' },
      }),
    ],
  },
  {
    ...liquid(8, 'Ejemplo Pradera 20 EC', 'Fluroxipir'),
    uses: [
      against(pests.broadleafWeeds, 'pasture', dose(0.75, 1.5, 'l/ha'), noInterval, {
        maxApps: 1,
        grazingDays: 15,
        label: { conditions: 'El ganado no debe entrar hasta pasados 15 días.' },
      }),
      against(pests.broadleafWeeds, 'winter-cereals', dose(0.75, 1, 'l/ha'), noInterval, {
        maxApps: 1,
      }),
    ],
  },
  {
    ...liquid(9, 'Ejemplo Zarzas 48 EC', 'Triclopir'),
    uses: [
      against(pests.woodyWeeds, 'pasture', noInterval, {
        grazingDays: 21,
        label: {
          dose: 'Según el porte de la mata, sin pasar de 2 l/ha',
          conditions: 'Aplicar solo en rodales. Mantener fuera el ganado durante 21 días.',
        },
      }),
    ],
  },
];
