import { metresFrom } from '@notebook/domain/outlines/ground';
import { writeDecimal } from '@notebook/domain/values/language';

import type { TutorialId } from '../../app/src/routes';
import type { Driver } from '../browser/driver';
import {
  addFarm,
  addOlivePlot,
  openDemoFarm,
  openRecordForm,
  signIn,
  signUp,
  tapEach,
} from '../browser/steps';
import { demoAccounts } from '../demoAccounts';
import { districtCentre, districtEnclosures } from '../district/district';

/** `begin` is not filmed. Each scene is filmed under the caption of the same place in the tutorial. */
export type Script = {
  begin(app: Driver): Promise<void>;
  scenes: ((app: Driver) => Promise<unknown>)[];
};

const fromCentre = metresFrom(districtCentre);
/** The review asks nothing about a lasting crop, whatever the year of the recording. */
const olivesInSight = districtEnclosures
  .filter(({ centre, landUse }) => landUse === 'OV' && Math.hypot(...fromCentre(centre)) < 300)
  .slice(0, 3)
  .map(({ centre }) => centre);

async function openEmptyFarm(app: Driver): Promise<void> {
  await signUp(app, 'farmer');
  await addFarm(app, 'La Vega');
  await app.tap('La Vega');
}

async function tapOlives(app: Driver, count: number): Promise<void> {
  for (const centre of olivesInSight.slice(0, count)) await app.tapMap(centre);
}

const scripts: Record<TutorialId, Script> = {
  'first-farm': {
    begin: (app) => signUp(app, 'farmer'),
    scenes: [
      (app) => app.see(app.t('farms.emptyTitle')),
      (app) => addFarm(app, 'La Vega'),
      (app) => app.tap('La Vega').then(() => addOlivePlot(app, 'El Cerro')),
      (app) => app.see('El Cerro'),
    ],
  },

  map: {
    begin: (app) => openEmptyFarm(app).then(() => app.standAt(districtCentre)),
    scenes: [
      (app) => tapEach(app, app.t('plotMap.open'), app.t('plotMap.goToMe')),
      (app) => tapOlives(app, 3),
      async (app) => {
        await tapEach(app, app.t('plotMap.review'), app.t('plotMap.add', { count: 3 }));
        // The message would cover the map's legend in the next scenes.
        await app.page.getByText(app.t('plotMap.added', { count: 3 })).waitFor({ state: 'hidden' });
      },
      (app) => tapEach(app, app.t('farms.tabs.farm'), app.t('farmMap.title')),
      (app) => app.tap(app.t('farmMap.pick')).then(() => tapOlives(app, 2)),
    ],
  },

  treatment: {
    begin: (app) => openDemoFarm(app),
    scenes: [
      (app) => openRecordForm(app, 'treatment'),
      (app) => tapEach(app, 'El Llano', app.t('common.next')),
      async (app) => {
        await app.fill(app.t('assistant.search'), 'cobre');
        await tapEach(app, 'Muestra Cobre 50 WP');
      },
      async (app) => {
        await app.fill(app.t('treatments.dose'), writeDecimal('0.3', app.language));
        await app.tap(app.t('common.next'));
      },
      (app) => app.scroll(420).then(() => app.tap(app.t('common.save'))),
    ],
  },

  'incidents-and-traps': {
    begin: (app) => openDemoFarm(app),
    scenes: [
      (app) => tapEach(app, app.t('farms.tabs.incidents'), app.t('incidents.new')),
      async (app) => {
        await tapEach(app, 'El Llano', app.t('incidents.kinds.pest'), app.t('incidents.severity2'));
        await app.fill(
          app.t('incidents.description'),
          { es: 'Aceituna picada', en: 'Stung olives' }[app.language],
        );
        await app.tap(app.t('common.save'));
      },
      (app) =>
        tapEach(
          app,
          app.t('farms.tabs.farm'),
          app.t('farms.monitoring'),
          app.t('monitoring.round'),
        ),
      async (app) => {
        await app.fill(app.t('monitoring.catches'), '6');
        await app.tap(app.t('monitoring.next'));
        await app.fill(app.t('monitoring.catches'), '27');
        await app.tap(app.t('common.save'));
      },
      (app) => app.tap('Mosquero 2'),
    ],
  },

  offline: {
    begin: (app) => openDemoFarm(app, 'Finca La Campiña').then(() => app.setOffline(true)),
    scenes: [
      async (app) => {
        await openRecordForm(app, 'work');
        await tapEach(
          app,
          'El Ruedo',
          app.t('recordFields.task'),
          app.t('recordFields.tasks.weeding'),
          app.t('common.save'),
        );
      },
      (app) => app.see(app.t('sync.states.local')),
      (app) => app.setOffline(false).then(() => app.see(app.t('sync.upToDate'))),
    ],
  },

  advisor: {
    begin: openEmptyFarm,
    scenes: [
      (app) => tapEach(app, app.t('farms.tabs.farm'), app.t('access.title')),
      (app) => app.tap(app.t('access.invites.advisor')),
      async (app) => {
        const code = await app.page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();
        await app.reinstall();
        await signIn(app, demoAccounts.advisor);
        await app.tap(app.t('farms.link'));
        await app.fill(app.t('access.code'), code);
        await tapEach(app, app.t('common.next'), app.t('access.link'));
      },
      (app) => app.scroll(860),
    ],
  },

  export: {
    begin: (app) => openDemoFarm(app, 'Viña Las Lomas', 'advisor'),
    scenes: [
      (app) => tapEach(app, app.t('farms.tabs.farm'), app.t('farms.check')),
      (app) => app.back().then(() => app.tap(app.t('farms.export'))),
      (app) => tapEach(app, 'CSV', 'PDF'),
      (app) => app.see(app.t('exporting.share')),
    ],
  },
};

export function scriptOf(id: TutorialId): Script {
  return scripts[id];
}
