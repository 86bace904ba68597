const en = {
  one: 'Plot outline',
  area: 'Area drawn',
};

const es: typeof en = {
  one: 'Contorno de parcela',
  area: 'Superficie dibujada',
};

export const outlines = { en, es };
