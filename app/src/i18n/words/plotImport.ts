const en = {};

const es: typeof en = {};

export const plotImport = { en, es };
