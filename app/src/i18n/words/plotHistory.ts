const en = {
  title: 'Crops and changes',
  from: 'From {{day}}',
  unknownStart: 'First crop, with no sowing date',
  next: '{{crop}} from {{day}}',
  present: 'Now',
  planned: 'Planned',
  closed: 'Closed campaign',
  change: 'Change of details',
  restored: 'In use again',
  editPlanting: 'Edit crop',
  editChange: 'Edit change',
  start: 'From',
  removePlanting: 'Remove this crop',
  removeChange: 'Remove this change',
  removeText: 'The plot goes on as it was before {{day}}. Its records are kept.',
  stopsBefore: 'Campaign {{year}} is closed: corrections change nothing before {{day}}.',
  stopsAfter: 'Campaign {{year}} is closed: corrections change nothing from {{day}}.',
  whenTitle: 'Was it always so?',
  always: 'It was always so',
  alwaysText: 'It corrects a mistake, in past records too.',
  fromADay: 'It changes from a day',
  fromADayText: 'What came before stays as it is.',
  carryTitle: 'Adjust the records too?',
  carryText_one:
    '1 record covered the whole of its plots. Its doses, kilos and cubic metres stay as you typed them.',
  carryText_other:
    '{{count}} records covered the whole of their plots. Their doses, kilos and cubic metres stay as you typed them.',
  carry_one: 'Adjust the record',
  carry_other: 'Adjust the {{count}} records',
  leave: 'Save only the plot',
  spray: 'Spray',
  water: 'Water',
  followed_one: '1 treatment takes the new crop, and is checked again.',
  followed_other: '{{count}} treatments take the new crop, and are checked again.',
  refusedTitle: 'It cannot be saved like this',
  refusals: {
    'closed-campaign':
      'It would change {{plotName}} in that campaign. Choose a day outside it, or reopen it first.',
    'day-has-planting':
      'Another crop starts that day on {{plotName}}. Choose another day, or remove that crop first.',
    'first-crop-too-late':
      'The first crop of {{plotName}} must be sown before the next one starts.',
  },
};

const es: typeof en = {
  title: 'Cultivos y cambios',
  from: 'Desde el {{day}}',
  unknownStart: 'Primer cultivo, sin fecha de siembra',
  next: '{{crop}} desde el {{day}}',
  present: 'Ahora',
  planned: 'Previsto',
  closed: 'Campaña cerrada',
  change: 'Cambio de datos',
  restored: 'Se vuelve a usar',
  editPlanting: 'Editar cultivo',
  editChange: 'Editar cambio',
  start: 'Desde',
  removePlanting: 'Quitar este cultivo',
  removeChange: 'Quitar este cambio',
  removeText: 'La parcela sigue como estaba antes del {{day}}. Sus registros se conservan.',
  stopsBefore:
    'La campaña {{year}} está cerrada: lo que corrijas no cambia nada antes del {{day}}.',
  stopsAfter: 'La campaña {{year}} está cerrada: lo que corrijas no cambia nada desde el {{day}}.',
  whenTitle: '¿Siempre ha sido así?',
  always: 'Siempre ha sido así',
  alwaysText: 'Corrige un error, también en lo ya anotado.',
  fromADay: 'Cambia desde un día',
  fromADayText: 'Lo anterior se queda como está.',
  carryTitle: '¿Ajustar los registros?',
  carryText_one:
    '1 registro cubría toda su superficie. Sus dosis, kilos y metros cúbicos se quedan como los anotaste.',
  carryText_other:
    '{{count}} registros cubrían toda su superficie. Sus dosis, kilos y metros cúbicos se quedan como los anotaste.',
  carry_one: 'Ajustar el registro',
  carry_other: 'Ajustar los {{count}} registros',
  leave: 'Guardar solo la parcela',
  spray: 'Caldo',
  water: 'Agua',
  followed_one: '1 tratamiento pasa al nuevo cultivo y se revisa otra vez.',
  followed_other: '{{count}} tratamientos pasan al nuevo cultivo y se revisan otra vez.',
  refusedTitle: 'Así no se puede guardar',
  refusals: {
    'closed-campaign':
      'Cambiaría {{plotName}} en esa campaña. Elige un día fuera de ella, o reábrela antes.',
    'day-has-planting':
      'Ese día ya empieza otro cultivo en {{plotName}}. Elige otro día, o quita antes ese cultivo.',
    'first-crop-too-late':
      'El primer cultivo de {{plotName}} debe sembrarse antes de que empiece el siguiente.',
  },
};

export const plotHistory = { en, es };
