import type { LogPage } from '@notebook/domain/api/sync';
import { plotShape } from '@notebook/domain/farms/plot';
import { randomUUID } from 'node:crypto';

import type { Driver } from '../../browser/driver';
import { openDemoFarm, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { signInElsewhere } from '../signInElsewhere';
import { type Tour, visit } from '../tour';

/** The advisor, on another phone, changes the area of a plot. */
async function editElsewhere({ server }: Driver, plotName: string): Promise<void> {
  const call = await signInElsewhere(server, demoAccounts.advisor);
  const { entries }: LogPage = await (await call('GET', '/farms/demo-olive/changes')).json();

  const changes = entries
    .filter(({ table, body }) => table === 'plots' && plotShape.assert(body).name === plotName)
    .map((entry) => {
      const plot = plotShape.assert(entry.body);
      const body = { ...plot, plantings: [{ ...plot.plantings[0], areaHa: '7.1' }] };
      return {
        ...entry,
        revision: randomUUID(),
        baseRevision: entry.revision,
        updatedAt: new Date().toISOString(),
        body,
      };
    });
  await call('POST', '/farms/demo-olive/changes', { cursor: null, changes });
}

export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await openDemoFarm(app);
  await app.setOffline(true);
  await tapEach(app, 'El Llano', t('plots.edit'));
  await app.fill(t('plots.area'), '7.6');
  await tapEach(app, t('common.save'), t('plotHistory.always'), t('plotHistory.leave'));
  await back();
  await tapEach(
    app,
    `${t('terms.recordTypes.treatment')} · La Umbría`,
    t('common.edit'),
    t('common.moreDetails'),
    t('terms.efficacies.good'),
    t('common.save'),
  );
  await visit(app, t('sync.history'), 'history');
  await back();

  await editElsewhere(app, 'El Llano');
  await app.setOffline(false);
  await app.see(t('sync.attention'));
  await tap(t('sync.review'));
  await shot('needs-attention');
  await visit(app, t('sync.conflictTitle'), 'conflict');
  await back();

  await tap(t('farms.tabs.farm'));
  await visit(app, t('farms.delete'), 'delete-farm');
};
