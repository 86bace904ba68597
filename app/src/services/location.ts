import type { Position } from '@notebook/domain/outlines/geometry';

/** The phone is within `accuracyM` metres of the position. */
export type Fix = { position: Position; accuracyM: number };

/** Asks for permission the first time. It is `unavailable` when switched off, or with no fix in time. */
export type Location = { current(): Promise<Fix | 'refused' | 'unavailable'> };
