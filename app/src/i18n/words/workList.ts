const en = {};

const es: typeof en = {};

export const workList = { en, es };
