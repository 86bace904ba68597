const en = {};

const es: typeof en = {};

export const checks = { en, es };
