const en = {};

const es: typeof en = {};

export const catalogue = { en, es };
