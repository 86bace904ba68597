import { notebookFields } from './descriptorFields';
import { activitiesIn, parcelsIn } from './Register';

// What FEGA's Descriptor asks of a file, beyond its loose schema. It shares no code with the exporter.

/** Every rule that the file breaks, in words. */
export function faultsIn(file) {
  const [activities, parcels] = [activitiesIn(file), parcelsIn(file)];
  const declared = new Map(parcels);
  const keys = [...activities, ...parcels].map(([key]) => key);

  return [
    ...faultsOfShape(file.CUADERNO[0], notebookFields, 'CUADERNO'),
    ...keys.filter((key, index) => keys.indexOf(key) < index).map((key) => `${key} is there twice`),
    ...parcels.flatMap(([key, parcel]) => brokenOf(parcelRules, key, parcel)),
    ...activities.flatMap(([key, activity]) => {
      const own = (activity.DGCs ?? []).map(({ CodigoDGCAjena: id }) => declared.get(id));
      if (own.includes(undefined)) return `${key} names a parcel that is not declared`;
      return [
        ...brokenOf(activityRules, key, activity, own),
        ...(activity.Borrar ? [] : brokenOf(standingRules, key, activity, own)),
      ];
    }),
  ];
}

function brokenOf(rules, key, ...facts) {
  return Object.entries(rules)
    .filter(([, holds]) => !holds(...facts))
    .map(([rule]) => `${key}: ${rule}`);
}

const countOf = (item, ...fields) => fields.filter((field) => field in item).length;
const isoDay = (printed) => printed.split('/').reverse().join('-');
const [rice, emergencyProduct] = [80, 4];

const parcelRules = {
  'a cadastral reference has the urban or the rural pattern': ({ ReferenciaCatastral = '' }) =>
    /^(\d{7}[A-Z]{2}\d{4}[A-Z]\d{4}[A-Z]{2}|\d{5}[A-Z]\d{12}[A-Z]{2})?$/.test(ReferenciaCatastral),
  'an area is not 0': ({ Superficie }) => Superficie !== 0,
};

const activityRules = {
  'it does not end before it starts': ({ FechaInicio, FechaFin }) =>
    !FechaFin || isoDay(FechaInicio) <= isoDay(FechaFin),
  'it names no parcel twice': (_, parcels) => new Set(parcels).size === parcels.length,
  'no amount or area is 0, but for water that `Riego` has': ({ Fertirrigacion, ...activity }) =>
    !/"(Cantidad|Dosis|Superficie|Volumen|Densidad|ObjetivoProduccion)":0[,}]/.test(
      JSON.stringify(activity),
    ),
  'a treatment names a pest': ({ ProblematicaFito }) =>
    !ProblematicaFito || Object.keys(ProblematicaFito).length > 0,
  'a field treatment has products or another measure, never both': (activity) =>
    !activity.IdAjenaTratamFito || countOf(activity, 'ProductosFito', 'OtrasActuacionesFito') === 1,
  'a product has a dose or a quantity, never both': ({ ProductosFito = [] }) =>
    ProductosFito.every((product) => countOf(product, 'Dosis', 'Cantidad') === 1),
  'a product has its number, or an emergency one its substance': ({ ProductosFito = [] }) =>
    ProductosFito.every((product) =>
      product.TipoProducto === emergencyProduct
        ? product.MateriaActivaFormulado
        : product.NumRegistro,
    ),
  'a machine is named in exactly one way': ({ IdentificadorAplicador = [] }) =>
    IdentificadorAplicador.every(
      ({ EquipoAplicador }) =>
        countOf(EquipoAplicador, 'NumROMA', 'NumREGANIP', 'IdEquipoAplicador') === 1,
    ),
  'a measure has a quantity only in a unit of its kind': ({ OtrasActuacionesFito: measure }) => {
    const unitsByKind = {
      1: [11, 15, 16],
      2: [11, 15, 16],
      3: [1, 28],
      14: [11, 16],
      15: [11, 15],
    };
    return (
      measure?.Cantidad === undefined || unitsByKind[measure.TipoMedida]?.includes(measure.Unidad)
    );
  },
  'only releases, banker plants and traps have an MDF number': ({
    OtrasActuacionesFito: measure,
  }) => measure?.NumRegistroMDF === undefined || [1, 2, 14].includes(measure.TipoMedida),
  'seed treated to order has its product and efficacy': ({
    Tratamiento,
    ProductosFito,
    Eficacia,
  }) => ![2, 3].includes(Tratamiento) || (ProductosFito && Eficacia),
  'seed bought treated has its lot': ({ Tratamiento, NumeroLote }) =>
    ![4, 5].includes(Tratamiento) || NumeroLote,
  'a supplier has one code at most': ({ MaterialFertilizante = {} }) =>
    countOf(MaterialFertilizante, 'NifEmpresa', 'REGA', 'NIMA') <= 1,
  'a fertigation has its water': ({ AplicacionMaterialFertilizante: applied, Fertirrigacion }) =>
    ![5, 6].includes(applied?.MetodoFertilizacion) || Fertirrigacion,
  'a fertigation’s water is an amount or a dose': ({ Fertirrigacion }) =>
    !Fertirrigacion || countOf(Fertirrigacion, 'Cantidad', 'Dosis') === 1,
  'animals are the farm’s or another’s': ({ AnimalesPropios, AnimalesTerceros }) =>
    AnimalesPropios !== false || AnimalesTerceros,
  'a buyer’s name and address have none of = | * ¿ ? # @ % $': ({
    Nombre,
    RazonSocial,
    Direccion,
  }) => !/[=|*¿?#@%$]/.test([Nombre, RazonSocial, Direccion].join('')),
};

