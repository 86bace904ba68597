import { openDemoFarm } from '../../browser/steps';
import type { Tour } from '../tour';

const list = [
  'Nombre;Superficie;Cultivo;Polígono;Parcela;Recinto;Riego;Socio',
  'El Soto;2,5;olivo;4;77;1;goteo;118',
  'La Loma;4;cereal de invierno mixto;4;78;1;secano;118',
  'Huerta;;tomate;4;79;2;a ratos;118',
  'La Umbría;3,1;almendro;;;;secano;118',
];

const twoHolders = [
  'Titular;NIF;Nombre;Superficie;Cultivo',
  'Ana Gil Paz;00000001R;El Soto;2,5;olivo',
  'Luis Mora Rey;00000002W;La Loma;4;cebada',
];

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app);
  await tap(t('farms.tabs.farm'));
  await tap(t('terms.plots'));
  await tap(t('plots.import'));
  await shot('start');
  await app.fill(t('plotImport.paste'), list.join('\n'));
  await tap(t('plotImport.read'));
  await shot('preview');
  await tap(t('plotImport.columns'));
  await shot('columns');
  await tap(t('plotImport.columns'));
  await app.scroll(420);
  await shot('questions');
  await tap(t('plotImport.noReference'));
  await tap(t('plotImport.valueOf', { what: t('plotImport.meanings.areaHa'), about: 'Huerta' }));
  await shot('answer');
  await tap(t('common.close'));
  await app.scroll(2000);
  await shot('rows');
  await tap('La Umbría');
  await shot('match');
  await tap(t('common.done'));
  await tap('El Soto');
  await shot('new');
  await tap(t('common.done'));
  await tap(t('plotImport.another'));
  await app.fill(t('plotImport.paste'), twoHolders.join('\n'));
  await tap(t('plotImport.read'));
  await shot('holders');
};
