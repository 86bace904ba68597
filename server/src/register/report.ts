import type { AuthorisedUse } from '@notebook/domain/catalogue/release';

const headings = {
  amateur: 'Rows left out as amateur or not agricultural',
  propagation: 'Rows left out as being only for seed crops or nurseries',
  crop: 'Rows offered for no plot, because the crop table lacks their name',
  repeated: 'Numbers listed twice, of which the latest entry was kept',
  status: 'Products of an unknown status, taken as withdrawn',
  dose: 'Uses with no dose that can be checked',
  safetyInterval: 'Uses with an unknown safety interval',
  applications: 'Uses with no known limit of applications',
  pestCode: "Uses with no SIEX pest code (FEGA's catalogues give them, by download or --siex)",
};
type Topic = keyof typeof headings;

/** For each topic, how often each of the register's spellings came up. */
export type Report = Map<Topic, Map<string, number>>;

const mostExamples = 5;

export function note(report: Report, topic: Topic, spelling = ''): void {
  const counts = report.get(topic) ?? new Map<string, number>();
  report.set(topic, counts.set(spelling, (counts.get(spelling) ?? 0) + 1));
}

export function noteUnknowns(report: Report, use: AuthorisedUse): void {
  if (use.doseMax === null) note(report, 'dose', use.label.dose);
  if (use.safetyDays === null) note(report, 'safetyInterval', use.label.safetyInterval);
  if (use.maxApps === null) note(report, 'applications', use.label.applications);
  if (use.pestCode === null) note(report, 'pestCode', use.pest);
}

export function describeReport(report: Report): string[] {
  return (Object.keys(headings) as Topic[]).flatMap((topic) => {
    const counts = [...(report.get(topic) ?? [])].sort(([, one], [, other]) => other - one);
    const total = counts.reduce((sum, [, count]) => sum + count, 0);
    if (total === 0) return [];

    // Every unknown crop is named, since one that was renamed would otherwise vanish unnoticed.
    const examples = counts
      .filter(([spelling]) => spelling !== '')
      .slice(0, topic === 'crop' ? Infinity : mostExamples)
      .map(([spelling, count]) => `${String(count).padStart(7)}  ${spelling.replace(/\s+/g, ' ')}`);
    return [`${headings[topic]}: ${total}`, ...examples];
  });
}
