const en = {};

const es: typeof en = {};

export const registers = { en, es };
