import { leafPicture } from '../../browser/driver';
import { openDemoFarm, tapEach } from '../../browser/steps';
import { type Tour, visit } from '../tour';

export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await openDemoFarm(app);
  await tapEach(app, t('farms.tabs.farm'), t('farms.monitoring'));
  await shot('traps');
  await visit(app, 'Mosquero 1', 'trap');
  await visit(app, t('monitoring.round'), 'round');
  await visit(app, t('monitoring.add'), 'trap-form');
  await back();

  await tapEach(
    app,
    t('farms.tabs.incidents'),
    t('incidents.new'),
    'El Llano',
    t('incidents.kinds.pest'),
    t('incidents.severity3'),
  );
  await app.fill(t('incidents.description'), 'Aceituna picada en la linde sur.');
  await app.pickFiles(t('photos.gallery'), leafPicture);
  await app.see(t('photos.numbered', { number: 1 }));
  await shot('incident-form');
  await tap(t('common.save'));
  await shot('incidents');
  await tap('Aceituna picada en la linde sur.');
  await shot('incident');
  await tap(t('photos.numbered', { number: 1 }));
  await shot('photo');
  await tap(t('common.close'));
  await back();

  await tap(t('farms.tabs.messages'));
  await app.fill(t('messages.message'), 'Mañana lo trato.');
  await shot('messages');
};
