const en = {};

const es: typeof en = {};

export const photos = { en, es };
