const en = {
  title: 'Audit pack',
  text: 'The notebook, the store and the papers in one ZIP file',
  scope: 'What it covers',
  scopes: { farm: 'The whole farm', crop: 'One crop', plots: 'Some plots', lot: 'One lot' },
  partial: 'Every page will say that the notebook is partial.',
  crop: 'Crop',
  plots: 'Plots',
  lot: 'Lot',
  notebook: 'Notebook {{years}}, in PDF and Excel',
  index: 'Index',
  store: 'Store’s balance',
  missing: 'The index will list as missing',
  lacks: {
    invoice_one: '1 purchase with no invoice',
    invoice_other: '{{count}} purchases with no invoice',
    card_one: '1 applicator with no copy of the card',
    card_other: '{{count}} applicators with no copy of the card',
    inspection_one: '1 machine with no certificate',
    inspection_other: '{{count}} machines with no certificate',
    analysis_one: '1 analysis with no report',
    analysis_other: '{{count}} analyses with no report',
  },
  withheld_one:
    '1 paper stays out, since a worker cannot open it. For a whole pack, ask the owner.',
  withheld_other:
    '{{count}} papers stay out, since a worker cannot open them. For a whole pack, ask the owner.',
  share: 'Make and share',
  progress: 'Making the pack',
  failed: 'The pack could not be made. See that the phone has room for it, and try again.',
  tooLarge: 'The pack would be over 4 GB. Make one for each crop, or for some plots.',
  absent_one:
    '1 file is not on this phone and could not be fetched. The index says so. Make the pack again with signal, once the phone that added it has synced.',
  absent_other:
    '{{count}} files are not on this phone and could not be fetched. The index says so. Make the pack again with signal, once the phone that added them has synced.',
};

const es: typeof en = {
  title: 'Dosier de auditoría',
  text: 'Cuaderno, almacén y documentos en un solo ZIP',
  scope: 'Qué abarca',
  scopes: {
    farm: 'Toda la explotación',
    crop: 'Un cultivo',
    plots: 'Unas parcelas',
    lot: 'Un lote',
  },
  partial: 'Cada página dirá que el cuaderno es parcial.',
  crop: 'Cultivo',
  plots: 'Parcelas',
  lot: 'Lote',
  notebook: 'Cuaderno {{years}}, en PDF y Excel',
  index: 'Índice',
  store: 'Existencias',
  missing: 'El índice dirá que falta',
  lacks: {
    invoice_one: '1 compra sin factura',
    invoice_other: '{{count}} compras sin factura',
    card_one: '1 aplicador sin copia del carné',
    card_other: '{{count}} aplicadores sin copia del carné',
    inspection_one: '1 máquina sin certificado',
    inspection_other: '{{count}} máquinas sin certificado',
    analysis_one: '1 análisis sin boletín',
    analysis_other: '{{count}} análisis sin boletín',
  },
  withheld_one:
    '1 documento se queda fuera, porque un trabajador no puede abrirlo. Pide el dosier completo al titular.',
  withheld_other:
    '{{count}} documentos se quedan fuera, porque un trabajador no puede abrirlos. Pide el dosier completo al titular.',
  share: 'Crear y compartir',
  progress: 'Creando el dosier',
  failed: 'No se ha podido crear el dosier. Mira si queda sitio en el móvil y vuelve a intentarlo.',
  tooLarge: 'El dosier pasaría de 4 GB. Haz uno por cultivo o por parcelas.',
  absent_one:
    '1 archivo no está en este móvil y no se ha podido descargar. El índice lo dice. Repite el dosier con cobertura, cuando se haya sincronizado el móvil que lo añadió.',
  absent_other:
    '{{count}} archivos no están en este móvil y no se han podido descargar. El índice lo dice. Repite el dosier con cobertura, cuando se haya sincronizado el móvil que los añadió.',
};

export const pack = { en, es };
