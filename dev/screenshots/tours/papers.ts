import { leafPicture } from '../../browser/driver';
import { openDemoFarm, tapEach } from '../../browser/steps';
import type { Tour } from '../tour';

const pdf = {
  name: 'Certificado ITEAF.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n'),
};

export const tour: Tour = async (app) => {
  const { t, shot, tap, back } = app;
  await openDemoFarm(app);
  await tapEach(app, t('farms.tabs.farm'), t('papers.title'));
  await shot('empty');

  await tapEach(app, t('papers.add'), t('common.save'));
  await shot('refused');
  await tapEach(app, t('papers.kind'), t('papers.kinds.inspection'));
  await app.pickFiles(t('photos.gallery'), leafPicture);
  await app.pickFiles(/^PDF$/, pdf);
  await app.see('Certificado ITEAF');
  await shot('form');
  await tap(t('common.save'));
  await back();

  await tapEach(app, t('crew.title'), t('crew.addPerson'));
  await app.fill(t('crew.personName'), 'Inés Robles');
  await app.pickFiles(t('photos.gallery'), leafPicture);
  await app.see(t('photos.numbered', { number: 1 }));
  await shot('person');
  await tap(t('common.save'));
  await back();

  await tap(t('papers.title'));
  await shot('folder');
  await tap(/1\sPDF/);
  await shot('paper');
};
