const en = {};

const es: typeof en = {};

export const exporting = { en, es };
