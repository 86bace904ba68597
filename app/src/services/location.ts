import type { Fix } from '@notebook/domain/outlines/plotsAt';

export type { Fix };

/** Asks for permission the first time. It is `unavailable` when switched off, or with no fix in time. */
export type Location = { current(): Promise<Fix | 'refused' | 'unavailable'> };
