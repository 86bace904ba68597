import { render, screen } from '@testing-library/react-native';

import { createAccountStore } from '../../../app/src/api/account';
import { keepSignIn } from '../../../app/src/api/credentials';
import { App } from '../../../app/src/App';
import { openLocalData } from '../../../app/src/database/localData';
import { selectRows } from '../../../app/src/database/readRows';
import { serverIdOf } from '../../../server/src/database/queries/serverIdOf';
import { aCampaign, aFarm, aPlot } from '../builders';
import { saveRows } from '../localData';
import { startTestServer } from '../testServer';
import { tap } from './gestures';
import { createTestPhone } from './testPhone';

/** A phone that is signed in, with the app not yet started. */
export async function signedInPhone({
  server,
  email = 'farmer@example.com',
  language = 'en',
  ...profile
} = {}) {
  const phone = createTestPhone(server ?? (await startTestServer()), { language });
  const { token, user } = await phone.server.signIn(email, { language, ...profile });
  const reply = { token, user, serverId: serverIdOf(phone.server.db) };
  await keepSignIn({ ...phone, account: createAccountStore(phone) }, reply, phone.server.url);
  return { ...phone, user };
}

/** Saves rows, given by table, as this phone's user would have. Call it before `launch`. */
export function seed(phone, rowsByTable) {
  saveRows(openLocalData(phone, phone.user.id), rowsByTable);
}

export function rowsOn(phone, table) {
  return selectRows(openLocalData(phone, phone.user.id).db, table);
}

/** Starts the app, after killing whichever one was running. */
export function launch(phone) {
  if (!screen.isDetached) screen.unmount();
  render(<App services={phone} />);
}

/** The app on Farm home. Unless the rows say otherwise: La Vega in 2027, with 2.5 ha of wheat. */
export async function openFarm(rows = {}, phone?) {
  const used = phone ?? (await signedInPhone());
  const all = { farms: [aFarm()], campaigns: [aCampaign()], plots: [aPlot()], ...rows };
  seed(used, all);
  launch(used);
  await tap(all.farms[0].name);
  return used;
}
