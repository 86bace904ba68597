import { type } from 'arktype';
import { validate as validateTaxId } from 'stdnum/lib/cjs/es/nif';

import { refuse } from '../values/problems';
import { isCadastralReference } from './cadastralReference';

/** People write codes with spaces, dots and dashes, in either case. Each may be left empty. */
const codeShape = type('string <= 60').pipe((text) => text.replace(/[\s.-]/g, '').toUpperCase());

/** A DNI, an NIE or a company's NIF. */
export const taxIdShape = codeShape.narrow(
  (code, context) => code === '' || validateTaxId(code).isValid || refuse(context, 'wrong-tax-id'),
);

export const cadastralReferenceShape = codeShape.narrow(
  (code, context) =>
    code === '' || isCadastralReference(code) || refuse(context, 'wrong-cadastral-reference'),
);

/** An REA or REGA code. Neither has a check digit. */
export const registerCodeShape = codeShape.narrow(
  (code, context) => /^(ES\d{12})?$/.test(code) || refuse(context, 'wrong-register-code'),
);

/** Official examples mix digits, letters and slashes, so only the length is checked. */
export const ropoNumberShape = type('string.trim').to('string <= 14');
export const machineNumberShape = codeShape.to('string <= 12');
