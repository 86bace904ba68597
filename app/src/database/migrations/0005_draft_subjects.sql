ALTER TABLE `drafts` ADD `subject` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `drafts` ADD `base_values` text;--> statement-breakpoint
ALTER TABLE `drafts` ADD `kept_until` text;--> statement-breakpoint
-- A draft was found by its route. It keeps that as its key, so two that edit one thing both stay.
UPDATE drafts SET subject = CASE route ->> 'name'
  WHEN 'Treatment' THEN format('records/%s/treatment', coalesce(
    route ->> '$.params.recordId', (route ->> '$.params.recommendationId') || '-applied', 'new'))
  WHEN 'RecordForm' THEN format(
    'records/%s/%s', coalesce(route ->> '$.params.recordId', 'new'), route ->> '$.params.type')
  WHEN 'Recommend' THEN 'recommendations/new/'
  WHEN 'IncidentForm' THEN format('incidents/%s/', coalesce(route ->> '$.params.incidentId', 'new'))
  WHEN 'TrapForm' THEN format('traps/%s/', coalesce(route ->> '$.params.trapId', 'new'))
  WHEN 'TrapRound' THEN format('trap_counts/new/%s', route ->> '$.params.trapId')
  WHEN 'PlotForm' THEN format('plots/%s/', coalesce(route ->> '$.params.plotId', 'new'))
  WHEN 'PlotEntryForm' THEN format('plots/%s/%s', route ->> '$.params.plotId', route ->> '$.params.day')
  WHEN 'ChangeCrop' THEN 'plots/new/planting'
  WHEN 'CampaignForm' THEN format('campaigns/%s/', coalesce(route ->> '$.params.campaignId', 'new'))
  WHEN 'PersonForm' THEN format('people/%s/', coalesce(route ->> '$.params.personId', 'new'))
  WHEN 'MachineForm' THEN format('machines/%s/', coalesce(route ->> '$.params.machineId', 'new'))
  WHEN 'FarmForm' THEN format('farms/%s/', coalesce(farm_id, 'new'))
  WHEN 'Messages' THEN 'messages/new/'
  WHEN 'Broadcast' THEN 'messages/new/'
  WHEN 'Support' THEN 'support_requests/new/'
  ELSE subject
END;