/** A withdrawal repeats what was once sent, and its parcels may have changed since. */
const standingRules = {
  'none of its parcels is deleted': (_, parcels) => parcels.every(({ Borrar }) => !Borrar),
  'its parcels share a crop and variety': (_, parcels) =>
    new Set(parcels.map(({ Cultivo, Variedad }) => `${Cultivo} ${Variedad}`)).size <= 1,
  'it is not older than its parcels': (activity, parcels) =>
    parcels.every((parcel) => !isOlderThan(activity, parcel)),
  'a treatment of rice says when it was drained': (
    { IdAjenaTratamFito, ProductosFito, FechaSeca },
    [parcel],
  ) => !IdAjenaTratamFito || !ProductosFito || parcel?.Cultivo !== rice || FechaSeca,
  'a sowing of rice says when it was flooded': (
    { IdAjenaSiembraPlant, FechaInundacion },
    [parcel],
  ) => !IdAjenaSiembraPlant || parcel?.Cultivo !== rice || FechaInundacion,
  'a planting has its spacing and density': (activity) =>
    activity.SiembraPlantacion !== 0 ||
    countOf(activity, 'MarcoPlantacion', 'DensidadPlantacion') === 2,
};

/** A fertiliser plan has none of these dates, and may be written before its crop is sown. */
export function isOlderThan({ FechaInicio, Fecha }, parcel) {
  const day = FechaInicio ?? Fecha;
  return day !== undefined && isoDay(day) < isoDay(parcel.FechaInicio);
}

function faultsOfShape(value, shape, path) {
  if (typeof shape === 'string')
    return isOfFormat(value, shape) ? [] : [`${path} is ${JSON.stringify(value)}, not a ${shape}`];
  if (Array.isArray(shape)) return value.flatMap((item) => faultsOfShape(item, shape[0], path));

  const missing = Object.keys(shape)
    .filter((key) => key.endsWith('*'))
    .map((key) => key.slice(0, -1))
    .filter((key) => value[key] === undefined || value[key].length === 0);
  return [
    ...missing.map((key) => `${path} lacks ${key}`),
    ...Object.entries(value).flatMap(([key, inner]) => {
      const innerShape = shape[key] ?? shape[`${key}*`];
      return innerShape
        ? faultsOfShape(inner, innerShape, `${path}.${key}`)
        : `${path} has no field ${key}`;
    }),
  ];
}

function isOfFormat(value, format) {
  const [kind, size, places] = format.split(/[(,)]/);
  if (kind === 'boolean') return typeof value === 'boolean';
  if (kind === 'date')
    return (
      /^\d\d\/\d\d\/\d{4}$/.test(value) &&
      new Date(isoDay(value)).toJSON()?.startsWith(isoDay(value))
    );
  if (kind === 'string')
    return (
      typeof value === 'string' &&
      value.length <= size &&
      value.isWellFormed() &&
      /^.*\S.*$/.test(value)
    );

  const [, whole, fraction = ''] = /^(\d+)(?:\.(\d+))?$/.exec(JSON.stringify(value)) ?? [];
  return whole?.length <= size - places && fraction.length <= Number(places);
}
