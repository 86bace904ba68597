import type { PestCode } from '../catalogue/release';
import type { Machine } from '../farms/machine';
import type { ProductLine } from '../records/productLine';
import type { TreatmentBody } from '../records/treatment';
import type { Decimal } from '../values/decimal';
import { groupBy } from '../values/groupBy';
import type { Part } from './part';
import { efficacyCodes, justificationCodes, productTypeCodes, unitCodes } from './siexCodes';
import { fitting, siexNumber, siexText } from './values';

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

export function controlFields(
  record: Control,
  targets: { pestCode: PestCode | null; origin?: ProductLine['origin'] }[],
  { need, book }: Part,
): object {
  const pestCodes = targets.flatMap(
    ({ pestCode, origin }) =>
      need(pestCode, origin?.kind === 'catalogue' ? 'catalogueCode' : 'pestCode') ?? [],
  );
  const justification = need(record.justification, 'justification');
  const efficacy = need(record.efficacy, 'efficacy');
  const applicator = book.people.find(({ id }) => id === record.applicatorId);
  const machine = book.machines.find(({ id }) => id === record.machineId);

  return {
    ProblematicaFito: Object.fromEntries(
      [...groupBy(pestCodes, ({ list }) => list)].map(([list, found]) => {
        const [group, field] = pestLists[list];
        return [group, { [field]: [...new Set(found.map(({ code }) => code))] }];
      }),
    ),
    Justificaciones: [{ JustAct: justification && justificationCodes[justification] }],
    IdentificadorAplicador: [
      {
        AplicadorEmpresa: { NumROPO: need(applicator?.ropoNumber, 'applicator') },
        EquipoAplicador: need(machine && equipmentOf(machine), 'machine'),
      },
    ],
    Eficacia: efficacy && efficacyCodes[efficacy],
    Observaciones: siexText(record.notes, 150),
  };
}

/** Only what is hand-held may go by its name. Anything else is in a register. */
function equipmentOf({ register, registerNumber, handHeld, name }: Machine): object | null {
  if (registerNumber !== '')
    return {
      [register === 'roma' ? 'NumROMA' : 'NumREGANIP']: registerNumber,
      AplicacionManual: handHeld,
    };
  return handHeld ? { IdEquipoAplicador: siexText(name, 50), AplicacionManual: true } : null;
}

type TypedProduct = { regNo: string; totalProduct: Decimal | null; totalMeasure: 'l' | 'kg' };

export function productByQuantity(
  { regNo, totalProduct, totalMeasure }: TypedProduct,
  { need }: Part,
): object {
  return {
    TipoProducto: productTypeCodes.catalogue,
    NumRegistro: need(fitting(regNo, 10), 'regNo'),
    Cantidad: need(siexNumber(totalProduct ?? '0') || null, 'amount'),
    Unidad: unitCodes[totalMeasure],
  };
}
