const en = {};

const es: typeof en = {};

export const plotPage = { en, es };
