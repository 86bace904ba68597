import type { AuthorisedUse, Label } from '@notebook/domain/catalogue/release';

/**
 * The register repeats a use for each method of application. Rows that differ only in their words
 * become one use with all of those words. Rows whose limits differ stay apart, for the user to pick.
 */
export function mergeUses(uses: AuthorisedUse[]): AuthorisedUse[] {
  const groups = new Map<string, { use: AuthorisedUse; labels: Label[] }>();
  for (const use of uses) {
    const key = JSON.stringify({ ...use, label: null });
    const group = groups.get(key) ?? { use, labels: [] };
    group.labels.push(use.label);
    groups.set(key, group);
  }
  return [...groups.values()].map(({ use, labels }) => ({ ...use, label: mergeLabels(labels) }));
}

function mergeLabels(labels: Label[]): Label {
  const all = (field: keyof Label, separator = '; ') =>
    [...new Set(labels.map((label) => label[field]))].filter(Boolean).join(separator);

  return {
    crop: all('crop'),
    dose: all('dose'),
    safetyInterval: all('safetyInterval'),
    applications: all('applications'),
    interval: all('interval'),
    sprayVolume: all('sprayVolume'),
    stage: all('stage'),
    method: all('method'),
    conditions: all('conditions', '\n\n'),
  };
}
