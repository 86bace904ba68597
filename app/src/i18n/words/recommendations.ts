const en = {};

const es: typeof en = {};

export const recommendations = { en, es };
