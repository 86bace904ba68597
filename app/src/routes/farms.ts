type InFarm = { farmId: string };
type InCampaign = { farmId: string; campaignId: string };

/** `details` opens a form with "More details" unfolded. */
export type FarmRoutes = {
  FarmList: undefined;
  FarmHome: InFarm & { campaignId?: string; tab?: 'records' | 'incidents' | 'messages' | 'farm' };
  FarmForm: { farmId?: string; details?: boolean };
  PlotList: InCampaign;
  PlotForm: InFarm & { plotId?: string; details?: boolean };
  ChangeCrop: InFarm & { plotId: string };
  PlotImport: InFarm;
  CampaignList: InCampaign;
  CampaignForm: InFarm & { campaignId?: string };
  CloseCampaign: InCampaign;
  Crew: InFarm;
  PersonForm: InFarm & { personId?: string };
  MachineForm: InFarm & { machineId?: string };
  SignIn: undefined;
  Welcome: undefined;
  Settings: undefined;
  Profile: undefined;
  DeleteAccount: undefined;
};
