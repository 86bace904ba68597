import { gunzipSync } from 'node:zlib';
import { type Day, isDay } from '@notebook/domain/values/day';
import { type } from 'arktype';
import { ensureString } from 'ensure-string';

/**
 * A text column, cleaned of the nulls, stray spaces and carriage returns in the ministry's file.
 */
const text = type('string | null').pipe((value) => (value ?? '').replace(/\r\n?/g, '\n').trim());
const optionalText = text.default(null);
const dose = type('number | null').pipe((value) => value ?? 0);

/** A column that limits a use must be there: read as blank, it would lift the limit unnoticed. */
const registerUseShape = type({
  Cultivo: text,
  CodigoAgente: optionalText,
  Agente: text,
  Dosis_Min: dose,
  Dosis_Max: dose,
  'Unidad Medida dosis': text,
  'Plazo Seguridad': text,
  'Volumen Caldo': optionalText,
  Volumen_Min: dose.default(null),
  VolumenMax: dose.default(null),
  'Unidades Volumen': optionalText,
  Aplicaciones: text,
  IntervaloAplicaciones: text,
  Bbch: optionalText,
  CondicionamientoEspecifico: text,
  TipoUsuario: text,
  Ambito: text,
  SistemaCultivo: text,
  MetodoAplicacion: optionalText,
});
export type RegisterUse = typeof registerUseShape.infer;

const registerProductShape = type({
  DATOSPRODUCTO: {
    'IdProducto?': 'number.integer | null',
    Num_Registro: text.to('string > 0'),
    Nombre: text,
    Titular: optionalText,
    Formulado: optionalText,
    Estado: text,
    Fecha_Caducidad: text,
    Fecha_Cancelacion: optionalText,
    Fecha_LimiteVenta: optionalText,
    Condicionamiento: text,
  },
  'COMPOSICION?': type({ 'Nombre Sustancia': text }).array().or('null'),
  'OTRASDENOMINACIONES?': type({ Nombre_Origen: optionalText }).array().or('null'),
  'OTROSNOMBRES?': type({ Nombre: optionalText }).array().or('null'),
  USOS: registerUseShape.array().or('null'),
});
export type RegisterProduct = typeof registerProductShape.infer;

const registerShape = type({ Productos: registerProductShape.array().atLeastLength(1) });
const wrapperShape = type({ Contenido: 'string', 'Fecha?': 'string | null' });

export type Register = { products: RegisterProduct[]; date: Day | null };

/** Takes the web service's answer, which is JSON in JSON in JSON, or a browser's bare download. */
export function parseRegister(bytes: Uint8Array): Register {
  const outer = parseJson(ensureString(unzipped(bytes)));
  const wrapper = wrapperShape.allows(outer) ? outer : null;
  const register = registerShape(wrapper ? parseJson(wrapper.Contenido) : outer);

  if (register instanceof type.errors) {
    const [first] = register.summary.split('\n');
    throw new Error(`This is not the ministry's register: ${first?.slice(0, 200)}`);
  }
  return { products: register.Productos, date: findDay(wrapper?.Fecha ?? '') };
}

export function substancesOf(product: RegisterProduct): string[] {
  const names = (product.COMPOSICION ?? []).map((part) => part['Nombre Sustancia']);
  return [...new Set(names)].filter(Boolean);
}

/** `2026/12/18`, `2026_12_18` or `18/12/2026`, anywhere in a column or a file's name. */
export function findDay(text: string): Day | null {
  const yearFirst = /(\d{4})[-/_](\d\d)[-/_](\d\d)/.exec(text)?.slice(1);
  const dayFirst = /(\d\d?)[-/_](\d\d?)[-/_](\d{4})/.exec(text)?.slice(1).reverse();
  const day = (yearFirst ?? dayFirst ?? []).map((part) => part.padStart(2, '0')).join('-');
  return isDay(day) ? day : null;
}

function unzipped(bytes: Uint8Array): Uint8Array {
  const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
  try {
    return isGzip ? gunzipSync(bytes) : bytes;
  } catch (cause) {
    throw new Error('The file cannot be unzipped. It may be cut short.', { cause });
  }
}

function parseJson(json: string): unknown {
  try {
    const value: unknown = JSON.parse(json);
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch (cause) {
    throw new Error('The file is not complete JSON. It may be cut short.', { cause });
  }
}
