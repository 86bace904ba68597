const units = {
  oil: '%',
  baume: '°Bé',
  alcohol: '% vol.',
  brix: '°Brix',
  sucrose: '%',
  moisture: '%',
};

const en = {
  number: 'Ticket number',
  another: 'Another ticket',
  saved: 'Already saved: {{summary}}',
  useLot: 'Use lot {{lot}}',
  units,
  figures: {
    oil: 'Oil yield',
    baume: 'Baumé',
    alcohol: 'Potential alcohol',
    brix: 'Sugar',
    sucrose: 'Sugar content',
    moisture: 'Moisture',
  },
  grade: 'Grade',
  numbered: 'No.\u00a0{{number}}',
  ofDay: 'Tickets of {{day}}',
  season: 'This crop’s season',
  noBuyer: 'No buyer',
  count_one: '1 ticket',
  count_other: '{{count}} tickets',
  meanOfPart: '{{mean}} (over {{kilos}})',
};

const es: typeof en = {
  number: 'N.º de tique o albarán',
  another: 'Otro tique',
  saved: 'Ya guardado: {{summary}}',
  useLot: 'Usar el lote {{lot}}',
  units,
  figures: {
    oil: 'Rend. graso',
    baume: 'Baumé',
    alcohol: 'Grado probable',
    brix: 'Azúcar',
    sucrose: 'Polarización',
    moisture: 'Humedad',
  },
  grade: 'Categoría',
  numbered: 'N.º\u00a0{{number}}',
  ofDay: 'Tiques del {{day}}',
  season: 'Temporada de este cultivo',
  noBuyer: 'Sin comprador',
  count_one: '1 tique',
  count_other: '{{count}} tiques',
  meanOfPart: '{{mean}} (sobre {{kilos}})',
};

export const tickets = { en, es };
