const en = {
  title: 'Plant-protection prescription',
  holder: 'Holder',
  product: 'Product',
  against: 'Against',
  total: 'Total amount',
  safety: 'Safety interval',
  livestock: 'Livestock out',
  signature: 'Advisor’s signature',
  label: 'Read each product’s label before you apply it, and enter the treatment in your notebook.',
  sharePdf: 'Share PDF',
  shareText: 'Share text',
  shareUnreached_one: 'PDF for the farm without the app',
  shareUnreached_other: 'PDF for the {{count}} without the app',
  writing: 'Writing the prescriptions',
};

const es: typeof en = {
  title: 'Prescripción fitosanitaria',
  holder: 'Titular',
  product: 'Producto',
  against: 'Contra',
  total: 'Cantidad total',
  safety: 'Plazo de seguridad',
  livestock: 'Sin ganado',
  signature: 'Firma del asesor',
  label:
    'Lee la etiqueta de cada producto antes de aplicarlo, y anota el tratamiento en tu cuaderno.',
  sharePdf: 'Enviar PDF',
  shareText: 'Enviar texto',
  shareUnreached_one: 'PDF para quien no tiene la app',
  shareUnreached_other: 'PDF para las {{count}} sin la app',
  writing: 'Preparando las prescripciones',
};

export const prescription = { en, es };
