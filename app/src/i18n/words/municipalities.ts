const en = {
  label: 'Municipality',
  numbered: 'Municipality {{number}}',
  typeNumbers: 'Type its numbers',
  provinceNumber: 'Province no.',
  municipalityNumber: 'Municipality no.',
  numbersHint: 'The first two numbers of a SIGPAC reference, as on your CAP application.',
  use: 'Use this municipality',
};

const es: typeof en = {
  label: 'Municipio',
  numbered: 'Municipio {{number}}',
  typeNumbers: 'Escribir sus números',
  provinceNumber: 'N.º de provincia',
  municipalityNumber: 'N.º de municipio',
  numbersHint: 'Los dos primeros números de una referencia SIGPAC, como en tu solicitud de la PAC.',
  use: 'Usar este municipio',
};

export const municipalities = { en, es };
