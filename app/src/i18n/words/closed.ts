const en = {
  refusal:
    'This would change campaign {{year}}, which is closed. Only the farm’s owner can reopen it.',
  day: 'Campaign {{year}} is closed. Choose a day outside it.',
  incidentCarriesOn:
    'It was reported in campaign {{year}}, which is closed. Only its treatments and status can change.',
  stayCarriesOn:
    'Part of this stay is in campaign {{year}}, which is closed. Only the day they leave can change.',
  trap: 'Campaign {{year}} is closed and has counts of this trap. For another plot or pest, take it down and add a new one.',
  trapStays:
    'Campaign {{year}} is closed and has counts of this trap. You can take it down, under “Edit trap”.',
};

const es: typeof en = {
  refusal:
    'Esto cambiaría la campaña {{year}}, que está cerrada. Solo el titular de la explotación puede reabrirla.',
  day: 'La campaña {{year}} está cerrada. Elige un día fuera de ella.',
  incidentCarriesOn:
    'Se anotó en la campaña {{year}}, que está cerrada. Solo pueden cambiar sus tratamientos y su estado.',
  stayCarriesOn:
    'Parte de esta estancia es de la campaña {{year}}, que está cerrada. Solo se puede cambiar la salida.',
  trap: 'La campaña {{year}} está cerrada y tiene conteos de esta trampa. Para otra parcela o plaga, retírala y añade una nueva.',
  trapStays:
    'La campaña {{year}} está cerrada y tiene conteos de esta trampa. Puedes retirarla en «Editar la trampa».',
};

export const closed = { en, es };
