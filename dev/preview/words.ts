const english = {
  ok: 'OK',
  cancel: 'Cancel',
  close: 'Close',
  share: 'Share',
  copy: 'Copy',
  download: 'Download',
  saveAsPdf: 'Print or save as PDF',
  date: 'Choose a date',
  time: 'Choose a time',
  phoneSettings: 'A phone opens its settings here',
};

const spanish: typeof english = {
  ok: 'Aceptar',
  cancel: 'Cancelar',
  close: 'Cerrar',
  share: 'Compartir',
  copy: 'Copiar',
  download: 'Descargar',
  saveAsPdf: 'Imprimir o guardar como PDF',
  date: 'Elige una fecha',
  time: 'Elige una hora',
  phoneSettings: 'Un teléfono abre aquí sus ajustes',
};

/** System dialogs follow the device's language, not the app's. */
export const words = navigator.language.startsWith('es') ? spanish : english;
