const en = {
  promise: 'Your field notebook, in your pocket',
  howItWorks:
    'Record each job where you do it, with or without signal. To sign in, we e-mail you a code: there is no password.',
  email: 'E-mail',
  server: 'Server',
  serverAddress: 'Server address',
  serverHint: 'Your cooperative or advisor can tell you this.',
  signIn: 'Sign in',
  signInFailed: 'Sign-in failed, try again',
  checkMail: 'Check your e-mail',
  codeSent: 'We sent a code of {{digits}} digits to {{email}}. It lasts 10 minutes.',
  code: 'Code',
  wrongCode: 'That code is wrong or has expired.',
  resend: 'Send another code',
  resent: 'A new code is on its way.',
  otherAddress: 'Use another address',
  welcome: 'Welcome. Tell us who you are',
  yourName: 'Your name',
  role: 'Your role',
  roleHints: {
    none: 'Workers and auditors choose Farmer. You can change it later in Settings.',
    farmer: 'You keep the notebook of your own farms.',
    advisor: 'You look after your clients’ farms, and recommend and sign treatments.',
  },
  signingHint:
    'The NIF and ROPO number go in your clients’ notebooks and are needed for signing. They can be added later.',
  start: 'Start',
  settings: 'Settings',
  profile: 'Profile',
  language: 'Language',
  languages: { phone: 'As the phone', es: 'Español', en: 'English' },
  account: 'Account',
  appVersion: 'App version',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out of this phone?',
  signOutText: 'You will need a connection and a new code to come back.',
  signOutUnsent_one:
    '1 change has not been sent. It stays on this phone, and is sent when you sign in here again.',
  signOutUnsent_other:
    '{{count}} changes have not been sent. They stay on this phone, and are sent when you sign in here again.',
  signOutOthers: 'Sign out other phones',
  move: {
    question: 'Move your notebook to this server?',
    newAddress: 'The notebook on this phone belongs to another address.',
    newServer: 'This server has lost its data, or another has taken its address.',
    from: 'From',
    to: 'To',
    whatGoes:
      'It will get your farms, with their NIF and photos, and your work on farms that you advise. Move it only if you trust who runs it.',
    agree: 'Move the notebook',
    decline: 'Do not move it',
  },
  revocations: {
    'signed-out-elsewhere':
      'This phone was signed out from another. Sign in to open the notebook: unsent work is kept.',
    'account-deleted': 'The account was deleted, and its notebook has been erased from this phone.',
  },
  deleted: {
    title: 'This account was deleted',
    unsent:
      'This phone has work that was never sent. Share what you want to keep, and then erase the notebook.',
    share: 'Share unsent work',
    drafts: 'Forms that were never saved will go too: {{titles}}.',
    erase: 'Erase this notebook',
    question: 'Erase the notebook?',
    forGood: 'What you have not shared will be lost for good.',
    agree: 'Erase',
  },
  othersSignedOut: 'Only this phone is signed in now. The others lock when they next connect.',
  delete: 'Delete account',
  deleteMine: 'Delete my account',
  deleteOwnFarms:
    'The farms that you own are deleted with their plots, records, photos and messages, for their advisors too. For 30 days you can get them back by signing in again. Anything on this phone that has not been sent is lost.',
  deleteOthersFarms:
    'What you wrote for other people’s farms stays in their notebooks, with your name.',
  deleteDuty: 'The law asks you to keep your records for at least three years.',
  exportFirst: 'Export my notebooks',
  typeAddress: 'Type your e-mail address to confirm',
};

