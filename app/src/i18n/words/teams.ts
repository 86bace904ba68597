const en = {
  title: 'My team',
  hint: 'Share clients with your colleagues',
  intro:
    'Colleagues in a team share the clients that each one chooses. Join with a code from its head, or start a new one.',
  name: 'Name of a new team',
  create: 'Start the team',
  code: 'Team code',
  join: 'Join a team',
  joinTitle: 'Join {{name}}?',
  joinText:
    'In it: {{people}}.\n\nYou get the farms that they have shared, and their owners see your name. None of your clients is shared until you choose.',
  joinNow: 'Join',
  refusals: {
    'wrong-code':
      'That is no team’s code, or it was used, cancelled or expired. Ask for a new one.',
    'team-full': 'A team holds up to {{most}} people, and this one is full.',
    'in-a-team': 'You are already in a team.',
    'advisors-only': 'Teams are for advisors’ accounts.',
  },
  people: 'People',
  head: 'Head of the team',
  invite: 'Invite a colleague',
  codeHint: 'It lets one colleague in, and lasts until {{day}}.',
  sendCode: 'Share the code',
  cancelCode: 'Cancel the code',
  sharedCode:
    'Code to join the team {{team}} in {{app}}: {{code}}\nEnter it under “More” and then “My team” by {{day}}.\nServer: {{server}}',
  remove: 'Remove',
  removeNamed: 'Remove {{name}}',
  removeTitle: 'Remove {{name}} from the team?',
  removeText:
    'The team’s farms leave their phone, and the team loses the clients that they shared. What they recorded stays.',
  leave: 'Leave the team',
  leaveText:
    'The team’s farms leave your phone, and your colleagues lose the clients that you shared. You keep your own clients.',
  leaveLastText: 'Nobody else is in it, so the team ends. You keep your own clients.',
  newHead: '{{name}} becomes its head.',
  myClients: 'My clients',
  choose: 'Choose clients',
  noneShared: 'None shared yet',
  counts: {
    agreed_one: '{{count}} shared',
    agreed_other: '{{count}} shared',
    asked_one: '{{count}} waiting',
    asked_other: '{{count}} waiting',
    declined_one: '{{count}} declined',
    declined_other: '{{count}} declined',
  },
  states: { agreed: 'Shared', asked: 'Waiting for its owner', declined: 'Its owner said no' },
  share: 'Share',
  shareAll: 'Share them all ({{total}})',
  shareRest: 'Share the rest ({{total}})',
  shareTitle_one: 'Share {{count}} farm with the team?',
  shareTitle_other: 'Share {{count}} farms with the team?',
  shareText:
    'The farms that you keep are shared at once. For the others, each owner is asked, and the team waits for a yes.',

  request: 'Your advisor’s team, {{team}}, asks for access to {{farm}}.',
  seeRequest: 'See who they are',
  asks: '{{sharedBy}} asks to share this farm with the team {{name}}',
  asksText:
    'They will see the notebook and add to it as advisors, and so will anyone who joins the team later. You always see them here, and can remove any of them.',
  wouldEnter: 'Who gets access: {{people}}',
  nobodyYet: 'No other colleague yet',
  agree: 'Agree',
  decline: 'Decline',
  named: 'Team {{name}}',
  newcomers: 'Whoever joins the team gets this farm, and shows here.',
  barTitle: 'Remove {{name}}?',
  barText:
    'The farm leaves their phone, and the team cannot let them back in. What they recorded stays, with their name.',
  removeTeam: 'Remove the team',
  removeTeamTitle: 'Remove the team {{name}}?',
  removeTeamText:
    'The farm leaves their phones, and what they recorded stays. Anyone whom you invited with a code keeps it.',
};

