import { foldText } from '@notebook/domain/values/text';

import type { RegisterUse } from '../registerFile';
import { audienceOf } from '../text/audience';

const notForFarms = /^no (profesional|agrario)/;
const gardensOnly =
  /^\W*(uso )?(solo|unicamente|exclusiv\w+) (en|para) (el )?(jardineria|uso no profesional)/;
/** "For amateur use, apply by hand" is an aside in a label that is otherwise for farms. */
const aside = /^\W*(para|en)\b|^\W*uso no profesional[^.]*:|\bno (se debe )?autoriza/;

export function isAmateurUse(row: RegisterUse): boolean {
  return (
    [row.TipoUsuario, row.Ambito].some((column) => notForFarms.test(foldText(column))) ||
    gardensOnly.test(foldText(row.CondicionamientoEspecifico))
  );
}

/**
 * Whether the conditions show a product to be for home gardens. Its rows may leave the kind of user
 * blank.
 */
export function isAmateurProduct(conditions: string): boolean {
  if (audienceOf(foldText(conditions)) !== 'amateur' || conditions.includes('tractor'))
    return false;
  return conditions
    .split(/\n|\. /)
    .map(foldText)
    .some((sentence) => audienceOf(sentence) === 'amateur' && !aside.test(sentence));
}
