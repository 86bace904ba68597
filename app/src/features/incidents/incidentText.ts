import { plantingName } from '@notebook/domain/crops/crops';
import type { CampaignBody } from '@notebook/domain/farms/campaign';
import { plantingOn } from '@notebook/domain/farms/plot';
import { byUrgency, type Incident } from '@notebook/domain/incidents/incident';

import { readIncidents, readTreatmentsOf } from '../../database/queries/incidents';
import { readRow } from '../../database/readRows';
import { joinParts } from '../../describe/recordWords';
import { treatmentSummary } from '../../describe/treatmentWords';
import type { Words } from '../../i18n/useWords';
import type { Database } from '../../services/databases';

// Plain lines for a chat or an e-mail. WhatsApp shows what stands between asterisks in bold.

export function textOfIncident(db: Database, incident: Incident, words: Words): string {
  const farm = readRow(db, 'farms', incident.farmId);
  return [farm?.name, paragraphOf(db, incident, words)].join('\n');
}

export function textOfCampaign(
  db: Database,
  farmId: string,
  campaign: CampaignBody,
  words: Words,
): string {
  const title = words.t('incidents.sharedTitle', {
    farm: readRow(db, 'farms', farmId)?.name,
    year: campaign.year,
  });
  const found = readIncidents(db, farmId, campaign).sort(byUrgency);
  return [title, ...found.map((incident) => paragraphOf(db, incident, words))].join('\n\n');
}

function paragraphOf(db: Database, incident: Incident, words: Words): string {
  const { t, format, language } = words;
  const { kind, date, severity, status, description } = incident;
  const plot = readRow(db, 'plots', incident.plotId);
  const place = plot ? `${plot.name} (${plantingName(plantingOn(plot, date), language)})` : '';

  return [
    `*${joinParts(t(`incidents.kinds.${kind}`), place)}*`,
    joinParts(
      format.day(date),
      t(`incidents.severity${severity}`),
      t(`incidents.statuses.${status}`),
    ),
    description,
    ...readTreatmentsOf(db, incident.treatmentIds).map((treatment) =>
      t('incidents.treatedWith', {
        day: format.day(treatment.date),
        products: treatmentSummary(treatment, words),
      }),
    ),
  ].join('\n');
}
