import type { AuthorisedUse } from '@notebook/domain/catalogue/release';
import { foldText } from '@notebook/domain/values/text';

import { type RegisterProduct, type RegisterUse, substancesOf } from '../registerFile';

type Organic = AuthorisedUse['organic'];

type Purpose = { crop: string; pest: string; killsPlants: boolean; inDevice: boolean };

type Entry = { substance: RegExp; allows(purpose: Purpose): boolean };

const microOrganisms =
  /bacillus|trichoderma|beauv[ae]ria|virus|pseudomonas|metarhizium|akanthomyces|lecanicillium|ampelom[iy]ces|aureobasidium|candida|coniothyrium|gliocl?adium|clonostachys|isaria|paecilomyces|purpureocillium|pythium|saccharomyces|streptomyces|metschnikowia|verticillium|cerevisane|^abe it/;
const copper =
  /(oxicloruro|oxido|tribasico) de cobre|hidroxido cuprico|oxido cuproso|caldo bordeles|cuprocalcico/;
const minerals =
  /^azufre|polisulfuro de calcio|aceite de parafina|(hidrogeno|bi)carbonato|^caolin|silicato de aluminio|diatomeas|arena de cuarzo|fosfato ferrico|dioxido de carbono/;
const ofPlantsOrAnimals =
  /^spinosad|azadiractin|^piretrinas|extracto de ajo|lupinus albus|laminarin|cos-oga|maltodextrina|^eugenol|^geraniol|^timol|proteinas hidrolizadas|^repelente|^lecitina/;
const oilsAndFattyAcids =
  /acidos grasos|acido (pelargonico|caprilico)|(^|\/)aceite de (citronela|clavo|colza|canola|menta|naranja)|arbol de(l)? te\b/;
const pheromones = /dec(en|adien|atrien)|(do|tetra)decan-1|rescalure|lavandulilo|feromona/;

/** Annex I of Regulation (EU) 2021/1165, with its conditions. */
const annex: Entry[] = [
  ...[microOrganisms, copper, minerals, ofPlantsOrAnimals].map((substance) => ({
    substance,
    allows: () => true,
  })),
  { substance: oilsAndFattyAcids, allows: ({ killsPlants }) => !killsPlants },
  { substance: pheromones, allows: ({ inDevice }) => inDevice },
  { substance: /fosfato diamonico/, allows: ({ inDevice }) => inDevice },
  {
    substance: /lambda.cihalotrin/,
    allows: ({ inDevice, pest }) => inDevice && /oleae|mosca del olivo|ceratitis/.test(pest),
  },
  {
    substance: /deltametrin/,
    allows: ({ inDevice, pest }) =>
      inDevice && /oleae|mosca del olivo|ceratitis|rhagoletis completa/.test(pest),
  },
  {
    substance: /^etileno/,
    allows: ({ crop, pest }) => /platan|patata/.test(crop) || /ceratitis/.test(pest),
  },
];

/**
 * Adjuvants are organic only when mixed with an organic product, and the register does not say what
 * they are mixed with.
 */
const adjuvants = /etoxilado|alquil|latex|metil oleato|esteres metilicos|^ceras|acido citrico/;

/** The first five branches of the pest tree are weeds, ferns, algae, mosses and liverworts. */
const plantPests = /^[1-5](\.|$)/;
const burningOff = /desec|defoliacion|defoliante|chupon|rebrote|sierpe/;
/** Vapour releasers, aerosol puffers and ready baits. */
const deviceFormulations = /\[(VP|AE|RB)\]/;
const deviceUnits = /^(trampa|dif|dispensador|espiral|uds)/i;

export function readOrganic(product: RegisterProduct, row: RegisterUse): Organic {
  const purpose = purposeOf(product, row);
  const verdicts = substancesOf(product).map((name) => verdictOn(foldText(name), purpose));

  if (verdicts.includes('not-allowed')) return 'not-allowed';
  return verdicts.length === 0 || verdicts.includes('unknown') ? 'unknown' : 'allowed';
}

function purposeOf(product: RegisterProduct, row: RegisterUse): Purpose {
  const pest = foldText(row.Agente);
  return {
    crop: foldText(row.Cultivo),
    pest,
    killsPlants: plantPests.test(row.CodigoAgente) || burningOff.test(pest),
    inDevice:
      deviceFormulations.test(product.DATOSPRODUCTO.Formulado) ||
      deviceUnits.test(row['Unidad Medida dosis']),
  };
}

function verdictOn(substance: string, purpose: Purpose): Organic {
  const entry = annex.find((listed) => listed.substance.test(substance));
  if (entry) return entry.allows(purpose) ? 'allowed' : 'not-allowed';
  return adjuvants.test(substance) ? 'unknown' : 'not-allowed';
}
