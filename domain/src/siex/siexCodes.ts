import type { Cover, IrrigationSystem } from '../farms/plot';
import type { AnalysisBody } from '../records/analysis';
import type { FertiliserBody } from '../records/fertiliser';
import type { GrazingBody } from '../records/grazing';
import type { IrrigationBody } from '../records/irrigation';
import type { NonChemicalBody } from '../records/nonChemical';
import type { OutsideReason } from '../records/productLine';
import type { TreatedSeedBody } from '../records/treatedSeed';
import type { Efficacy, Justification } from '../records/treatment';
import type { WorkBody } from '../records/work';

/** What each block calls an activity's id. */
export const idFields = {
  Analitica: 'IdAjenaAna',
  ComercializacionVD: 'IdAjenaVenta',
  Cosecha: 'IdAjenaCosecha',
  Fertilizacion: 'IdAjenaFerti',
  LaboresCulturales: 'IdAjenaLabor',
  Pastoreo: 'IdAjenaPastoreo',
  PlanAbonado: 'IdAjenaPlan',
  Riego: 'IdAjenaRiego',
  SiembraPlantacion: 'IdAjenaSiembraPlant',
  TratamFito: 'IdAjenaTratamFito',
  TratamientosEdifInstalaciones: 'IdAjenaTratamEdif',
  TratamientosPostCosecha: 'IdAjenaTratamPostco',
  UsoSemillaTratada: 'IdAjenaSemillaTrat',
};

export const coverCodes: Record<Cover, number> = {
  'open-air': 1,
  net: 2,
  'low-cover': 3,
  greenhouse: 4,
};

export const irrigationSystemCodes: Record<IrrigationSystem, number> = {
  gravity: 1,
  'fixed-sprinkler': 2,
  'mobile-sprinkler': 3,
  'micro-sprinkler': 4,
  fogging: 5,
  drip: 6,
  'open-hydroponic': 7,
  'closed-hydroponic': 8,
};

export const waterSourceCodes: Record<IrrigationBody['source'], number> = {
  surface: 1,
  ground: 2,
  rain: 3,
  reclaimed: 4,
  desalinated: 5,
  other: 6,
};

export const justificationCodes: Record<Justification, number> = {
  threshold: 1,
  monitoring: 2,
  'decision-support': 3,
  'regional-warning': 4,
  advisor: 5,
  'alert-meter': 6,
};

export const efficacyCodes: Record<Efficacy, number> = { good: 1, fair: 2, poor: 3 };

/** By where a product line came from. All but an emergency authorisation are registered products. */
export const productTypeCodes: Record<OutsideReason | 'catalogue', number> = {
  catalogue: 1,
  'newer-than-catalogue': 1,
  'withdrawn-since': 1,
  'applied-outside-label': 1,
  'emergency-authorisation': 4,
};

export const nonChemicalMeasureCodes: Record<NonChemicalBody['measure'], number> = {
  'natural-enemies': 1,
  'banker-plants': 2,
  'insect-nets': 3,
  'hedges-and-covers': 4,
  'stale-seedbed': 5,
  'direct-sowing': 6,
  'dry-sowing': 7,
  'mowing-weeds': 8,
  'tilling-weeds': 9,
  solarisation: 10,
  'basic-substances': 11,
  'light-traps': 12,
  traps: 14,
  pheromones: 15,
};

export const seedTreatmentPlaceCodes: Record<TreatedSeedBody['treatedAt'], number> = {
  'on-farm': 2,
  'seed-centre': 3,
  'bought-in-spain': 4,
  'bought-abroad': 5,
};

export const fertiliserKindCodes: Record<NonNullable<FertiliserBody['kind']>, number> = {
  'base-dressing': 1,
  'top-dressing': 2,
  amendment: 3,
};

export const fertiliserMethodCodes: Record<FertiliserBody['method'], number> = {
  broadcast: 1,
  'broadcast-and-buried': 2,
  placed: 3,
  'placed-and-buried': 4,
  'sprinkler-fertigation': 5,
  'drip-fertigation': 6,
  foliar: 7,
};

/** By the fertiliser record's field. */
export const nutrientCodes = {
  n: 1,
  organicNitrogen: 2,
  nitricNitrogen: 3,
  ammoniacalNitrogen: 4,
  ureicNitrogen: 5,
  p: 6,
  solublePhosphorus: 7,
  k: 9,
} satisfies Partial<Record<keyof FertiliserBody, number>>;

export const workTaskCodes: Record<Exclude<WorkBody['task'], 'sowing'>, number | null> = {
  tillage: 1,
  // SIEX means these two for flooded crops.
  levelling: 2,
  ridging: 3,
  weeding: 4,
  mowing: 5,
  drainage: 6,
  'green-pruning': 7,
  thinning: 8,
  training: 9,
  grafting: 10,
  'clearing-prunings': 11,
  rolling: 13,
  // Both of SIEX's codes for pruning, 7 and 12, read "green pruning".
  pruning: null,
  other: null,
};

export const grazingSpeciesCodes: Record<GrazingBody['species'], number> = {
  cattle: 1,
  pigs: 2,
  sheep: 3,
  goats: 4,
  horses: 5,
};

export const analysedMaterialCodes: Record<AnalysisBody['material'], number> = {
  crop: 1,
  produce: 2,
  soil: 3,
  water: 4,
};

export const analysisKindCodes: Record<AnalysisBody['kind'], number> = {
  residues: 1,
  microbes: 2,
  'heavy-metals': 3,
  nutrients: 4,
  'soil-properties': 5,
  gmo: 6,
};

export const unitCodes = {
  ha: 2,
  m3: 3,
  l: 4,
  kg: 5,
  t: 6,
  units: 11,
  'kg/l': 12,
  '%': 14,
  'units/m²': 15,
  'units/ha': 16,
  'kg/ha': 17,
  'l/ha': 18,
  'm3/ha': 19,
  'mg/l': 20,
  'dispensers/ha': 22,
  'tablets/ha': 23,
  'traps/ha': 24,
  dispensers: 25,
  tablets: 26,
  traps: 27,
  't/ha': 29,
  'kg/m3': 32,
};

/** SIEX knows only the ten principal BBCH stages, and counts them from 1. */
export function siexStageCode(bbchCode: string): number {
  return Math.floor(Number(bbchCode) / 10) + 1;
}
