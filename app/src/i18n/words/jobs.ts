const en = {
  search: 'Search records',
  searchHint: 'Product, plot, pest…',
  closeSearch: 'Close the search',
  partlyClosed: 'Part of this is in a closed campaign, and stays as it is.',
  deleteRestText:
    '{{summary}}, from {{day}}. It leaves the notebook for everyone on this farm. What is in a closed campaign stays.',
};

const es: typeof en = {
  search: 'Buscar registros',
  searchHint: 'Producto, parcela…',
  closeSearch: 'Cerrar la búsqueda',
  partlyClosed: 'Una parte está en una campaña cerrada y se queda como está.',
  deleteRestText:
    '{{summary}}, desde el {{day}}. Desaparece del cuaderno para todos en esta explotación. Lo que está en una campaña cerrada se queda.',
};

export const jobs = { en, es };
