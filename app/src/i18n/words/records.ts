const en = {};

const es: typeof en = {};

export const records = { en, es };
