const en = {};

const es: typeof en = {};

export const advisors = { en, es };
