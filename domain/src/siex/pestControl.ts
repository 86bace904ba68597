import type { PestCode } from '../catalogue/release';
import type { Machine } from '../farms/machine';
import { type Targeted, targetsOf } from '../records/lineTargets';
import type { ProductLine } from '../records/productLine';
import type { TreatmentBody } from '../records/treatment';
import type { Decimal } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import type { Part } from './part';
import { efficacyCodes, justificationCodes, productTypeCodes, unitCodes } from './siexCodes';
import { fitting, siexText } from './values';

// The parts that the blocks of treatments and of non-chemical measures share.

type Control = Pick<
  TreatmentBody,
  'justification' | 'efficacy' | 'applicatorId' | 'machineId' | 'notes'
>;

const pestLists = {
  pests: ['ArtropodosGasteropodos', 'TipoPlaga'],
  diseases: ['Enfermedades', 'TipoEnfermedad'],
  weeds: ['MalasHierbas', 'TipoMalaHierba'],
  regulators: ['ReguladoresOtros', 'TipoRegulador'],
} as const;

export type PestPlace = 'field' | 'produce' | 'store';

/** A store has no list for rodents, which SIEX files among the regulators. */
export const listsByPlace: Record<PestPlace, PestCode['list'][]> = {
  field: ['pests', 'diseases', 'weeds', 'regulators'],
  produce: ['pests', 'diseases', 'regulators'],
  store: ['pests', 'diseases'],
};

type Job = {
  place: PestPlace;
  lines: (Targeted & { origin?: ProductLine['origin'] })[];
  /** It is hung or let loose, and so is done by hand where the record names no machine. */
  needsNoMachine?: boolean;
};

const bareHands = { IdEquipoAplicador: 'Aplicación manual' };

export function controlFields(record: Control, job: Job, part: Part): object {
  const { need, book } = part;
  const justification = need(record.justification, 'justification');
  const efficacy = need(record.efficacy, 'efficacy');
  const applicator = book.people.find(({ id }) => id === record.applicatorId);
  const machine = book.machines.find(({ id }) => id === record.machineId);
  const equipment = need(
    machine ? equipmentOf(machine) : job.needsNoMachine && bareHands,
    'machine',
  );

  return {
    ProblematicaFito: pestsOf(job, part),
    Justificaciones: [{ JustAct: justification && justificationCodes[justification] }],
    IdentificadorAplicador: [
      {
        AplicadorEmpresa: {
          NumROPO: need(fitting(applicator?.ropoNumber ?? '', 14), 'applicator'),
        },
        EquipoAplicador: {
          ...equipment,
          AplicacionManual: job.place === 'field' ? (machine?.handHeld ?? true) : undefined,
        },
      },
    ],
    Eficacia: efficacy && efficacyCodes[efficacy],
    Observaciones: siexText(record.notes, 150),
  };
}

export function isPestCode(pestCode: PestCode | null): boolean {
  return /^\d{1,3}$/.test(`${pestCode?.code}`);
}

function pestsOf({ place, lines }: Job, { need }: Part): object {
  const pestCodes = lines.flatMap((line) => {
    const lack = line.origin?.kind === 'catalogue' ? 'catalogueCode' : 'pestCode';
    return targetsOf(line).flatMap(
      ({ pestCode }) => need(isPestCode(pestCode) && pestCode, lack) ?? [],
    );
  });

  return Object.fromEntries(
    [...groupBy(pestCodes, ({ list }) => list)].map(([list, found]) => {
      need(listsByPlace[place].includes(list), 'unlistedPest');
      const [group, field] = pestLists[list];
      return [group, { [field]: [...new Set(found.map(({ code }) => code))] }];
    }),
  );
}

/** Only what is hand-held may go by its name. Anything else is in a register. */
function equipmentOf({ register, registerNumber, handHeld, name }: Machine): object | null {
  const number = fitting(registerNumber, 12);
  if (number) return { [register === 'roma' ? 'NumROMA' : 'NumREGANIP']: number };
  const shortName = siexText(name, 50);
  return handHeld && shortName ? { IdEquipoAplicador: shortName } : null;
}

type TypedProduct = { regNo: string; totalProduct: Decimal | null; totalMeasure: 'l' | 'kg' };

export function productByQuantity(
  { regNo, totalProduct, totalMeasure }: TypedProduct,
  { need, amount }: Part,
): object {
  return {
    TipoProducto: productTypeCodes.catalogue,
    NumRegistro: need(fitting(regNo, 10), 'regNo'),
    Cantidad: amount({ value: totalProduct ?? '0' }),
    Unidad: unitCodes[totalMeasure],
  };
}
