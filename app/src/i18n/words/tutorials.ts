// Each step is also a caption of its video. After a change, run `npm run tutorials`.

const en = {
  'first-farm': {
    title: 'Your first farm',
    steps: [
      'Tap “Add farm”.',
      'Give it a name and the holder’s NIF, and save.',
      'Open it and add a plot: its name, crop and area.',
      'That is all you need to start recording.',
    ],
  },
  map: {
    title: 'Your plots on the map',
    steps: [
      'Tap “Add from map”, and go to where you are.',
      'Tap each of your fields. SIGPAC gives its area and crop.',
      'Look them over, and add them.',
      'See them under “Farm” and “Map”, even with no signal.',
      'You can also choose plots there to record on.',
    ],
  },
  treatment: {
    title: 'Recording a treatment',
    steps: [
      'In your farm, tap + and then “Treatment”.',
      'Tick the plots that you treated.',
      'Find the product. Only those for your crop are listed.',
      'Type the dose. The app checks it and works out the total.',
      'Look over the applicator and the machine, and save.',
    ],
  },
  'incidents-and-traps': {
    title: 'Incidents and traps',
    steps: [
      'Seen a problem? Open “Incidents” and tap +.',
      'Say where it is, what it is and how bad, and save.',
      'For traps, open “Farm”, “Traps” and “Count the traps”.',
      'Type one number for each trap.',
      'A trap’s chart shows when it passes its threshold.',
    ],
  },
  offline: {
    title: 'Working with no signal',
    steps: [
      'With no signal, record as you always do.',
      'It is saved on the phone, marked “Not sent yet”.',
      'When the signal is back, it is sent by itself.',
    ],
  },
  advisor: {
    title: 'Linking an advisor',
    steps: [
      'In your farm, open “Farm” and then “Who has access”.',
      'Tap “Invite an advisor” and send them the code.',
      'Your advisor enters the code on their own phone.',
      'Your farm is now in their list. You can unlink them at any time.',
    ],
  },
  export: {
    title: 'Exporting the notebook',
    steps: [
      'Under “Farm”, tap “Check” to see what an inspector would find.',
      'Go back and tap “Export”.',
      'Choose the campaign, and PDF, XLSX, CSV or the SIEX file.',
      'Tap “Export and share” to send or keep the file.',
    ],
  },
};

const es: typeof en = {
  'first-farm': {
    title: 'Tu primera explotación',
    steps: [
      'Toca «Añadir explotación».',
      'Ponle nombre y el NIF del titular, y guarda.',
      'Ábrela y añade una parcela: nombre, cultivo y superficie.',
      'No necesitas más para empezar a anotar.',
    ],
  },
  map: {
    title: 'Tus parcelas en el mapa',
    steps: [
      'Toca «Añadir desde el mapa» y ve a donde estás.',
      'Toca cada una de tus tierras. El SIGPAC da su superficie y su cultivo.',
      'Repásalas y añádelas.',
      'Las verás en «Explotación» y «Mapa», también sin cobertura.',
      'Ahí también puedes elegir parcelas para anotar.',
    ],
  },
  treatment: {
    title: 'Anotar un tratamiento',
    steps: [
      'En tu explotación, toca + y luego «Tratamiento».',
      'Marca las parcelas que has tratado.',
      'Busca el producto. Solo salen los de tu cultivo.',
      'Escribe la dosis. La aplicación la comprueba y calcula el total.',
      'Repasa el aplicador y el equipo, y guarda.',
    ],
  },
  'incidents-and-traps': {
    title: 'Incidencias y trampas',
    steps: [
      '¿Has visto un problema? Abre «Incidencias» y toca +.',
      'Indica dónde está, qué es y su gravedad, y guarda.',
      'Para las trampas, abre «Explotación», «Trampas» y «Contar las trampas».',
      'Escribe un número por cada trampa.',
      'El gráfico de cada trampa muestra cuándo supera su umbral.',
    ],
  },
  offline: {
    title: 'Trabajar sin cobertura',
    steps: [
      'Sin cobertura, anota como siempre.',
      'Se guarda en el móvil, con la marca «Sin enviar».',
      'Cuando vuelve la cobertura, se envía solo.',
    ],
  },
  advisor: {
    title: 'Vincular a un asesor',
    steps: [
      'En tu explotación, abre «Explotación» y luego «Quién tiene acceso».',
      'Toca «Invitar a un asesor» y envíale el código.',
      'Tu asesor introduce el código en su móvil.',
      'Tu explotación ya está en su lista. Puedes desvincularlo cuando quieras.',
    ],
  },
  export: {
    title: 'Exportar el cuaderno',
    steps: [
      'En «Explotación», toca «Revisar» para ver lo que encontraría un inspector.',
      'Vuelve atrás y toca «Exportar».',
      'Elige la campaña, y PDF, XLSX, CSV o el fichero SIEX.',
      'Toca «Exportar y compartir» para enviar o guardar el archivo.',
    ],
  },
};

export const tutorials = { en, es };
