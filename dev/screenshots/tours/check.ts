import type { Driver } from '../../browser/driver';
import { openDemoFarm, tapEach } from '../../browser/steps';
import { type Tour, visit } from '../tour';

/** The list draws only the rows that are near the screen. */
async function scrollTo(app: Driver, text: string): Promise<void> {
  const matches = app.page.getByText(text).filter({ visible: true });
  for (let turns = 0; turns < 20 && (await matches.count()) === 0; turns++) await app.scroll(450);
  await app.see(text);
}

/** The notebook check, and where its findings lead. */
export const tour: Tour = async (app) => {
  const { t, shot, tap } = app;
  await openDemoFarm(app, 'Viña Las Lomas', 'advisor');
  await tapEach(app, t('farms.tabs.farm'), t('farms.check'));
  await shot('breaches');
  await visit(app, 'Atomizador 1500 l', 'sprayer-dates');

  await scrollTo(app, 'Loma de Abajo');
  await shot('gaps');
  await visit(app, 'Loma de Abajo', 'plot-fields');

  await scrollTo(app, t('checks.siex.only'));
  await shot('siex-folded');
  await tap(t('checks.siex.only'));
  await scrollTo(app, t('checks.details.justification'));
  await shot('siex');
  await visit(app, t('checks.details.justification'), 'treatment-field');

  await app.back();
  await tapEach(app, t('farms.export'), 'SIEX', t('checks.siex.open'));
  await shot('from-export');
};
