import type { Routes, ScreensOf } from '../../routes/routes';
import { farmScreens } from './farms';
import { catalogueScreens } from './catalogue';
import { syncScreens } from './sync';
import { treatmentScreens } from './treatments';
import { recordScreens } from './records';
import { fieldScreens } from './field';
import { exportScreens } from './exports';
import { checkScreens } from './checks';

export const screens: ScreensOf<Routes> = {
  ...farmScreens,
  ...catalogueScreens,
  ...syncScreens,
  ...treatmentScreens,
  ...recordScreens,
  ...fieldScreens,
  ...exportScreens,
  ...checkScreens,
};
