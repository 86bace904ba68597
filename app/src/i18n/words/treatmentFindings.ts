const en = {};

const es: typeof en = {};

export const treatmentFindings = { en, es };
