const en = {
  title: 'Traceability',
  find: 'Trace a lot',
  findText: 'Its plots, and all that they received',
  open: 'Trace this harvest',
  search: 'Lot, ticket or buyer',
  noneFound: 'No lot found',
  noneFoundText: 'Try part of its number. Every harvest that you record shows here.',
  lotNamed: 'Lot {{name}}',
  noLot: 'Harvest with no lot',
  share: 'Share as PDF',
  scope: 'By what is recorded on its plots, from the start of the crop’s cycle to the harvest.',
  noTreatments: 'No treatment recorded',
  nothingReceived: 'Nothing recorded before the harvest.',
  safeFrom: 'safe from {{day}}',
  states: { kept: 'Interval kept', broken: 'Interval broken', unknown: 'Interval unknown' },
  counts: {
    kept_one: '1 safety interval kept',
    kept_other: '{{count}} safety intervals kept',
    broken_one: '1 safety interval broken',
    broken_other: '{{count}} safety intervals broken',
    unknown_one: '1 safety interval unknown',
    unknown_other: '{{count}} safety intervals unknown',
  },
};

const es: typeof en = {
  title: 'Trazabilidad',
  find: 'Trazabilidad de un lote',
  findText: 'Sus parcelas y todo lo que recibieron',
  open: 'Ver su trazabilidad',
  search: 'Lote, albarán o comprador',
  noneFound: 'No aparece ningún lote',
  noneFoundText: 'Prueba con parte del número. Aquí salen todas las cosechas que anotas.',
  lotNamed: 'Lote {{name}}',
  noLot: 'Cosecha sin lote',
  share: 'Compartir en PDF',
  scope:
    'Según lo anotado en sus parcelas, desde el inicio del ciclo del cultivo hasta la cosecha.',
  noTreatments: 'Ningún tratamiento anotado',
  nothingReceived: 'Nada anotado antes de la cosecha.',
  safeFrom: 'cosecha desde el {{day}}',
  states: { kept: 'Plazo cumplido', broken: 'Plazo incumplido', unknown: 'Plazo desconocido' },
  counts: {
    kept_one: '1 plazo de seguridad cumplido',
    kept_other: '{{count}} plazos de seguridad cumplidos',
    broken_one: '1 plazo de seguridad incumplido',
    broken_other: '{{count}} plazos de seguridad incumplidos',
    unknown_one: '1 plazo de seguridad desconocido',
    unknown_other: '{{count}} plazos de seguridad desconocidos',
  },
};

export const trace = { en, es };
