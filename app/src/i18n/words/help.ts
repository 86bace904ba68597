const en = {
  tutorials: 'Video tutorials',
  steps: 'Step by step',
  noVideo: 'The video needs a connection. Its steps are below.',
  rulesAndSupport: 'Rules and support',
  support: 'Write to support',
  supportText: 'Ask about the app, or about a new rule. The answer comes to {{email}}.',
  subject: 'Subject',
  question: 'Your question',
  errorsGoToo: 'The app’s last errors go with your question. They hold nothing from your notebook.',
  seeErrors: 'See the errors',
  queued: 'It is sent as soon as there is signal',
  sent: 'Sent',
  history: 'History of catalogue changes',
};

const es: typeof en = {
  tutorials: 'Videotutoriales',
  steps: 'Paso a paso',
  noVideo: 'El vídeo necesita conexión. Debajo tienes sus pasos.',
  rulesAndSupport: 'Normativa y soporte',
  support: 'Escribir a soporte',
  supportText:
    'Pregunta por la aplicación o por una norma nueva. La respuesta llegará a {{email}}.',
  subject: 'Asunto',
  question: 'Tu consulta',
  errorsGoToo:
    'Con tu consulta se envían los últimos errores de la aplicación. No contienen nada de tu cuaderno.',
  seeErrors: 'Ver los errores',
  queued: 'Se envía en cuanto haya cobertura',
  sent: 'Enviada',
  history: 'Historial de cambios del catálogo',
};

export const help = { en, es };
