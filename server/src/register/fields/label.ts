import type { Label } from '@notebook/domain/catalogue/release';
import { toDecimal } from '@notebook/domain/values/decimal';
import { writeUngroupedDecimal } from '@notebook/domain/values/language';

import type { RegisterUse } from '../registerFile';

export function readLabel(row: RegisterUse): Label {
  return {
    crop: row.Cultivo,
    dose: writeRange(row.Dosis_Min, row.Dosis_Max, row['Unidad Medida dosis']),
    safetyInterval: row['Plazo Seguridad'],
    applications: row.Aplicaciones,
    interval: row.IntervaloAplicaciones,
    sprayVolume: sprayVolumeOf(row),
    stage: row.Bbch,
    method: row.MetodoAplicacion,
    conditions: row.CondicionamientoEspecifico,
  };
}

export function sprayVolumeOf(row: RegisterUse): string {
  const hasFigures = row.Volumen_Min > 0 || row.VolumenMax > 0;
  if (row['Volumen Caldo'] || !hasFigures) return row['Volumen Caldo'];
  return writeRange(row.Volumen_Min, row.VolumenMax, row['Unidades Volumen']);
}

function writeRange(min: number, max: number, unit: string): string {
  const figures = [...new Set([min, max])]
    .filter((figure) => figure > 0)
    .map((figure) => writeUngroupedDecimal(toDecimal(figure), 'es'));
  const ceiling = min === 0 && max > 0 ? 'Máx.' : '';
  return [ceiling, figures.join('-'), unit].filter(Boolean).join(' ');
}
