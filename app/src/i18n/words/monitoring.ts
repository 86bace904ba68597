const en = {};

const es: typeof en = {};

export const monitoring = { en, es };
