const en = {
  release: 'Release natural enemies',
  organism: 'Organism',
  addOrganism: 'Add another organism',
  remove: 'Remove {{name}}',
  useTyped: 'Use “{{name}}”',
  amount: 'Amount released',
  inAll: 'in all',
  details: 'Product, supplier and lot',
  mdfNumber: 'MDF number',
  mdfHint: 'From the label: its number in the ministry’s register of defence means.',
  mdfTooLong: 'It has up to 10 characters.',
  basicSubstance: 'Basic substance',
};

const es: typeof en = {
  release: 'Soltar enemigos naturales',
  organism: 'Organismo',
  addOrganism: 'Añadir otro organismo',
  remove: 'Quitar {{name}}',
  useTyped: 'Usar «{{name}}»',
  amount: 'Cantidad soltada',
  inAll: 'total',
  details: 'Producto, proveedor y lote',
  mdfNumber: 'N.º MDF',
  mdfHint: 'De la etiqueta: su número en el registro de medios de defensa fitosanitaria.',
  mdfTooLong: 'Tiene hasta 10 caracteres.',
  basicSubstance: 'Sustancia básica',
};

export const measures = { en, es };
