import { aTreatment } from './builders';
import { aStage } from './recordBuilders';

export const sulphur = {
  regNo: '11111',
  productName: 'Azufre 80',
  substances: ['Azufre'],
  use: { sulphurOilGapDays: 21, quotes: { sulphurOilGapDays: 'Sin aceites en 21 días.' } },
};
export const oil = { regNo: '22222', productName: 'Aceite 83', substances: ['Aceite de parafina'] };

/** At 1.5 l/ha, so 0.75 kg of the metal a hectare. */
export const copper = { formulation: 'Cobre 50%' };

const inMay = (line) => aTreatment({ id: 'cause', date: '2027-05-20', line });
const limited = (use, fields = {}) => ({ line: { use, ...fields } });

/** For each limit that turns on another record: a treatment of 1 June, and the record that makes it break. */
export const brokenByAnother = [
  [
    'outside-stage-window',
    limited({ stageMax: 39, quotes: { stage: 'Hasta BBCH 39.' } }),
    aStage({ id: 'cause', date: '2027-05-28', stageCode: '55' }),
  ],
  [
    'in-flower',
    limited({ notInFlower: true, quotes: { notInFlower: 'No en flor.' } }),
    aStage({ id: 'cause', date: '2027-05-28', stageCode: '65' }),
  ],
  [
    'crop-standing',
    limited({ beforeCrop: true, quotes: { beforeCrop: 'En presiembra.' } }),
    aStage({ id: 'cause', date: '2027-05-28', stageCode: '55' }),
  ],
  [
    'too-soon-again',
    limited({ everyYears: 3, quotes: { everyYears: 'Cada 3 años.' } }),
    aTreatment({ id: 'cause', date: '2024-10-15' }),
  ],
  [
    'over-season-total',
    limited({ maxPerSeasonHa: 2, quotes: { maxPerSeasonHa: '2 l/ha en total.' } }),
    inMay({}),
  ],
  [
    'over-yearly-copper',
    limited({ maxCopperPerYear: 1, quotes: { maxCopperPerYear: '1 kg al año.' } }, copper),
    inMay({ ...copper, regNo: '33333' }),
  ],
  [
    'too-many-with-substance',
    limited({
      sharedCount: { substances: ['Tebuconazol'], maxApps: 1, per: null },
      quotes: { sharedCount: 'Una con tebuconazol.' },
    }),
    inMay({ regNo: '33333', substances: ['Azoxistrobin', 'Tebuconazol'] }),
  ],
  ['sulphur-near-oil', { line: oil }, inMay(sulphur)],
  ['sulphur-near-oil', { line: sulphur }, inMay(oil)],
].map(([code, fields, cause]) => ({ code, job: aTreatment({ id: 'job', ...fields }), cause }));
