const en = {
  dry: 'Rain-fed',
  nitrogen: 'Nitrogen',
  copper: 'Copper',
  atLeast: 'At least {{amount}}',
  cycles_one: 'Crop cycle',
  cycles_other: 'Crop cycles',
  untilClosing: 'Closed campaign: totals to {{day}}',
  applications_one: '1 application',
  applications_other: '{{count}} applications',
  applicationsOf_one: '{{used}} of 1 application',
  applicationsOf_other: '{{used}} of {{count}} applications',
  yields: 'Yield, in kg/ha',
  records: 'Records of {{year}}',
};

const es: typeof en = {
  dry: 'Secano',
  nitrogen: 'Nitrógeno',
  copper: 'Cobre',
  atLeast: 'Al menos {{amount}}',
  cycles_one: 'Ciclo de cultivo',
  cycles_other: 'Ciclos de cultivo',
  untilClosing: 'Campaña cerrada: totales hasta el {{day}}',
  applications_one: '1 aplicación',
  applications_other: '{{count}} aplicaciones',
  applicationsOf_one: '{{used}} de 1 aplicación',
  applicationsOf_other: '{{used}} de {{count}} aplicaciones',
  yields: 'Rendimiento, en kg/ha',
  records: 'Registros de {{year}}',
};

export const plotPage = { en, es };
