const en = {
  message: 'Message',
  write: 'Write a message',
  send: 'Send',
  alert: 'Alert',
  alerts: 'Alerts',
  asAlert: 'As an alert',
  alertHint: 'An alert also arrives as a notification and by e-mail.',
  emptyTitle: 'No messages yet',
  emptyText:
    'The farm’s owner and advisors talk here. An alert also arrives as a notification and by e-mail.',
  readBy: 'Read by {{names}}',
  notReadBy: 'Not read by {{names}}',
  readCount: 'Read by {{read}} of {{total}}',
  mailFailed: 'The e-mail did not reach {{names}}',
  toMany: 'Message to many',
  sending: 'Writing to each farm',
  to: 'To',
  sentTo_one: 'On its way to 1 farm',
  sentTo_other: 'On its way to {{count}} farms',
  sentAlerts: 'Alerts sent',
  sentAlertsHint: 'Who has read them',
  noAlerts: 'No alerts sent yet',
  noAlertsText: 'Send a message as an alert, and see here who has read it.',
  turnOn: 'Turn notifications on',
  push: {
    on: 'Alerts arrive as notifications, by e-mail and in the app.',
    denied: 'Notifications are off. Alerts arrive by e-mail and in the app.',
    unavailable: 'Notifications are not available now. Alerts arrive by e-mail and in the app.',
  },
};

const es: typeof en = {
  message: 'Mensaje',
  write: 'Escribe un mensaje',
  send: 'Enviar',
  alert: 'Alerta',
  alerts: 'Alertas',
  asAlert: 'Como alerta',
  alertHint: 'Una alerta llega también como notificación y por correo.',
  emptyTitle: 'Aún no hay mensajes',
  emptyText:
    'Aquí hablan el titular y sus asesores. Una alerta llega también como notificación y por correo.',
  readBy: 'Leído por {{names}}',
  notReadBy: 'Sin leer: {{names}}',
  readCount: 'Leída por {{read}} de {{total}}',
  mailFailed: 'El correo no ha llegado a {{names}}',
  toMany: 'Mensaje a varios',
  sending: 'Escribiendo a cada explotación',
  to: 'Para',
  sentTo_one: 'En camino a 1 explotación',
  sentTo_other: 'En camino a {{count}} explotaciones',
  sentAlerts: 'Alertas enviadas',
  sentAlertsHint: 'Quién las ha leído',
  noAlerts: 'Aún no has enviado alertas',
  noAlertsText: 'Envía un mensaje como alerta y verás aquí quién lo ha leído.',
  turnOn: 'Activar las notificaciones',
  push: {
    on: 'Las alertas llegan como notificación, por correo y en la aplicación.',
    denied:
      'Las notificaciones están desactivadas. Las alertas llegan por correo y en la aplicación.',
    unavailable:
      'Las notificaciones no están disponibles ahora. Las alertas llegan por correo y en la aplicación.',
  },
};

export const messages = { en, es };
