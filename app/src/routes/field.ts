export type FieldRoutes = {
  Incident: { incidentId: string };
  IncidentForm: { farmId: string; incidentId?: string; plotId?: string };
  Monitoring: { farmId: string };
  Trap: { trapId: string };
  Broadcast: undefined;
};
