// The fields of FEGA's Descriptor 3.11.4 that our files may have. A star marks one that must be there,
// and brackets a list. `test/official-data/siexDescriptor.test.ts` holds this against the Descriptor.

const id = 'number(10)';
const days = { 'FechaInicio*': 'date', 'FechaFin*': 'date' };
const parcel = { 'CodigoDGCAjena*': 'number(16)' };
const workedParcel = { ...parcel, Superficie: 'number(8,2)' };

const buildingPests = {
  Enfermedades: { 'TipoEnfermedad*': ['number(3)'] },
  ArtropodosGasteropodos: { 'TipoPlaga*': ['number(3)'] },
};
const producePests = { ...buildingPests, ReguladoresOtros: { 'TipoRegulador*': ['number(3)'] } };
const fieldPests = { ...producePests, MalasHierbas: { 'TipoMalaHierba*': ['number(3)'] } };

const product = { 'TipoProducto*': 'number(1)', NumRegistro: 'string(10)', 'Unidad*': 'number(2)' };
const weighedProduct = { ...product, 'Cantidad*': 'number(8,2)' };
const equipment = {
  NumROMA: 'string(12)',
  NumREGANIP: 'string(12)',
  IdEquipoAplicador: 'string(50)',
};

const control = (pests, machine) => ({
  'ProblematicaFito*': pests,
  'Justificaciones*': [{ 'JustAct*': 'number(1)' }],
  'IdentificadorAplicador*': [
    { 'AplicadorEmpresa*': { 'NumROPO*': 'string(14)' }, 'EquipoAplicador*': machine },
  ],
  'Eficacia*': 'number(1)',
  Observaciones: 'string(150)',
});

