import type { AccountType } from '@notebook/domain/access/accountType';
import { cropName } from '@notebook/domain/crops/crops';
import { occasionalTypes, type RecordType } from '@notebook/domain/records/record';
import { slipsInDay } from '@notebook/domain/slips/slip';
import { type Day, dayOf } from '@notebook/domain/values/day';

import { demoAccounts } from '../demoAccounts';
import type { Driver } from './driver';
import type { Name } from './findOnTop';

/** Ends on the farm list, or for a new address on the welcome screen. */
export async function signIn(app: Driver, email: string): Promise<void> {
  await askForCode(app, email);
  await enterCode(app, email);
}

export async function askForCode(app: Driver, email: string): Promise<void> {
  await app.fill(app.t('account.email'), email);
  await app.tap(app.t('account.signIn'));
  await app.see(app.t('account.checkMail'));
}

export async function enterCode(app: Driver, email: string): Promise<void> {
  await app.fill(app.t('account.code'), app.server.inbox.lastCodeFor(email));
  await app.tap(app.t('common.continue'));
  await app.page.getByText(app.t('account.checkMail')).waitFor({ state: 'hidden' });
  await app.settle();
}

/** Makes an account with no farms, and ends on its farm list. */
export async function signUp(app: Driver, role: AccountType): Promise<void> {
  await signIn(app, `new-${role}@example.com`);
  await app.fill(app.t('account.yourName'), 'Cuenta de ejemplo');
  await app.tap(app.t(`terms.roles.${role}`));
  await app.tap(app.t('account.start'));
}

/** From a farmer's farm list, and back to it. */
export async function addFarm(app: Driver, name: string): Promise<void> {
  await app.tap(app.t('farms.add'));
  await app.fill(app.t('farms.name'), name);
  await app.fill(app.t('farms.holderTaxId'), '12345678Z');
  await app.tap(app.t('common.save'));
}

/** From a screen with the button that adds a plot, and back to it. */
export async function addOlivePlot(app: Driver, name: string): Promise<void> {
  const olive = cropName('oil-olive', app.language);

  await app.tap(app.t('plots.add'));
  await app.fill(app.t('plots.name'), name);
  await app.tap(app.t('terms.crop'));
  await app.fill(app.t('common.search'), olive);
  await app.tap(olive);
  await app.fill(app.t('plots.area'), '3');
  await app.tap(app.t('common.save'));
}

export async function tapEach(app: Driver, ...names: Name[]): Promise<void> {
  for (const name of names) await app.tap(name);
}

/** From the sign-in screen to the home of one of the demo's farms. */
export async function openDemoFarm(
  app: Driver,
  name = 'Cortijo Los Olivos',
  role: AccountType = 'farmer',
): Promise<void> {
  await signIn(app, demoAccounts[role]);
  await app.tap(name);
}

/** From Farm home, to the form of a new record. */
export async function openRecordForm(app: Driver, type: RecordType): Promise<void> {
  const more = occasionalTypes.some((rare) => rare === type) ? [app.t('records.more')] : [];
  await tapEach(app, app.t('records.add'), ...more, app.t(`terms.recordTypes.${type}`));
}

/** Saves a form that has a day of last year, which is asked about once it is a whole year ago. */
export async function saveDated(app: Driver, day: Day): Promise<void> {
  await app.tap(app.t('common.save'));
  if (slipsInDay(day, dayOf(new Date())).length > 0) await app.tap(app.t('slips.agree'));
}
