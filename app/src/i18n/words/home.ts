const en = {
  recommendations: '{{total}} open recommendations',
  traps_one: 'A trap is over its threshold',
  traps_other: '{{count}} traps are over their threshold',
};

const es: typeof en = {
  recommendations: '{{total}} recomendaciones pendientes',
  traps_one: 'Una trampa supera el umbral',
  traps_other: '{{count}} trampas superan el umbral',
};

export const home = { en, es };
