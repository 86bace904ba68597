import type { Plot } from '@notebook/domain/farms/plot';
import { dayCountOf, periodOf } from '@notebook/domain/records/dayRange';
import { fertigationMethods } from '@notebook/domain/records/fertigation';
import { isDoseWorkedOut, totalOfDressing } from '@notebook/domain/records/fertigationAmounts';
import { type FertiliserBody, fertiliserUnitFacts } from '@notebook/domain/records/fertiliser';
import type { IrrigationBody } from '@notebook/domain/records/irrigation';
import type { RecordBody } from '@notebook/domain/records/record';
import type { Day } from '@notebook/domain/values/day';
import { type Decimal, toDecimal } from '@notebook/domain/values/decimal';
import { pick } from '@notebook/domain/values/pick';
import Big from 'big.js';
import isEqual from 'fast-deep-equal';

import { compositionIn } from '../../../components/fertilisers/searchFertilisers';
import { noPhotoEdits } from '../../../database/queries/photos';
import { areaToEdit, areaToRepeat } from '../model/area';
import { daysAfter } from './days';
import { blankFeed, newSalt, type SaltValues } from './feedValues';
import { type Amounts, type FertigationValues, onDays, usualMethodOn } from './fertigationValues';

export type FertigationOpening = {
  today: Day;
  /** The plots that a new one starts on. */
  plotIds: string[];
  /** The farm's latest irrigation, and who applied its latest fertiliser. */
  last?: IrrigationBody;
  lastOperatorId?: string | null;
  /** The job to edit or repeat, with its plots. */
  source?: { action: 'edit' | 'repeat'; parts: RecordBody[]; plots: Plot[] };
};

export function startFertigation(opening: FertigationOpening): FertigationValues {
  const { today, plotIds, last, lastOperatorId = null, source } = opening;
  const blank: FertigationValues = {
    date: today,
    endDate: today,
    plotIds,
    areaHa: null,
    notes: '',
    confirmations: [],
    photos: noPhotoEdits,
    ...blankFeed,
    ...waterOf(last),
    isDaily: true,
    method: null,
    operatorId: lastOperatorId,
    recipeName: '',
    recipePlotIds: [],
    copiedDayCount: null,
    newRecipeName: '',
  };

  const irrigation = source?.parts.find((part) => part.type === 'irrigation');
  const salts = source?.parts.filter((part) => part.type === 'fertiliser') ?? [];
  const first = irrigation ?? salts[0];
  if (source === undefined || first === undefined) return blank;

  const amounts = typedAmountsOf(irrigation, salts) ?? storedAmountsOf(irrigation, salts);
  const method = fertigationMethods.find((one) => one === salts[0]?.method) ?? null;
  const copy = {
    ...blank,
    ...amounts,
    ...waterOf(irrigation),
    plotIds: first.plotIds,
    method: method === usualMethodOn(source.plots, first.date) ? null : method,
    operatorId: salts.find(({ operatorId }) => operatorId)?.operatorId ?? null,
    recipeName: irrigation?.fertigation?.recipeName ?? '',
    copiedDayCount: amounts.isDaily ? null : dayCountOf(first),
  };

  if (source.action === 'repeat') {
    const days = daysAfter(periodOf(first), { today, isDaily: amounts.isDaily });
    return { ...copy, ...areaToRepeat(first, source.plots), ...onDays(days) };
  }
  return {
    ...copy,
    ...areaToEdit(first, source.plots),
    ...onDays(periodOf(first)),
    ...pick(first, ['notes', 'confirmations']),
  };
}

function waterOf(
  irrigation: IrrigationBody | undefined,
): Pick<FertigationValues, 'source' | 'waterNitrogen' | 'waterPhosphorus'> {
  return {
    source: irrigation?.source ?? null,
    waterNitrogen: irrigation?.nitricNitrogen ?? null,
    waterPhosphorus: irrigation?.solublePhosphorus ?? null,
  };
}

/** Null where the parts were not typed together, as when two phones each added a salt. */
function typedAmountsOf(
  irrigation: IrrigationBody | undefined,
  salts: FertiliserBody[],
): Amounts | null {
  const saltsPer = salts[0]?.typedAmount?.per;
  if (irrigation?.typedAmount === undefined || saltsPer === undefined) return null;

  const { isDaily, ...water } = irrigation.typedAmount;
  const typedSalts = salts.flatMap((salt) => {
    const typed = salt.typedAmount;
    const agrees =
      typed?.per === saltsPer && typed.isDaily === isDaily && isEqual(typed.water ?? water, water);
    return agrees ? saltOf(salt, typed.value) : [];
  });
  if (typedSalts.length < salts.length) return null;

  return {
    water: water.value,
    waterPer: water.per,
    saltsPer,
    salts: typedSalts,
    isDaily: isDaily ?? dayCountOf(irrigation) === 1,
  };
}

function storedAmountsOf(irrigation: IrrigationBody | undefined, salts: FertiliserBody[]): Amounts {
  // A worked-out dose has too many digits for a field.
  const saltsPer = salts.some(isDoseWorkedOut) ? 'total' : 'hectare';

  function amountOf(salt: FertiliserBody): Decimal {
    const amount = saltsPer === 'total' ? totalOfDressing(salt) : salt.dose;
    return toDecimal(new Big(amount).times(fertiliserUnitFacts[salt.doseUnit].kilosOrLitres));
  }

  return {
    water: irrigation?.m3 ?? null,
    waterPer: 'total',
    saltsPer,
    salts: salts.map((salt) => saltOf(salt, amountOf(salt))),
    isDaily: false,
  };
}

function saltOf(record: FertiliserBody, amount: Decimal): SaltValues {
  const salt = newSalt({ name: record.product, composition: compositionIn(record) });
  return { ...salt, ...pick(record, ['supplier', 'supplierCode']), amount };
}
