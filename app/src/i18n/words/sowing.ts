const en = {
  crop: 'Start a crop with it',
  cropHint: 'If you choose one, it is these plots’ crop from this day.',
  started: '{{crop}} is already on these plots from {{day}}, and is not started twice.',
  moves: 'Change the plots’ crop too',
  movesHint: 'On {{plots}} it began with this sowing. It takes its day and variety.',
  cropStays: 'The plots keep their crop. To take it back, open “{{place}}” on each plot’s page.',
  rate: 'Seed rate',
  units: { 'kg/ha': 'kg/ha', 'seeds/ha': 'seeds/ha', 'plants/ha': 'plants/ha' },
  origin: 'Origin',
  origins: { own: 'Own', bought: 'Bought' },
  boughtOn: 'Bought on',
  boughtLate: 'It cannot be after the sowing.',
  state: 'Seed treatment',
  states: { untreated: 'Untreated', treated: 'Treated' },
  treatedHint: 'Record its product under “+”, “More”, “Treated seed”.',
};

const es: typeof en = {
  crop: 'Empezar un cultivo con ella',
  cropHint: 'Si eliges uno, será el cultivo de estas parcelas desde este día.',
  started: '{{crop}} ya figura en estas parcelas desde el {{day}}, y no se empieza dos veces.',
  moves: 'Cambiar también el cultivo',
  movesHint: 'En {{plots}} empezó con esta siembra. Tomará su fecha y su variedad.',
  cropStays:
    'Las parcelas conservan su cultivo. Para quitarlo, abre «{{place}}» en la página de cada una.',
  rate: 'Dosis de siembra',
  units: { 'kg/ha': 'kg/ha', 'seeds/ha': 'semillas/ha', 'plants/ha': 'plantas/ha' },
  origin: 'Procedencia',
  origins: { own: 'Propia', bought: 'Comprada' },
  boughtOn: 'Fecha de compra',
  boughtLate: 'No puede ser posterior a la siembra.',
  state: 'Tratamiento de la semilla',
  states: { untreated: 'Sin tratar', treated: 'Tratada' },
  treatedHint: 'Anota su producto en «+», «Más», «Semilla tratada».',
};

export const sowing = { en, es };
