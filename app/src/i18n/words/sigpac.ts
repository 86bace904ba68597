const en = {
  numbers: 'SIGPAC polygon/parcel/enclosure',
  numbersHint: 'Optional. A whole reference works too.',
  unreadable:
    'Type its numbers with slashes between, such as 12/45/1. Aggregate and zone, if any, go first.',
  lacksEnclosure: 'The enclosure is missing: choose it, or type it after the parcel.',
  whichEnclosure: 'Which enclosure?',
  enclosure: 'Enclosure {{number}}',
  place: '{{municipality}} · SIGPAC {{numbers}}',
  noSuchParcel: 'SIGPAC has no such parcel in this municipality. Check the numbers.',
  noSuchEnclosure:
    'SIGPAC has no such enclosure in this municipality. Check the numbers (aggregate and zone, if any, go first), or save it as it is.',
  asking: 'Asking SIGPAC…',
  askingZones: 'Asking about its zones…',
  noAnswer: 'SIGPAC cannot be asked now. You can fill in the rest yourself, and save.',
  askAgain: 'Ask again',
  inNitrateZone: 'In a nitrate-vulnerable zone.',
  inProtectedZone: { partly: 'Partly in a protected zone.', wholly: 'In a protected zone.' },
  inNoZone: 'In no vulnerable or protected zone.',
  zonesUnknown: 'SIGPAC did not answer about all its zones: check them under “More details”.',
  take: 'Use SIGPAC’s details',
  nameHint: 'Optional, if you give its polygon and parcel.',
  proposedName: 'If left blank: “{{name}}”.',
};

const es: typeof en = {
  numbers: 'Polígono/parcela/recinto SIGPAC',
  numbersHint: 'Opcional. También vale la referencia entera.',
  unreadable:
    'Escribe sus números separados por barras, como 12/45/1. Agregado y zona, si los hay, van delante.',
  lacksEnclosure: 'Falta el recinto: elígelo o escríbelo tras la parcela.',
  whichEnclosure: '¿Qué recinto?',
  enclosure: 'Recinto {{number}}',
  place: '{{municipality}} · SIGPAC {{numbers}}',
  noSuchParcel: 'El SIGPAC no tiene esa parcela en este municipio. Revisa los números.',
  noSuchEnclosure:
    'El SIGPAC no tiene ese recinto en este municipio. Revisa los números (agregado y zona, si los hay, van delante) o guárdalo tal cual.',
  asking: 'Consultando el SIGPAC…',
  askingZones: 'Consultando sus zonas…',
  noAnswer: 'Ahora no se puede consultar el SIGPAC. Puedes rellenar tú lo demás y guardar.',
  askAgain: 'Volver a consultar',
  inNitrateZone: 'En zona vulnerable a nitratos.',
  inProtectedZone: { partly: 'En parte en zona protegida.', wholly: 'En zona protegida.' },
  inNoZone: 'Fuera de zonas vulnerables y protegidas.',
  zonesUnknown: 'El SIGPAC no ha respondido sobre todas sus zonas: revísalas en «Más datos».',
  take: 'Usar los datos del SIGPAC',
  nameHint: 'Opcional si pones su polígono y parcela.',
  proposedName: 'Si lo dejas en blanco: «{{name}}».',
};

export const sigpac = { en, es };