const blocks = {
  TratamFito: {
    'IdAjenaTratamFito*': id,
    ...days,
    HoraTratamiento: 'string(8)',
    FechaSeca: 'date',
    'DGCs*': [{ ...workedParcel, EstadoFenologico: 'number(2)' }],
    OtrasActuacionesFito: {
      'TipoMedida*': 'number(2)',
      Cantidad: 'number(8,2)',
      Unidad: 'number(2)',
      NumRegistroMDF: 'string(10)',
    },
    ProductosFito: [
      {
        ...product,
        MateriaActiva: 'number(5)',
        MateriaActivaFormulado: [{ MateriaActiva: 'number(5)' }],
        Dosis: 'number(8,3)',
        Cantidad: 'number(8,2)',
      },
    ],
    ...control(fieldPests, { ...equipment, 'AplicacionManual*': 'boolean' }),
    AsesorValidacion: {
      'NumROPO*': 'string(14)',
      Fecha: 'date',
      Validacion: 'boolean',
      Observaciones: 'string(200)',
    },
  },
  TratamientosPostCosecha: {
    'IdAjenaTratamPostco*': id,
    'FechaActuacion*': 'date',
    'ProductoVegetal*': 'number(4)',
    'Cantidad*': 'number(8,2)',
    'ProductosFito*': [weighedProduct],
    ...control(producePests, equipment),
  },
  TratamientosEdifInstalaciones: {
    'IdAjenaTratamEdif*': id,
    'FechaActuacion*': 'date',
    'Edificaciones*': [{ 'IdEdificacion*': id, Volumen: 'number(8,2)', Unidad: 'number(2)' }],
    'ProductosFito*': [weighedProduct],
    ...control(buildingPests, equipment),
  },
  SiembraPlantacion: {
    'IdAjenaSiembraPlant*': id,
    'SiembraPlantacion*': 'number(1)',
    ...days,
    DosisSiembra: 'number(8,2)',
    UnidadDosisSiembra: 'number(3)',
    'MaterialTratado*': 'boolean',
    'MaterialAdquirido*': 'boolean',
    'FechaAdquisicion*': 'date',
    NumLote: 'string(50)',
    'Cantidad*': 'number(8,2)',
    'DGCs*': [parcel],
  },
  UsoSemillaTratada: {
    'IdAjenaSemillaTrat*': id,
    'Tratamiento*': 'number(1)',
    'Fecha*': 'date',
    'Producto*': 'number(4)',
    NumeroLote: 'string(10)',
    'Cantidad*': 'number(8,2)',
    ProductosFito: [weighedProduct],
    'DGCs*': [workedParcel],
    Eficacia: 'number(1)',
    Observaciones: 'string(150)',
  },
  Cosecha: {
    'IdAjenaCosecha*': id,
    'CosechaSiega*': 'number(1)',
    ...days,
    Cantidad: 'number(8,2)',
    Unidad: 'number(2)',
    'DGCs*': [parcel],
    'GestionInsumos*': 'boolean',
    'SemillasSiembra*': 'boolean',
    'Plantas*': 'boolean',
    'SinCosechado*': 'boolean',
    'DepositadoSuelo*': 'boolean',
  },
  ComercializacionVD: {
    'IdAjenaVenta*': id,
    ...days,
    'ProductoVegetal*': 'number(4)',
    TipoVenta: 'number(1)',
    'Cantidad*': 'number(10,2)',
    'Unidad*': 'number(2)',
    NumFactura: 'string(50)',
    NumLote: 'string(50)',
    NumRegDigital: 'string(50)',
    IdComprador: 'string(14)',
    Nombre: 'string(150)',
    RazonSocial: 'string(150)',
    Direccion: 'string(150)',
    DGCs: [parcel],
  },
  Fertilizacion: {
    'IdAjenaFerti*': id,
    ...days,
    'DeclaraBuenasPracticas*': 'boolean',
    'BuenasPracticas*': [{ 'TipoBPF*': 'number(2)' }],
    'MaterialFertilizante*': {
      'Material*': 'number(2)',
      DetalleMaterial: 'number(5)',
      EmpresaSuministradora: 'string(150)',
      NifEmpresa: 'string(14)',
      REGA: 'string(14)',
      NIMA: 'string(50)',
      Macronutrientes: [{ 'TipoMacroN*': 'number(2)', Porcentaje: 'number(6,3)' }],
      Densidad: 'number(8,2)',
      UnidadesMedida: 'number(2)',
    },
    'AplicacionMaterialFertilizante*': {
      'AplicacionLodos*': 'boolean',
      'TipoFertilizacion*': 'number(1)',
      'MetodoFertilizacion*': 'number(2)',
      'Dosis*': 'number(10,2)',
      'Unidad*': 'number(2)',
      AlbaranFactura: 'string(50)',
      EmpresaServicios: 'string(50)',
    },
    Fertirrigacion: {
      'SistemaRiego*': 'number(1)',
      Cantidad: 'number(10,2)',
      Dosis: 'number(10,2)',
      'Unidad*': 'number(2)',
      OrigenAgua: [{ 'IdOrigenAgua*': 'number(1)' }],
      'DosisN*': 'number(5,2)',
      'UnidadDosisN*': 'number(2)',
      'DosisP*': 'number(5,2)',
      'UnidadDosisP*': 'number(2)',
    },
    'DGCs*': [workedParcel],
  },
  PlanAbonado: {
    'IdAjenaPlan*': id,
    'NecesidadUFN*': 'number(10,2)',
    'NecesidadUFP2O5*': 'number(10,2)',
    'NecesidadUFK2O*': 'number(10,2)',
    'ObjetivoProduccion*': 'number(10,2)',
    'CultivoPrecedente*': 'number(4)',
    'Herramienta*': 'boolean',
    'FechaGeneracion*': 'date',
    'DGCs*': [parcel],
  },
  Analitica: {
    'IdAjenaAna*': id,
    'MaterialAnalizado*': 'number(1)',
    'Fecha*': 'date',
    Laboratorio: 'string(150)',
    NumBoletin: 'string(50)',
    TiposAnalisis: [{ 'TipoAnalisis*': 'number(1)' }],
    DGCs: [parcel],
  },
  Pastoreo: {
    'IdAjenaPastoreo*': id,
    ...days,
    'AnimalesTerceros*': 'boolean',
    'AnimalesPropios*': 'boolean',
    Animales: [{ 'REGA*': 'string(14)', 'Numero*': 'number(10)', 'Especie*': 'number(1)' }],
    'DGCs*': [parcel],
  },
  LaboresCulturales: { 'IdAjenaLabor*': id, ...days, 'TipoLabor*': 'number(2)', 'DGCs*': [parcel] },
  Riego: {
    'IdAjenaRiego*': id,
    ...days,
    'SistemaRiego*': 'number(2)',
    'Cantidad*': 'number(8,2)',
    'UnidadMedida*': 'number(2)',
    OrigenAgua: [{ 'IdOrigenAgua*': 'number(1)' }],
    'DGCs*': [workedParcel],
  },
};

const declaredParcel = {
  ...workedParcel,
  Borrar: 'boolean',
  ReferenciaCatastral: 'string(20)',
  'Provincia*': 'string(2)',
  'Municipio*': 'string(3)',
  'Agregado*': 'number(3)',
  'Zona*': 'number(3)',
  'Poligono*': 'number(3)',
  'Parcela*': 'number(5)',
  'Recinto*': 'number(5)',
  'FechaInicio*': 'date',
  'Cultivo*': 'number(4)',
  'Variedad*': 'number(4)',
  'SistemaExplotacion*': 'string(1)',
  'SistCultivo*': 'number(2)',
};

export const notebookFields = {
  'CAExplotacion*': 'string(2)',
  'IdTitular*': 'string(20)',
  'UnidadGestora*': 'string(20)',
  'CodigoRea*': 'string(14)',
  DatosExplotacion: { AltaDGC: [declaredParcel] },
  ActividadesExplotacion: Object.fromEntries(
    Object.entries(blocks).map(([name, fields]) => [name, [{ ...fields, Borrar: 'boolean' }]]),
  ),
};
