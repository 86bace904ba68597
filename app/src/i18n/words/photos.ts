const en = {
  title: 'Photos',
  numbered: 'Photo {{number}}',
  camera: 'Take photo',
  gallery: 'Gallery',
  full: '{{most}} photos at most. Remove one to add another.',
  share: 'Share photo',
  remove: 'Remove photo',
  denied: 'The app may not use the camera. To take photos, allow it in the phone’s settings.',
  openSettings: 'Open settings',
  failed: 'The photo could not be added. Try again.',
  notSent: 'Photo {{number}} has not been sent',
  obstacles: {
    'too-large':
      'It is larger than the server lets in. It stays on this phone, and goes once the limit is raised. Write to support.',
    refused: 'The server did not take the file. It may be damaged: remove it and add it again.',
    unreadable: 'This phone could not read its file. If it goes on, remove it and add it again.',
    stalled:
      'Sending it was cut off several times. It stays on this phone, and the app will try again later.',
  },
  notHere:
    'This photo is not on your phone yet. It needs a connection, here and on the phone that took it.',
};

const es: typeof en = {
  title: 'Fotos',
  numbered: 'Foto {{number}}',
  camera: 'Hacer foto',
  gallery: 'Galería',
  full: '{{most}} fotos como máximo. Quita una para añadir otra.',
  share: 'Compartir la foto',
  remove: 'Quitar la foto',
  denied:
    'La aplicación no puede usar la cámara. Para hacer fotos, permítelo en los ajustes del móvil.',
  openSettings: 'Abrir los ajustes',
  failed: 'No se ha podido añadir la foto. Vuelve a intentarlo.',
  notSent: 'La foto {{number}} no se ha enviado',
  obstacles: {
    'too-large':
      'Ocupa más de lo que admite el servidor. Se queda en este móvil y se enviará cuando suban el límite. Escribe a soporte.',
    refused:
      'El servidor no ha aceptado el archivo. Puede estar dañado: quítalo y añádelo de nuevo.',
    unreadable:
      'Este móvil no ha podido leer el archivo. Si se repite, quítalo y añádelo de nuevo.',
    stalled:
      'El envío se ha cortado varias veces. Se queda en este móvil y la aplicación lo intentará más tarde.',
  },
  notHere:
    'Esta foto aún no está en tu móvil. Hace falta conexión, aquí y en el móvil que la hizo.',
};

export const photos = { en, es };
