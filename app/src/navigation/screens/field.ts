import { IncidentScreen } from '../../features/incidents/IncidentScreen';
import { IncidentFormScreen } from '../../features/incidents/IncidentFormScreen';
import { MonitoringScreen } from '../../features/monitoring/MonitoringScreen';
import { TrapScreen } from '../../features/monitoring/TrapScreen';
import { BroadcastScreen } from '../../features/messages/BroadcastScreen';
import type { FieldRoutes } from '../../routes/field';
import type { ScreensOf } from '../../routes/routes';

export const fieldScreens: ScreensOf<FieldRoutes> = {
  Incident: IncidentScreen,
  IncidentForm: IncidentFormScreen,
  Monitoring: MonitoringScreen,
  Trap: TrapScreen,
  Broadcast: BroadcastScreen,
};
