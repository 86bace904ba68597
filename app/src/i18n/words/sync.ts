const en = {};

const es: typeof en = {};

export const sync = { en, es };
