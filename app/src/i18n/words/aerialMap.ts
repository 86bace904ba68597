const en = {
  label: 'Aerial map',
  whereIAm: 'Where I am',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  loading: 'Loading the map…',
  offline: 'No connection. Only saved pictures show.',
  failing: 'Part of the map is not loading. We keep trying.',
  refused: {
    title: 'The app may not use your location',
    text: 'To use it, allow it in the phone’s settings. Everything else works without it.',
    openSettings: 'Open settings',
  },
  unavailable: 'Your position was not found. Turn location on, and try in the open.',
};

const es: typeof en = {
  label: 'Mapa aéreo',
  whereIAm: 'Dónde estoy',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  loading: 'Cargando el mapa…',
  offline: 'Sin conexión. Solo se ven las fotos guardadas.',
  failing: 'Parte del mapa no carga. Seguimos intentándolo.',
  refused: {
    title: 'La aplicación no puede usar tu ubicación',
    text: 'Para usarla, permítelo en los ajustes del móvil. Todo lo demás funciona sin ella.',
    openSettings: 'Abrir los ajustes',
  },
  unavailable: 'No se ha encontrado tu posición. Activa la ubicación y prueba al aire libre.',
};

export const aerialMap = { en, es };
