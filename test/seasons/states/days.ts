import { dayAt, isoDay } from '../ledger/days';

// The weeks around a New Year, so that rows of a campaign that can be closed still bear on today.

const todaysNumber = dayAt(2027, 1, 10);

export const daysAgo = (count) => isoDay(todaysNumber - count);
export const today = daysAgo(0);

export const daysBetween = (first, last) => (Date.parse(last) - Date.parse(first)) / 86_400_000;

/** Of the one product that is sprayed. */
export const safetyDays = 7;