const es: typeof en = {
  title: 'Mi equipo',
  hint: 'Comparte clientes con tus compañeros',
  intro:
    'Los compañeros de un equipo comparten los clientes que cada uno elige. Únete con un código de su responsable o crea uno nuevo.',
  name: 'Nombre de un equipo nuevo',
  create: 'Crear el equipo',
  code: 'Código de equipo',
  join: 'Unirme a un equipo',
  joinTitle: '¿Unirte a {{name}}?',
  joinText:
    'Lo forman: {{people}}.\n\nRecibes las explotaciones que han compartido, y sus titulares ven tu nombre. Ningún cliente tuyo se comparte hasta que lo elijas.',
  joinNow: 'Unirme',
  refusals: {
    'wrong-code': 'Ese código no es de un equipo, o está usado, anulado o caducado. Pide otro.',
    'team-full': 'En un equipo caben {{most}} personas, y este está completo.',
    'in-a-team': 'Ya estás en un equipo.',
    'advisors-only': 'Los equipos son para cuentas de asesor.',
  },
  people: 'Personas',
  head: 'Responsable del equipo',
  invite: 'Invitar a un compañero',
  codeHint: 'Sirve para un compañero y vale hasta el {{day}}.',
  sendCode: 'Compartir el código',
  cancelCode: 'Anular el código',
  sharedCode:
    'Código para unirte al equipo {{team}} en {{app}}: {{code}}\nEscríbelo en «Más» y luego «Mi equipo». Vale hasta el {{day}}.\nServidor: {{server}}',
  remove: 'Quitar',
  removeNamed: 'Quitar a {{name}}',
  removeTitle: '¿Quitar a {{name}} del equipo?',
  removeText:
    'Las explotaciones del equipo salen de su móvil, y el equipo pierde los clientes que compartió. Lo que anotó se queda.',
  leave: 'Salir del equipo',
  leaveText:
    'Las explotaciones del equipo salen de tu móvil, y tus compañeros pierden los clientes que compartiste. Tus clientes siguen contigo.',
  leaveLastText: 'No hay nadie más, así que el equipo desaparece. Tus clientes siguen contigo.',
  newHead: '{{name}} pasa a ser responsable.',
  myClients: 'Mis clientes',
  choose: 'Elegir clientes',
  noneShared: 'Aún no compartes ninguno',
  counts: {
    agreed_one: '{{count}} compartido',
    agreed_other: '{{count}} compartidos',
    asked_one: '{{count}} en espera',
    asked_other: '{{count}} en espera',
    declined_one: '{{count}} rechazado',
    declined_other: '{{count}} rechazados',
  },
  states: {
    agreed: 'Compartida',
    asked: 'Esperando a su titular',
    declined: 'Su titular dijo que no',
  },
  share: 'Compartir',
  shareAll: 'Compartirlos todos ({{total}})',
  shareRest: 'Compartir el resto ({{total}})',
  shareTitle_one: '¿Compartir {{count}} explotación con el equipo?',
  shareTitle_other: '¿Compartir {{count}} explotaciones con el equipo?',
  shareText:
    'Las explotaciones que llevas tú se comparten al momento. En las demás se pregunta a cada titular, y el equipo espera su sí.',

  request: 'El equipo de tu asesor, {{team}}, pide acceso a {{farm}}.',
  seeRequest: 'Ver quiénes son',
  asks: '{{sharedBy}} pide compartir esta explotación con el equipo {{name}}',
  asksText:
    'Verán el cuaderno y anotarán en él como asesores, igual que quien entre después en el equipo. Siempre los ves aquí y puedes quitar a cualquiera.',
  wouldEnter: 'Tendrán acceso: {{people}}',
  nobodyYet: 'Aún sin más compañeros',
  agree: 'Aceptar',
  decline: 'Rechazar',
  named: 'Equipo {{name}}',
  newcomers: 'Quien entra en el equipo recibe esta explotación y aparece aquí.',
  barTitle: '¿Quitar a {{name}}?',
  barText:
    'La explotación sale de su móvil, y el equipo no puede volver a darle acceso. Lo que anotó se queda, con su nombre.',
  removeTeam: 'Quitar al equipo',
  removeTeamTitle: '¿Quitar al equipo {{name}}?',
  removeTeamText:
    'La explotación sale de sus móviles, y lo que anotaron se queda. Quien entró con un código tuyo la conserva.',
};

export const teams = { en, es };
