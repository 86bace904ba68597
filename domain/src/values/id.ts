import { type } from 'arktype';

/** A UUID, or two ids joined by a dash. Farm ids name folders, so nothing else is let in. */
export const idShape = type(/^[A-Za-z0-9-]{1,80}$/);
