const units = { 'kg/ha': 'kg', 'l/ha': 'l', 't/ha': 't', 'm3/ha': 'm³' };

const en = {
  units,
  basis: 'How you count it',
  inTotal: 'In total',
  amount: 'Amount on these plots',
};

const es: typeof en = {
  units,
  basis: 'Cómo lo cuentas',
  inTotal: 'En total',
  amount: 'Cantidad en estas parcelas',
};

export const fertiliserTotals = { en, es };
