const en = {
  onEveryCrop: 'Only products that are allowed on every crop: {{crops}}.',
  oneCropAdvice: 'A recommendation is for one crop',
  oneCropAdviceText: 'These plots grow {{crops}}. Send one for each.',
  notFor: 'Not for {{crops}}',
  allowedOnAll: 'Allowed on every crop: {{range}}',
  noSharedDose: 'No dose suits every crop',
  noSharedDoseText: 'Their labels’ ranges do not meet, so each crop needs its own tank.',
  otherUnitText: 'The label doses {{crop}} in another unit. Record that crop on its own.',
  otherPest: 'Which pest on {{crop}}?',
  otherPestText:
    'The label has no clear use against “{{pest}}” on this crop. It may go by another name.',
  choosePest: 'Choose the pest for {{crop}}',
  askedLater: 'For {{crops}}, you choose next',
  feed: 'Foliar feed',
  addFeed: 'Add a foliar feed',
  removeFeed: 'Remove this feed',
  shareOfSpray: '% of the spray',
  tooRich: 'These add up to more than any fertiliser holds.',
  classForOrganic: 'Choose its class: an organic plot takes no mineral nitrogen.',
  notOrganic: 'Mineral nitrogen on an organic plot',
  notOrganicText:
    'Organic farming does not allow {{product}}. The notebook check will list it as a breach.',
};

const es: typeof en = {
  onEveryCrop: 'Solo productos autorizados en todos los cultivos: {{crops}}.',
  oneCropAdvice: 'Cada recomendación es para un solo cultivo',
  oneCropAdviceText: 'Estas parcelas tienen {{crops}}. Envía una por cultivo.',
  notFor: 'No es para {{crops}}',
  allowedOnAll: 'Permitido en todos: {{range}}',
  noSharedDose: 'Ninguna dosis vale para todos los cultivos',
  noSharedDoseText: 'Las dosis de la etiqueta no coinciden, así que cada cultivo necesita su cuba.',
  otherUnitText: 'La etiqueta da la dosis de {{crop}} en otra unidad. Anota ese cultivo aparte.',
  otherPest: '¿Contra qué plaga en {{crop}}?',
  otherPestText:
    'La etiqueta no tiene un uso claro contra «{{pest}}» en este cultivo. Puede figurar con otro nombre.',
  choosePest: 'Elegir la plaga de {{crop}}',
  askedLater: 'Para {{crops}}, se elige después',
  feed: 'Abono foliar',
  addFeed: 'Añadir un abono foliar',
  removeFeed: 'Quitar este abono',
  shareOfSpray: '% del caldo',
  tooRich: 'Suman más de lo que contiene cualquier abono.',
  classForOrganic: 'Elige su clase: una parcela ecológica no admite nitrógeno mineral.',
  notOrganic: 'Nitrógeno mineral en parcela ecológica',
  notOrganicText:
    'La producción ecológica no permite {{product}}. La revisión del cuaderno lo señalará como incumplimiento.',
};

export const passes = { en, es };
