import { IncidentFormScreen } from '../../features/incidents/IncidentFormScreen';
import { IncidentScreen } from '../../features/incidents/IncidentScreen';
import { BroadcastScreen } from '../../features/messages/BroadcastScreen';
import { SentAlertsScreen } from '../../features/messages/SentAlertsScreen';
import { MonitoringScreen } from '../../features/monitoring/MonitoringScreen';
import { TrapFormScreen } from '../../features/monitoring/TrapFormScreen';
import { TrapRoundScreen } from '../../features/monitoring/TrapRoundScreen';
import { TrapScreen } from '../../features/monitoring/TrapScreen';
import type { FieldRoutes } from '../../routes/field';
import type { ScreensOf } from '../../routes/routes';

export const fieldScreens: ScreensOf<FieldRoutes> = {
  Incident: IncidentScreen,
  IncidentForm: IncidentFormScreen,
  Monitoring: MonitoringScreen,
  Trap: TrapScreen,
  TrapForm: TrapFormScreen,
  TrapRound: TrapRoundScreen,
  Broadcast: BroadcastScreen,
  SentAlerts: SentAlertsScreen,
};
