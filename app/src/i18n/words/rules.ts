const en = {};

const es: typeof en = {};

export const rules = { en, es };
