import { openDemoFarm, openRecordForm, tapEach } from '../../browser/steps';
import { shotFrom, type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, fill } = app;
  await openDemoFarm(app);

  await openRecordForm(app, 'harvest');
  await tapEach(app, 'El Llano', /^Almazara de Ejemplo, S.L.$/, /-ELLLANO/);
  await fill(t('recordFields.harvested'), '4250');
  await fill(t('tickets.number'), '871');
  await shotFrom(app, t('recordFields.harvested'), 'first-ticket');
  await tap(t('tickets.another'));
  await shot('further-ticket');
  await shotFrom(app, t('tickets.season'), 'totals');
  await tap(t('common.done'));

  await openRecordForm(app, 'non-chemical');
  await tap('El Llano');
  await shotFrom(app, t('occasional.measure'), 'measure');
  await tap(t('measures.release'));
  await shot('organisms');
  await tap('Amblyseius swirskii');
  await app.page.keyboard.type('75');
  await shotFrom(app, t('measures.organism'), 'one-species');
  await tapEach(app, t('measures.addOrganism'), 'Adalia bipunctata');
  await app.page.keyboard.type('2');
  await tap(t('common.save'));
  await shotFrom(app, /Adalia bipunctata/, 'home');

  await visit(app, /Adalia bipunctata/, 'release');

  await openRecordForm(app, 'non-chemical');
  await tapEach(
    app,
    t('occasional.measure'),
    t('occasional.measures.basic-substances'),
    t('measures.basicSubstance'),
  );
  await fill(t('common.search'), 'Leche');
  await tap(t('measures.useTyped', { name: 'Leche' }));
  await shotFrom(app, t('occasional.measure'), 'basic-substance');
  await app.back();

  await openRecordForm(app, 'work');
  await tapEach(app, 'El Llano', t('recordFields.task'), t('recordFields.tasks.sowing'));
  await fill(t('sowing.rate'), '185');
  await shotFrom(app, t('sowing.crop'), 'sowing');
  await tapEach(app, t('sowing.origins.bought'), t('sowing.states.treated'));
  await shotFrom(app, t('recordFields.lot'), 'seed');
};
