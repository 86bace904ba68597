/** A save was refused, because it would change a closed campaign. */
export class ClosedCampaignError extends Error {
  readonly year: number;

  constructor({ year }: { year: number }) {
    super(`Campaign ${year} is closed`);
    this.year = year;
  }
}
