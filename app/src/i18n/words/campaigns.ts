const en = {
  title: 'Campaigns',
  named: 'Campaign {{year}}',
  new: 'New campaign',
  year: 'Harvest year',
  start: 'Start',
  end: 'End',
  shown: 'On screen',
  closed: 'Closed',
  yearTaken: 'This farm already has a campaign {{year}}.',
  overlaps: 'It overlaps campaign {{year}}, which runs from {{start}} to {{end}}.',
  strandedHint: 'Records that fall outside the new dates go to the campaign before or after.',
  close: 'Close campaign',
  closeText: 'Its records become read-only for everyone. Only the farm’s owner can reopen it.',
  reopen: 'Reopen campaign',
  closedTitle: 'Campaign {{year}} is closed',
  closedText: 'Its records are read-only. Only the farm’s owner can reopen it.',
  missingTitle: 'No campaign covers {{day}}',
  missingText:
    'Campaign {{year}} can run from {{start}} to {{end}}. You can change its dates later.',
  missingAgree: 'Use that campaign',
  closedRow: 'This is in a closed campaign, so it is read-only.',
};

const es: typeof en = {
  title: 'Campañas',
  named: 'Campaña {{year}}',
  new: 'Nueva campaña',
  year: 'Año de cosecha',
  start: 'Inicio',
  end: 'Fin',
  shown: 'En pantalla',
  closed: 'Cerrada',
  yearTaken: 'Esta explotación ya tiene una campaña {{year}}.',
  overlaps: 'Se solapa con la campaña {{year}}, que va del {{start}} al {{end}}.',
  strandedHint:
    'Los registros que queden fuera de las nuevas fechas pasan a la campaña anterior o a la siguiente.',
  close: 'Cerrar campaña',
  closeText:
    'Nadie podrá modificar sus registros. Solo el titular de la explotación puede reabrirla.',
  reopen: 'Reabrir campaña',
  closedTitle: 'La campaña {{year}} está cerrada',
  closedText:
    'Sus registros no se pueden modificar. Solo el titular de la explotación puede reabrirla.',
  missingTitle: 'Ninguna campaña incluye el {{day}}',
  missingText:
    'La campaña {{year}} puede ir del {{start}} al {{end}}. Podrás cambiar sus fechas después.',
  missingAgree: 'Usar esa campaña',
  closedRow: 'Pertenece a una campaña cerrada, así que es de solo lectura.',
};

export const campaigns = { en, es };
