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

export const vegetables: SampleProduct[] = [
  {
    ...liquid(23, 'Prueba Invernadero 10 EC', 'Piriproxifén'),
    uses: [
      against(pests.whitefly, 'tomato', dose(50, 75, 'ml/hl'), limits(3, 2, 10), {
        setting: 'greenhouse',
        label: { conditions: 'Solo en invernadero.' },
      }),
    ],
  },
  {
    ...solid(24, 'Prueba Tuta 35 WG', 'Clorantraniliprol'),
    uses: [
      against(pests.tomatoMoth, 'tomato', dose(8.5, 11.5, 'g/hl'), limits(1, 2, 7), {
        maxPerHa: 0.12,
        label: { conditions: 'No superar 120 g/ha por aplicación.' },
      }),
    ],
  },
  {
    ...liquid(25, 'Prueba Jabón 48 SL', 'Sales potásicas de ácidos grasos'),
    uses: [
      against(pests.whitefly, 'tomato', dose(1, 2, '%'), noInterval, organic, { maxApps: 5 }),
      against(pests.aphids, 'tomato', dose(1, 2, '%'), noInterval, organic, { maxApps: 5 }),
      against(pests.aphids, 'almond', dose(1, 2, 'l/hl'), noInterval, organic, { maxApps: 3 }),
    ],
  },
  {
    ...liquid(26, 'Prueba Huerta 25 SC', 'Azoxistrobin'),
    uses: [
      against(pests.tomatoPowderyMildew, 'tomato', dose(0.8, 1, 'l/ha'), limits(10, 3, 7), {
        label: { safetyInterval: '3 en fresco, 10 para industria' },
      }),
    ],
  },
  {
    ...solid(27, 'Prueba Caracoles GB', 'Fosfato férrico'),
    uses: ['tomato', 'potato', 'citrus'].map((crop) =>
      against(pests.snails, crop, dose(0.5, 0.7, 'g/m2'), noInterval, organic, {
        maxApps: 4,
        label: { method: 'Esparcir sobre el suelo' },
      }),
    ),
  },
  {
    ...liquid(28, 'Prueba Escarabajo 48 SC', 'Spinosad'),
    uses: [against(pests.potatoBeetle, 'potato', dose(50, 75, 'ml/ha'), limits(7, 2, 10), organic)],
  },
  {
    ...liquid(29, 'Prueba Mildiu 25 SC', 'Mandipropamid'),
    uses: [
      against(pests.lateBlight, 'potato', dose(0.4, 0.6, 'l/ha'), limits(3, 4, 7)),
      against(pests.lateBlight, 'tomato', dose(0.4, 0.6, 'l/ha'), limits(3, 4, 7), {
        setting: 'open-air',
      }),
    ],
  },
  {
    ...solid(30, 'Prueba Suelo 0,5 GR', 'Teflutrín'),
    uses: [
      against(pests.wireworms, 'potato', dose(10, 15, 'kg/ha'), noInterval, {
        maxApps: 1,
        beforeCrop: true,
        quotes: { beforeCrop: 'Incorporar a la línea de siembra' },
        label: { method: 'Incorporar a la línea de siembra' },
      }),
    ],
  },
  {
    ...solid(31, 'Prueba Botritis Doble WG', 'Ciprodinil', 'Fludioxonil'),
    uses: [
      against(pests.greyMould, 'tomato', dose(60, 100, 'g/hl'), limits(7, 3, 10), {
        maxPerSeasonHa: 3,
        sharedCount: { substances: ['Ciprodinil'], maxApps: 3, per: null },
        ...saying({
          maxPerSeasonHa: 'No superar 3 kg/ha por campaña.',
          sharedCount: 'No más de 3 aplicaciones por campaña de productos con ciprodinil.',
        }),
      }),
    ],
  },
];