const es: typeof en = {
  promise: 'Tu cuaderno de campo, en el bolsillo',
  howItWorks:
    'Anota cada labor donde la haces, con cobertura o sin ella. Para entrar te enviamos un código por correo: no hay contraseña.',
  email: 'Correo electrónico',
  server: 'Servidor',
  serverAddress: 'Dirección del servidor',
  serverHint: 'Te la puede dar tu cooperativa o tu asesor.',
  signIn: 'Iniciar sesión',
  signInFailed: 'No se ha podido iniciar sesión, inténtalo de nuevo',
  checkMail: 'Mira tu correo',
  codeSent: 'Hemos enviado un código de {{digits}} cifras a {{email}}. Vale 10 minutos.',
  code: 'Código',
  wrongCode: 'Ese código no es correcto o ha caducado.',
  resend: 'Enviar otro código',
  resent: 'Va de camino un código nuevo.',
  otherAddress: 'Usar otra dirección',
  welcome: 'Te damos la bienvenida. Dinos quién eres',
  yourName: 'Tu nombre',
  role: 'Tu perfil',
  roleHints: {
    none: 'Si eres trabajador o auditor, elige Agricultor. Podrás cambiarlo en Ajustes.',
    farmer: 'Llevas el cuaderno de tus propias explotaciones.',
    advisor: 'Atiendes las explotaciones de tus clientes, y recomiendas y firmas tratamientos.',
  },
  signingHint:
    'El NIF y el n.º ROPO constan en el cuaderno de tus clientes y hacen falta para firmar. Se pueden añadir después.',
  start: 'Empezar',
  settings: 'Ajustes',
  profile: 'Perfil',
  language: 'Idioma',
  languages: { phone: 'El del móvil', es: 'Español', en: 'English' },
  account: 'Cuenta',
  appVersion: 'Versión de la aplicación',
  signOut: 'Cerrar sesión',
  signOutQuestion: '¿Cerrar la sesión en este móvil?',
  signOutText: 'Para volver necesitarás conexión y un código nuevo.',
  signOutUnsent_one:
    'Hay 1 cambio sin enviar. Se queda en este móvil y se enviará cuando vuelvas a iniciar sesión aquí.',
  signOutUnsent_other:
    'Hay {{count}} cambios sin enviar. Se quedan en este móvil y se enviarán cuando vuelvas a iniciar sesión aquí.',
  signOutOthers: 'Cerrar sesión en otros móviles',
  move: {
    question: '¿Trasladar tu cuaderno a este servidor?',
    newAddress: 'El cuaderno de este móvil pertenece a otra dirección.',
    newServer: 'Este servidor ha perdido sus datos, u otro ocupa su dirección.',
    from: 'De',
    to: 'A',
    whatGoes:
      'Recibirá tus explotaciones, con su NIF y sus fotos, y tu trabajo en las que asesoras. Trasládalo solo si confías en quien lo gestiona.',
    agree: 'Trasladar el cuaderno',
    decline: 'No trasladarlo',
  },
  revocations: {
    'signed-out-elsewhere':
      'Se cerró la sesión desde otro móvil. Entra para abrir el cuaderno: lo que no se envió sigue aquí.',
    'account-deleted': 'La cuenta se eliminó, y su cuaderno se ha borrado de este móvil.',
  },
  deleted: {
    title: 'Esta cuenta se ha eliminado',
    unsent:
      'En este móvil hay trabajo que no llegó a enviarse. Comparte lo que quieras conservar y después borra el cuaderno.',
    share: 'Compartir lo no enviado',
    drafts: 'También se borrarán los formularios sin guardar: {{titles}}.',
    erase: 'Borrar este cuaderno',
    question: '¿Borrar el cuaderno?',
    forGood: 'Lo que no hayas compartido se perderá para siempre.',
    agree: 'Borrar',
  },
  othersSignedOut:
    'Ahora solo este móvil tiene la sesión abierta. Los demás se bloquearán al conectarse.',
  delete: 'Eliminar la cuenta',
  deleteMine: 'Eliminar mi cuenta',
  deleteOwnFarms:
    'Tus explotaciones se eliminan con sus parcelas, registros, fotos y mensajes, también para sus asesores. Durante 30 días puedes recuperarlas iniciando sesión de nuevo. Lo que este móvil tenga sin enviar se pierde.',
  deleteOthersFarms:
    'Lo que anotaste en explotaciones de otras personas se queda en sus cuadernos, con tu nombre.',
  deleteDuty: 'La ley obliga a conservar los registros al menos tres años.',
  exportFirst: 'Exportar mis cuadernos',
  typeAddress: 'Escribe tu correo para confirmarlo',
};

export const account = { en, es };
