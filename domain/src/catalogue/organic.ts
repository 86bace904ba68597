import { foldText } from '../values/text';
import type { AuthorisedUse } from './release';

export type OrganicVerdict = AuthorisedUse['organic'];

/** What a substance is used for. The crop and the pest are named in Spanish. */
export type Purpose = { crop: string; pest: string; againstWeeds: boolean; inDevice: boolean };

type Entry = { substance: RegExp; allows(purpose: Purpose): boolean };

const microOrganisms =
  /bacillus|trichoderma|beauv[ae]ria|virus|pseudomonas|metarhizium|akanthomyces|lecanicillium|ampelom[iy]ces|aureobasidium|candida|coniothyrium|gliocl?adium|clonostachys|isaria|paecilomyces|purpureocillium|pythium|saccharomyces|streptomyces|metschnikowia|verticillium|cerevisane|^abe.it/;
const copper =
  /(oxicloruro|oxido|tribasico) de cobre|cobre tribasico|hidroxido cuprico|oxido cuproso|caldo bordeles|cuprocalcico|^cobre$/;
const minerals =
  /^azufre|polisulfuro de calcio|aceite de parafina|(hidrogeno|bi)carbonato|^caolin|silicato de aluminio|diatomeas|kieselgur|arena de cuarzo|fosfato ferrico|dioxido de carbono/;
const ofPlantsOrAnimals =
  /^spinosad|azadiractin|^piretrinas|extracto de ajo|lupinus albus|laminarin|cos-oga|maltodextrin|^eugenol|^geraniol|^timol|proteinas hidrolizadas|^repelente|grasa de ovino|^lecitina/;
const oilsAndFattyAcids =
  /acidos grasos|acido (pelargonico|caprilico)|(^|\/)aceite de (citronela|clavo|colza|canola|menta|naranja)|arbol de(l)? te\b/;
/** These need no registration, so they are met only outside the catalogue. */
const basicSubstances =
  /equisetum|cola de caballo|urtica|ortiga|salix|corteza de sauce|onobrychis|esparceta|allium (cepa|fistulosum)|(aceite|extracto) de cebolla|aceite de girasol|pepitas? de (uva|vitis)|semillas? de mostaza|quitosan|^(suero de )?leche|^vinagre|^cerveza|^sacarosa|^fructosa|^l.cisteina|^talco|^cloruro de sodio|hidroxido de (calcio|magnesio)|^cal apagada|peroxido de hidrogeno|carbon (vegetal )?arcilloso/;
const pheromones = /dec(en|adien|atrien)|(do|tetra)decan-1|rescalure|lavandul[iy]l|feromona/;

const killingPlants = /malas hierbas|desec|defoliacion|defoliante|chupon|rebrote|sierpe/;

/** Annex I of Regulation (EU) 2021/1165, with its conditions. */
const annex: Entry[] = [
  ...[microOrganisms, copper, minerals, ofPlantsOrAnimals].map((substance) => ({
    substance,
    allows: () => true,
  })),
  ...[oilsAndFattyAcids, basicSubstances].map((substance) => ({
    substance,
    allows: ({ againstWeeds, pest }: Purpose) => !againstWeeds && !killingPlants.test(pest),
  })),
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

export function organicVerdictOn(substance: string, purpose: Purpose): OrganicVerdict {
  const name = foldText(substance);
  const entry = annex.find((listed) => listed.substance.test(name));
  if (entry === undefined) return adjuvants.test(name) ? 'unknown' : 'not-allowed';

  const folded = { ...purpose, crop: foldText(purpose.crop), pest: foldText(purpose.pest) };
  return entry.allows(folded) ? 'allowed' : 'not-allowed';
}
