export type FieldRoutes = {
  Incident: { incidentId: string };
  /** `trapId` starts the incident from that trap's latest count. */
  IncidentForm: { farmId: string; incidentId?: string; trapId?: string };
  Monitoring: { farmId: string };
  Trap: { trapId: string };
  TrapForm: { farmId: string; trapId?: string };
  /** Every standing trap, or only that one. */
  TrapRound: { farmId: string; trapId?: string };
  Broadcast: undefined;
  SentAlerts: undefined;
};
