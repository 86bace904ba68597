const en = {};

const es: typeof en = {};

export const messages = { en, es };
