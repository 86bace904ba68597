import { screens } from './browserPhone';
import { buildPreview } from './buildPreview';
import { launchChromium } from './chromium';
import type { Driver } from './driver';
import { addFarm, addOlivePlot, signUp } from './steps';
import { withApp } from './withApp';

async function keepsANewPlotOverAReload(app: Driver): Promise<void> {
  await signUp(app, 'farmer');
  await addFarm(app, 'La Vega');
  await app.tap('La Vega');
  await addOlivePlot(app, 'El Cerro');
  await app.see('El Cerro');

  // With no network, the plot can only come from what the browser kept.
  await app.setOffline(true);
  await app.reload();
  await app.tap('La Vega');
  await app.see('El Cerro');
}

async function walk(): Promise<void> {
  const preview = await buildPreview();
  const browser = await launchChromium();
  const passed = await withApp(
    browser,
    { name: 'smokeWalk', preview, language: 'es', screen: screens.usual },
    keepsANewPlotOverAReload,
  );
  await browser.close();

  console.log(passed ? 'preview: 1 passed, 0 failed' : 'preview: 0 passed, 1 failed');
  if (!passed) process.exitCode = 1;
}

void walk();
