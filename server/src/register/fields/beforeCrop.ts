import { isAmongCrops } from '@notebook/domain/crops/crops';

import type { Conditions } from '../text/figures';

const beforeSowing =
  /\bpre[- ]{0,2}(siembra|plantacion|tra?n?splante)|antes del? (la )?(siembra|plantacion|sembrar|plantar|trasplante)|\bpre[- ]{0,2}emergencia del? (los )?cultivo|antes de la emergencia del cultivo|post-?cosecha y rastroj/;
const beforeEmergence = /\bpre[- ]{0,2}emergencia/;
const weedsEmerged =
  /post?[- ]{0,2}emergencia( \w+)? de (la |las )?(malas? hierbas?|adventicias|vegetacion)/g;
/** Words that give another time as well, or make this one an option or the first of several. */
const alsoLater =
  /post?[- ]{0,2}(emergencia|tra?n?splante|plantacion)|(despues|tras) (\w+ ){0,5}(trasplante|plantacion)|(o|y|hasta) (\w+ ){0,3}(despues|durante)(?! de la (cosecha|recoleccion))|\b(segunda|establecid[oa]s?|entre (las )?(lineas|filas)|todo el ciclo|antes de la (recoleccion|cosecha)|sustrato|incorporacion antes|control selectivo|[2-9] aplicaciones)\b|2ª/;
const notAnOrder =
  /\b(no|si|caso|tambien|puede|podra|desde|a partir|esperar|transcurrir|rotacion)\b|: dosis/;
const bareGround = ['fallow', 'stubble'];
const emergence = 9;

/** The sentence that confines a use to ground with no standing crop. */
export function readBeforeCrop({ use, crop }: Conditions, stageMax: number | null): string | null {
  if (stageMax !== null && stageMax > emergence) return null;

  // Alone, "pre-emergence" may be the weeds', under a standing crop.
  const order = use.find(
    ({ text }) =>
      (beforeSowing.test(text) || (stageMax !== null && beforeEmergence.test(text))) &&
      !notAnOrder.test(text),
  );
  if (order === undefined || isAmongCrops(crop, bareGround)) return null;
  if (isAmongCrops(crop, ['fruit-crops', 'vine', 'olive']) && beforeEmergence.test(order.text))
    return null;
  return use.some(({ text }) => alsoLater.test(text.replace(weedsEmerged, '')))
    ? null
    : order.quote;
}
