import { faultsIn } from './descriptorRules';

const wheat = {
  CodigoDGCAjena: 1,
  Provincia: '37',
  Municipio: '070',
  Agregado: 0,
  Zona: 0,
  Poligono: 503,
  Parcela: 51,
  Recinto: 1,
  FechaInicio: '01/01/2027',
  Cultivo: 1,
  Variedad: 0,
  SistemaExplotacion: 'R',
  SistCultivo: 1,
};

const seed = {
  IdAjenaSemillaTrat: 7,
  Tratamiento: 4,
  Fecha: '10/02/2027',
  Producto: 1,
  NumeroLote: 'A-1',
  Cantidad: 500,
  DGCs: [{ CodigoDGCAjena: 1 }],
};

function fileWith(...UsoSemillaTratada) {
  const notebook = {
    CAExplotacion: '07',
    IdTitular: '12345678Z',
    UnidadGestora: '12345678Z',
    CodigoRea: 'ES370000000001',
    DatosExplotacion: { AltaDGC: [wheat, { ...wheat, CodigoDGCAjena: 2, Cultivo: 5 }] },
    ActividadesExplotacion: { UsoSemillaTratada },
  };
  return { CUADERNO: [notebook] };
}

test('a sound file has no fault', () => {
  expect(faultsIn(fileWith(seed))).toEqual([]);
});

test('an id that is there twice is a fault', () => {
  expect(faultsIn(fileWith(seed, seed))).toEqual(['UsoSemillaTratada 7 is there twice']);
});

test.each([
  [{ Fecha: '31/02/2027' }, 'not a date'],
  [{ Fecha: '31/12/2026' }, 'not older than its parcels'],
  [{ Cantidad: 1000000 }, 'not a number(8,2)'],
  [{ Cantidad: 0.125 }, 'not a number(8,2)'],
  [{ Cantidad: 0 }, 'no amount or area is 0'],
  [{ Producto: 1.5 }, 'not a number(4)'],
  [{ Cantidat: 1 }, 'has no field Cantidat'],
  [{ Observaciones: 'Two\nlines' }, 'not a string(150)'],
  [{ Observaciones: '🌾'.slice(0, 1) }, 'not a string(150)'],
  [{ NumeroLote: '12345678901' }, 'not a string(10)'],
  [{ Tratamiento: 2 }, 'has its product and efficacy'],
  [{ DGCs: [] }, 'lacks DGCs'],
  [{ DGCs: [{ CodigoDGCAjena: 3 }] }, 'not declared'],
  [{ DGCs: [{ CodigoDGCAjena: 1 }, { CodigoDGCAjena: 2 }] }, 'share a crop'],
])('%j is found to break “%s”', (fields, rule) => {
  expect(faultsIn(fileWith({ ...seed, ...fields }))).toEqual([expect.stringContaining(rule)]);
});
