const en = {};

const es: typeof en = {};

export const incidents = { en, es };
