const en = {
  owner: 'Owner',
  none: 'No advisor yet',
  noneText: 'An advisor sees this farm, adds records, and sends you alerts and recommendations.',
  invite: 'Invite an advisor',
  handOver: 'Hand the farm over',
  codes: { advisor: 'Invite code', 'hand-over': 'Hand-over code' },
  codeHints: {
    advisor: 'It links one advisor, and lasts until {{day}}.',
    'hand-over':
      'Whoever enters it becomes the owner, and you stay on as advisor. It lasts until {{day}}.',
  },
  shareCode: 'Share the code',
  sharedCode:
    'Code for {{farm}} in {{app}}: {{code}}\nEnter it under “{{button}}” by {{day}}.\nServer: {{server}}',
  inviteCodes: 'Invite codes',
  getCode: 'Tap to get a code',
  unlink: 'Unlink',
  unlinkTitle: 'Unlink {{name}}?',
  unlinkText: 'The farm leaves their phone. What they recorded stays, with their name.',
  leave: 'Leave this farm',
  leaveText: 'It leaves your phone, and you need a new code to come back. What you recorded stays.',
  reviewed: 'These are right',
  linkTitle: 'Link a farm',
  linkHint: 'The owner finds it in their farm, under Farm and then Advisors.',
  link: 'Link',
  wrongCode: 'That code is wrong, used or expired. Ask for a new one.',
  ownFarm: 'That code is for a farm of your own. Give it to the other person.',
  linked: '{{farmName}} is now in your list',
  deleteText:
    '{{name}} goes from every phone, with its plots, records, incidents and messages. For 30 days you can undo this in Settings.',
  exportFirst: 'Export the notebook',
  typeName: 'Type the farm’s name to confirm',
  deleteNow: 'Delete this farm',
  deletedFarms: 'Deleted farms',
  undoUntil: 'Until {{day}}',
  undo: 'Bring back',
  noCode: 'No code? Create their farm',
};

const es: typeof en = {
  owner: 'Titular',
  none: 'Aún sin asesor',
  noneText: 'Un asesor ve esta explotación, añade registros y te envía alertas y recomendaciones.',
  invite: 'Invitar a un asesor',
  handOver: 'Traspasar la explotación',
  codes: { advisor: 'Código de invitación', 'hand-over': 'Código de traspaso' },
  codeHints: {
    advisor: 'Vincula a un asesor y vale hasta el {{day}}.',
    'hand-over':
      'Quien lo introduzca pasa a ser titular y tú sigues como asesor. Vale hasta el {{day}}.',
  },
  shareCode: 'Compartir el código',
  sharedCode:
    'Código de {{farm}} en {{app}}: {{code}}\nIntrodúcelo en «{{button}}» antes del {{day}}.\nServidor: {{server}}',
  inviteCodes: 'Códigos de invitación',
  getCode: 'Pulsa para obtener un código',
  unlink: 'Desvincular',
  unlinkTitle: '¿Desvincular a {{name}}?',
  unlinkText: 'La explotación desaparece de su teléfono. Lo que anotó se conserva, con su nombre.',
  leave: 'Dejar esta explotación',
  leaveText:
    'Desaparece de tu teléfono y necesitarás otro código para volver. Lo que anotaste se conserva.',
  reviewed: 'Son correctos',
  linkTitle: 'Vincular explotación',
  linkHint: 'El titular lo obtiene en su explotación, en Explotación y luego Asesores.',
  link: 'Vincular',
  wrongCode: 'Ese código es incorrecto, ya se usó o ha caducado. Pide otro.',
  ownFarm: 'Ese código es de una explotación tuya. Dáselo a la otra persona.',
  linked: '{{farmName}} ya está en tu lista',
  deleteText:
    '{{name}} desaparece de todos los teléfonos, con sus parcelas, registros, incidencias y mensajes. Durante 30 días puedes deshacerlo en Ajustes.',
  exportFirst: 'Exportar el cuaderno',
  typeName: 'Escribe su nombre para confirmar',
  deleteNow: 'Eliminar esta explotación',
  deletedFarms: 'Explotaciones eliminadas',
  undoUntil: 'Hasta el {{day}}',
  undo: 'Recuperar',
  noCode: '¿Sin código? Crea su explotación',
};

export const advisors = { en, es };
