const en = {
  dry: 'Rain-fed',
  nitrogen: 'Nitrogen',
  copper: 'Copper',
  atLeast: 'At least {{amount}}',
  stubbleOf: '{{crop}} (stubble)',
  awaitsSowing: 'The next sowing is not entered',
  cycles_one: 'Crop cycle',
  cycles_other: 'Crop cycles',
  since: 'Since {{day}}',
  untilClosing: 'Closed campaign: totals to {{day}}',
  applications: 'Applications used',
  usedOf: '{{used}} of {{maxApps}}',
  yields: 'Yield, in kg/ha',
  records: 'Records of {{year}}',
};

const es: typeof en = {
  dry: 'Secano',
  nitrogen: 'Nitrógeno',
  copper: 'Cobre',
  atLeast: 'Al menos {{amount}}',
  stubbleOf: '{{crop}} (rastrojo)',
  awaitsSowing: 'Siguiente siembra sin anotar',
  cycles_one: 'Ciclo de cultivo',
  cycles_other: 'Ciclos de cultivo',
  since: 'Desde el {{day}}',
  untilClosing: 'Campaña cerrada: totales hasta el {{day}}',
  applications: 'Aplicaciones hechas',
  usedOf: '{{used}} de {{maxApps}}',
  yields: 'Rendimiento, en kg/ha',
  records: 'Registros de {{year}}',
};

export const plotPage = { en, es };
