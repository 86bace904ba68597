import type { Problem } from '@notebook/domain/values/problems';

const en: Record<Problem, string> = {
  required: 'This is needed.',
  'too-long': 'This is too long. Shorten it.',
  'out-of-range': 'This number is too small or too large.',
  'not-a-number': 'Type a number, such as 2.5.',
  'not-above-zero': 'Type a number above zero.',
  'not-a-percentage': 'A percentage cannot be over 100.',
  'not-a-day': 'Choose a date.',
  'not-a-time': 'Choose a time.',
  'not-an-email': 'Type one e-mail address, such as name@example.com.',
  'not-a-server-address': 'Type the server’s address, such as notebook.example.com.',
  'not-https': 'The address must start with https://. Phones block unencrypted connections.',
  'ends-before-start': 'The end cannot come before the start.',
  'over-a-fortnight': 'One entry covers a fortnight at most: 16 days.',
  'area-out-of-range': 'The area must be over 0 and at most 10,000 ha.',
  'wrong-tax-id': 'This NIF does not match its control letter. Check each digit.',
  'wrong-cadastral-reference':
    'It has 20 characters, and the last two letters must match the rest. Check each one.',
  'wrong-sigpac-reference': 'It has seven numbers, such as 37:70:0:0:503:51:1.',
  'wrong-register-code': 'It is ES followed by 12 digits.',
  'plantings-out-of-order': 'Each crop must start after the one before it.',
  'plot-name-taken': 'Another plot has this name.',
};

const es: typeof en = {
  required: 'Falta este dato.',
  'too-long': 'Es demasiado largo. Acórtalo.',
  'out-of-range': 'Este número es demasiado pequeño o demasiado grande.',
  'not-a-number': 'Escribe un número, por ejemplo 2,5.',
  'not-above-zero': 'Escribe un número mayor que cero.',
  'not-a-percentage': 'Un porcentaje no puede pasar de 100.',
  'not-a-day': 'Elige una fecha.',
  'not-a-time': 'Elige una hora.',
  'not-an-email': 'Escribe una sola dirección de correo, como nombre@example.com.',
  'not-a-server-address': 'Escribe la dirección del servidor, como cuaderno.example.com.',
  'not-https':
    'La dirección debe empezar por https://. El móvil bloquea las conexiones sin cifrar.',
  'ends-before-start': 'El final no puede ser anterior al inicio.',
  'over-a-fortnight': 'Cada anotación abarca como mucho una quincena: 16 días.',
  'area-out-of-range': 'La superficie debe ser mayor que 0 y de 10.000 ha como máximo.',
  'wrong-tax-id': 'Este NIF no cuadra con su letra de control. Revisa cada cifra.',
  'wrong-cadastral-reference':
    'Tiene 20 caracteres, y las dos últimas letras deben cuadrar con el resto. Revísalos.',
  'wrong-sigpac-reference': 'Son siete números, por ejemplo 37:70:0:0:503:51:1.',
  'wrong-register-code': 'Es ES seguido de 12 cifras.',
  'plantings-out-of-order': 'Cada cultivo debe empezar después del anterior.',
  'plot-name-taken': 'Otra parcela ya se llama así.',
};

export const problems = { en, es };
