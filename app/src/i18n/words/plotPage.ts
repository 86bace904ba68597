const en = {
  dry: 'Rain-fed',
  nitrogen: 'Nitrogen',
  copper: 'Copper',
  atLeast: 'At least {{amount}}',
  applications: 'Applications used',
  usedOf: '{{used}} of {{maxApps}}',
  earlierCrops: 'Earlier crops',
  from: 'From {{day}}',
};

const es: typeof en = {
  dry: 'Secano',
  nitrogen: 'Nitrógeno',
  copper: 'Cobre',
  atLeast: 'Al menos {{amount}}',
  applications: 'Aplicaciones hechas',
  usedOf: '{{used}} de {{maxApps}}',
  earlierCrops: 'Cultivos anteriores',
  from: 'Desde el {{day}}',
};

export const plotPage = { en, es };
