import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { FarmRoutes } from './farms';
import type { CatalogueRoutes } from './catalogue';
import type { SyncRoutes } from './sync';
import type { TreatmentRoutes } from './treatments';
import type { RecordRoutes } from './records';
import type { FieldRoutes } from './field';
import type { ExportRoutes } from './exports';
import type { CheckRoutes } from './checks';

/** Every screen's name and parameters. Features know each other only through these. */
export type Routes = FarmRoutes &
  CatalogueRoutes &
  SyncRoutes &
  TreatmentRoutes &
  RecordRoutes &
  FieldRoutes &
  ExportRoutes &
  CheckRoutes;

export type ScreenPropsOf<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type ScreensOf<Some> = {
  [Name in keyof Some & keyof Routes]: ComponentType<ScreenPropsOf<Name>>;
};
