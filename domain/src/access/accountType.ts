/** What a user says they are, on every farm. The API calls it the user's `role`. */
export const accountTypes = ['farmer', 'advisor'] as const;
export type AccountType = (typeof accountTypes)[number];
