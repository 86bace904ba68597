export type Pest = {
  /** The register's. */
  name: string;
  /** In the ministry's tree, such as `6.1.3`. A pest that is not in it stands alone, under its name. */
  place: string;
  /** The places of the groups that hold it: `6` and `6.1`. */
  groups: string[];
};

export function pestAt(name: string, place: string | null): Pest {
  if (place === null) return { name, place: name, groups: [] };
  const steps = place.split('.');
  const groups = steps.slice(1).map((_, index) => steps.slice(0, index + 1).join('.'));
  return { name, place, groups };
}

export function isAmong(pests: Pest[], { place }: Pest): boolean {
  return pests.some((pest) => pest.place === place);
}
