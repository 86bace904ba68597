const en = {
  title: 'Work list',
  count_one: '1 thing needs you',
  count_other: '{{count}} things need you',
  emptyTitle: 'Nothing needs you now',
  emptyText:
    'Severe incidents, traps over their threshold, unread messages and the like show here, from all your farms.',
  incidents: 'Severe incidents',
  traps: 'Traps over the threshold',
  breaches: 'Breaches in the notebook',
  messages: 'Unread messages',
  overdue: 'Overdue recommendations',
  unsigned_one: '1 treatment',
  unsigned_other: '{{count}} treatments',
  unsignedHint: 'Of all your farms, to sign together',
};

const es: typeof en = {
  title: 'Lista de trabajo',
  count_one: '1 asunto pendiente',
  count_other: '{{count}} asuntos pendientes',
  emptyTitle: 'Nada pendiente por ahora',
  emptyText:
    'Aquí aparecen las incidencias graves, las trampas sobre el umbral, los mensajes sin leer y demás, de todas tus explotaciones.',
  incidents: 'Incidencias graves',
  traps: 'Trampas sobre el umbral',
  breaches: 'Incumplimientos en el cuaderno',
  messages: 'Mensajes sin leer',
  overdue: 'Recomendaciones vencidas',
  unsigned_one: '1 tratamiento',
  unsigned_other: '{{count}} tratamientos',
  unsignedHint: 'De todas tus explotaciones, para firmarlos juntos',
};

export const workList = { en, es };
