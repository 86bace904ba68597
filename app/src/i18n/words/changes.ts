const en = {
  title: 'What changed for me',
  count_one: '1 product that you use has changed',
  count_other: '{{count}} products that you use have changed',
  hint: 'In the latest updates of the catalogue',
  usedOn: 'Used or recommended on: {{farms}}',
  emptyTitle: 'Nothing has changed for you',
  emptyText:
    'After a catalogue update, changes to the products that you used this campaign or last show here.',
};

const es: typeof en = {
  title: 'Qué cambia para mí',
  count_one: 'Ha cambiado 1 producto que usas',
  count_other: 'Han cambiado {{count}} productos que usas',
  hint: 'En las últimas actualizaciones del catálogo',
  usedOn: 'Usado o recomendado en: {{farms}}',
  emptyTitle: 'Nada ha cambiado para ti',
  emptyText:
    'Tras actualizar el catálogo, aquí verás los cambios en los productos que has usado esta campaña o la anterior.',
};

export const changes = { en, es };
