const en = {};

const es: typeof en = {};

export const treatments = { en, es };
