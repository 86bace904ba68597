const en = {
  unfinished: 'Not saved yet: {{title}}',
  discardText: 'What you had entered will be lost.',
  restored: 'What you had not saved yet',
  merged: 'What you had not saved yet, with what has changed since',
  startAgain: 'Start again',
  earlier: 'You left another unfinished',
  openEarlier: 'Go on with that one',
  replaceTitle: 'You saved another version meanwhile',
  replaceText: 'What this form shows will replace it.',
  replace: 'Replace it',
  gone: {
    farm: 'This farm is no longer on this phone',
    row: 'What you were editing has been deleted',
    farms: 'A chosen farm is no longer on this phone',
    plots: 'A chosen plot has been deleted',
    people: 'The chosen person has been deleted',
    machines: 'The chosen machine has been deleted',
  },
  cannotSave: 'This form can no longer be saved.',
  takeOutText: 'Take that choice out, and check the rest before saving.',
  takeOut: 'Take it out',
};

const es: typeof en = {
  unfinished: 'Sin guardar: {{title}}',
  discardText: 'Se perderá lo que habías anotado.',
  restored: 'Lo que tenías sin guardar',
  merged: 'Lo que tenías sin guardar, con lo que ha cambiado después',
  startAgain: 'Empezar de nuevo',
  earlier: 'Tienes otro borrador a medias',
  openEarlier: 'Seguir con ese',
  replaceTitle: 'Entretanto guardaste otra versión',
  replaceText: 'Lo que ves en este formulario la sustituirá.',
  replace: 'Sustituirla',
  gone: {
    farm: 'Esta explotación ya no está en este móvil',
    row: 'Se ha eliminado lo que estabas editando',
    farms: 'Una explotación elegida ya no está en este móvil',
    plots: 'Se ha eliminado una parcela elegida',
    people: 'Se ha eliminado la persona elegida',
    machines: 'Se ha eliminado la máquina elegida',
  },
  cannotSave: 'Este formulario ya no se puede guardar.',
  takeOutText: 'Quítala y revisa lo demás antes de guardar.',
  takeOut: 'Quitarla',
};

export const drafts = { en, es };
