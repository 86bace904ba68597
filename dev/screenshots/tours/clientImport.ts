import { signIn, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import type { Tour } from '../tour';

const list = [
  'Titular;NIF;Parcela;Superficie;Cultivo;ROPO;Nivel;Caducidad',
  'Ana Gil Paz;00000001R;El Soto;2,5;olivo;0123U/1;Básico;31/03/2031',
  ';;La Loma;4;cebada',
  'Luis Mora Rey;00000002X;La Umbría;3,1;almendro',
  'Hermanos Ruiz, C.B.;;Haza Larga;12;trigo blando',
];

export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await signIn(app, demoAccounts.advisor);
  await tapEach(app, t('farms.more'), t('clientImport.title'));
  await shot('start');
  await app.fill(t('plotImport.paste'), list.join('\n'));
  await tap(t('plotImport.read'));
  await app.see(t('clientImport.layout'));
  await shot('preview');
  await app.scroll(2000);
  await shot('clients');
  await tap('Ana Gil Paz');
  await shot('client');
  await tap(t('common.done'));
  await tap(t('clientImport.import', { count: 2 }));
  await app.see(t('clientImport.nothingNew'));
  await shot('after');
};
