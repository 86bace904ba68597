const en = {};

const es: typeof en = {};

export const help = { en, es };
