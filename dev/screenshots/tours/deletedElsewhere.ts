import type { LogPage } from '@notebook/domain/api/sync';
import { randomUUID } from 'node:crypto';

import type { Driver } from '../../browser/driver';
import { openDemoFarm, tapEach } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { signInElsewhere } from '../signInElsewhere';
import { type Tour, visit } from '../tour';

async function deleteElsewhere({ server }: Driver, tables: string[]): Promise<void> {
  const call = await signInElsewhere(server, demoAccounts.advisor);
  const { entries }: LogPage = await (await call('GET', '/farms/demo-olive/changes')).json();

  const changes = entries
    .filter(({ table }) => tables.includes(table))
    .map((entry) => ({
      ...entry,
      revision: randomUUID(),
      baseRevision: entry.revision,
      deleted: true,
    }));
  await call('POST', '/farms/demo-olive/changes', { cursor: null, changes });
}

/** Plots, people and machines that records cite, after another phone has deleted them. */
export const tour: Tour = async (app) => {
  const { t, shot } = app;
  await deleteElsewhere(app, ['plots', 'people', 'machines']);
  await openDemoFarm(app);
  await app.scroll(250);
  await shot('farm-home');
  await visit(app, t('plots.seeAll'), 'plots');
  await tapEach(app, t('farms.tabs.farm'), t('crew.title'));
  await shot('crew');
  await visit(app, t('crew.archived'), 'person');
};
