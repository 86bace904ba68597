import { foldText } from '@notebook/domain/values/text';

type Meaning = { heading: string; isCatalan?: boolean };

/** The names that FEGA and the regions use, which a shapefile cuts to ten letters. */
const meanings: (Meaning & { names: RegExp })[] = [
  { heading: 'Nombre', names: /^nom$/ },
  { heading: 'Provincia', names: /^(cd|cod|c|id)_prov(incia)?$/ },
  { heading: 'Municipio', names: /^(cd|cod|c)_mun(i|icipio)?$|^municipi$/ },
  { heading: 'Agregado', names: /^(cd|cod|c)_agre(gado)?$|^agregat$/ },
  { heading: 'Zona', names: /^(cd|cod|c)_zona$/ },
  { heading: 'Polígono', names: /^(cd|cod|c)_pol(igono)?$|^poligon$/ },
  { heading: 'Parcela', names: /^(cd|cod|c)_parc(ela)?$|^parcella$/ },
  { heading: 'Recinto', names: /^(cd|cod|c)_rec(into)?$|^recinte$/ },
  { heading: 'Uso SIGPAC', names: /^(cd_uso|uso_sigpac|us|us_sigpac)$/ },
  { heading: 'Superficie SIGPAC', names: /^(dn_surface|nu_area|sup_sigpac)$/ },
  { heading: 'Superficie cultivada', names: /^(parc_supcu(lt)?|sup_decl\w*|sup_cult[a-z]*)$/ },
  { heading: 'Superficie (ha)', names: /^(has?|hectare[ae]?s)$/ },
  { heading: 'Superficie (m2)', names: /^m2$/ },
  { heading: 'Coeficiente de regadío', names: /^coef_reg\w*$/ },
  { heading: 'Secano/Regadío', names: /^(seca_regad|parc_siste(xp)?)$/ },
  { heading: 'Cultivo', names: /^parc_produ(cto)?$/ },
  { heading: 'Cultivo', names: /^cultiu$/, isCatalan: true },
  { heading: 'Segundo cultivo', names: /^producte2n$/, isCatalan: true },
  { heading: 'Variedad', names: /^varietat$/, isCatalan: true },
  { heading: 'Sistema de riego', names: /^sist_regad$/, isCatalan: true },
];

/** What a GIS keeps for itself, in the projection's units, and the number of someone's claim. */
const ofNoUse = /^(shape|st)_|^(dn_)?perimet|^(dn_oid|objectid|fid|id_recinto|id_mun|exp_num)$/;

/** An attribute as a list would head it. One that is not known keeps its name, and null is left out. */
export function meaningOf(attribute: string): Meaning | null {
  const name = foldText(attribute);
  if (ofNoUse.test(name)) return null;
  return meanings.find(({ names }) => names.test(name)) ?? { heading: attribute };
}
