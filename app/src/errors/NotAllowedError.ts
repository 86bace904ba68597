/** A save was refused, because the user's role on the farm does not allow it. */
export class NotAllowedError extends Error {
  constructor(table: string) {
    super(`This role may not make that change to ${table}`);
  }
}
