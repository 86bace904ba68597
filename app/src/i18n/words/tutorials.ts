const en = {};

const es: typeof en = {};

export const tutorials = { en, es };
