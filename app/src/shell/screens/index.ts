import type { Routes, ScreensOf } from '../../routes/routes';
import { catalogueScreens } from './catalogue';
import { checkScreens } from './checks';
import { exportScreens } from './exports';
import { farmScreens } from './farms';
import { fieldScreens } from './field';
import { recordScreens } from './records';
import { syncScreens } from './sync';
import { treatmentScreens } from './treatments';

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
