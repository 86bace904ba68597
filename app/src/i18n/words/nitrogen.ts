const en = {
  overPlan: '{{crop}}: {{applied}} in this cycle, against {{planned}} planned.',
  overPlanLaw:
    'The law allows 20% more. If a plant analysis or the course of the year calls for more, update the plan.',
  closedPeriod: 'The law allows no nitrogen on {{period}}.',
  closedPeriodLaw:
    'Amendments, localised irrigation and precision farming are exempt, and your region may set other dates. A fertiliser plan has a place to note an exception.',
  periods: {
    'winter-cereals': 'winter cereals from June to September',
    rice: 'rice from September to March',
    olive: 'olives from November to January',
    citrus: 'citrus from November to January, unless it is unpicked and a technician prescribes it',
    'tree-nuts': 'nut trees from November to January',
    persimmon: 'persimmon from November to January',
    'wine-grape': 'wine grapes from November to February',
    'table-grape': 'table grapes from December to February',
    'stone-fruit': 'stone fruit from leaf fall to budbreak',
    'pome-fruit': 'pome fruit from leaf fall to budbreak',
  },
};

const es: typeof en = {
  overPlan: '{{crop}}: {{applied}} en este ciclo, frente a {{planned}} del plan.',
  overPlanLaw:
    'La norma admite un 20 % más. Si un análisis de la planta o la marcha del año piden más, actualiza el plan.',
  closedPeriod: 'La norma no permite nitrógeno en {{period}}.',
  closedPeriodLaw:
    'Se exceptúan las enmiendas, el riego localizado y la agricultura de precisión, y tu comunidad puede fijar otras fechas. Una excepción se puede anotar en el plan de abonado.',
  periods: {
    'winter-cereals': 'cereales de invierno de junio a septiembre',
    rice: 'arroz de septiembre a marzo',
    olive: 'olivar de noviembre a enero',
    citrus: 'cítricos de noviembre a enero, salvo sin recolectar y con prescripción de un técnico',
    'tree-nuts': 'frutos secos de noviembre a enero',
    persimmon: 'caqui de noviembre a enero',
    'wine-grape': 'uva de vinificación de noviembre a febrero',
    'table-grape': 'uva de mesa de diciembre a febrero',
    'stone-fruit': 'frutales de hueso desde la caída de la hoja hasta la brotación',
    'pome-fruit': 'frutales de pepita desde la caída de la hoja hasta la brotación',
  },
};

export const nitrogen = { en, es };
