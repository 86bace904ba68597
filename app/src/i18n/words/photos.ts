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
    'La aplicación no puede usar la cámara. Para hacer fotos, permítelo en los ajustes del teléfono.',
  openSettings: 'Abrir los ajustes',
  failed: 'No se ha podido añadir la foto. Vuelve a intentarlo.',
  notHere:
    'Esta foto aún no está en tu teléfono. Hace falta conexión, aquí y en el teléfono que la hizo.',
};

export const photos = { en, es };
