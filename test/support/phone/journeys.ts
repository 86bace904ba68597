import { waitFor } from '@testing-library/react-native';

import { createAccountStore } from '../../../app/src/api/account';
import { createApi } from '../../../app/src/api/client';
import { credentialsOf, forgetSignIn } from '../../../app/src/api/credentials';
import { openLocalData } from '../../../app/src/database/localData';
import { createSyncer } from '../../../app/src/sync/syncer';
import { linkAdvisor } from '../../../server/src/database/queries/members';
import { aCampaign, aFarm, aPlot } from '../builders';
import { aProduct, aRelease, installCatalogue } from '../catalogue';
import { launch, openFarm, seed, signedInPhone } from './app';
import { fill, see, tap } from './gestures';

/** Farm home, on a phone that has these products in its catalogue. */
export async function openFarmWithCatalogue(
  { products = [aProduct()], ...rows } = {},
  options = {},
) {
  const phone = await signedInPhone(options);
  await installCatalogue(phone, aRelease({ products }));
  return openFarm(rows, phone);
}

export async function startRecord(type) {
  await tap('Add record');
  await tap(type);
}

/** From Farm home, on a farm with one plot, to the assistant's dose step with the dose typed. */
export async function typeDose(dose, product = 'Sample 25 EC') {
  await startRecord('Treatment');
  await tap(product);
  await fill('Dose', dose);
}

export const advisorProfile = {
  email: 'advisor@example.com',
  displayName: 'Advisor',
  role: 'advisor',
  taxId: '00000001R',
  ropoNumber: '010000001AS',
};

/** One whole sync with no app running, as on a phone that the test is not looking at. */
export async function syncUnseen(phone) {
  const stores = { ...phone, account: createAccountStore(phone) };
  const credentials = credentialsOf(phone.user.id, stores, phone.server.url);
  const api = createApi(phone.network, phone.server.url, credentials);
  const syncer = createSyncer({ ...phone, api, local: openLocalData(phone, phone.user.id) });
  await syncer.syncNow();
  expect(syncer.status.getState().failure).toBeNull();
}

/** La Vega on its owner's phone and on a linked advisor's, both synced, with no app running. */
export async function linkedPhones({ products = [aProduct()], ...rows } = {}) {
  const farmer = await signedInPhone({ displayName: 'Farmer' });
  const { server } = farmer;
  const advisor = await signedInPhone({ server, ...advisorProfile });
  const all = { farms: [aFarm()], campaigns: [aCampaign()], plots: [aPlot()], ...rows };

  seed(farmer, all);
  await syncUnseen(farmer);
  for (const farm of all.farms) linkAdvisor(server.db, farm.id, advisor.user.id);
  for (const phone of [farmer, advisor]) {
    await installCatalogue(phone, aRelease({ products }));
    await syncUnseen(phone);
  }
  return { server, farmer, advisor };
}

export async function launchOnFarm(phone) {
  launch(phone);
  await tap('La Vega');
}

/** The rows of several farms with one plot each, named "Client 1" and so on. */
export function clientFarms(plantings) {
  const ids = plantings.map((_, index) => `client-${index + 1}`);
  return {
    farms: ids.map((id, index) => aFarm({ id, name: `Client ${index + 1}` })),
    campaigns: ids.map((farmId) => aCampaign({ farmId })),
    plots: ids.map((farmId, index) =>
      aPlot({ id: `${farmId}-plot`, farmId, planting: plantings[index] }),
    ),
  };
}

export const threePlots = () =>
  ['North', 'South', 'East'].map((name) => aPlot({ id: name.toLowerCase(), name }));

export async function sharedFileOf(phone) {
  await waitFor(() => expect(phone.shareSheet.shareFile).toHaveBeenCalled());
  return phone.shareSheet.shareFile.mock.lastCall[0];
}

export function signOutUnseen(phone) {
  return forgetSignIn({ ...phone, account: createAccountStore(phone) });
}

/** From the sign-in screen, with the code that this server mails. */
export async function signInAt(server, email: string) {
  await fill('E-mail', email);
  await tap('Sign in');
  await see('Check your e-mail');
  await fill('Code', server.mailer.lastCodeFor(email));
  await tap('Continue');
}
