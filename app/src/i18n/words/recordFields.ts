const en = {};

const es: typeof en = {};

export const recordFields = { en, es };
