const en = {
  one: 'Plot group',
  add: 'New group',
  named: '{{name}} ({{total}})',
  name: 'Name of the group',
  example: 'The river fields',
  nameTaken: 'Another group has this name.',
  tooFew: 'Tick at least two plots.',
  remove: 'Remove group',
  removeTitle: 'Remove “{{name}}”?',
  removeText: 'Its plots and their records stay as they are.',
};

const es: typeof en = {
  one: 'Grupo de parcelas',
  add: 'Nuevo grupo',
  named: '{{name}} ({{total}})',
  name: 'Nombre del grupo',
  example: 'Las del río',
  nameTaken: 'Ya hay otro grupo con este nombre.',
  tooFew: 'Marca al menos dos parcelas.',
  remove: 'Quitar grupo',
  removeTitle: '¿Quitar «{{name}}»?',
  removeText: 'Sus parcelas y sus registros quedan como están.',
};

export const plotGroups = { en, es };
