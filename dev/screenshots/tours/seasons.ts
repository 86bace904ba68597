import { signIn } from '../../browser/steps';
import { demoAccounts } from '../../demoAccounts';
import { visit, type Tour } from '../tour';

const farmNames = {
  cereal: 'Finca La Campiña',
  pasture: 'Dehesa El Encinar',
  vine: 'Viñedos El Majuelo',
  tomato: 'Invernaderos del Poniente',
};

export const tour: Tour = async (app) => {
  await signIn(app, demoAccounts.advisor);
  for (const [crop, name] of Object.entries(farmNames)) await visit(app, name, crop);
};
