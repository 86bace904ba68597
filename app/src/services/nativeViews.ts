import type { ComponentType } from 'react';

/** The system's picker. It shows as soon as it is mounted, and calls one of the two back. */
export type DatePicker = ComponentType<{
  mode: 'date' | 'time';
  value: Date;
  onPick(value: Date): void;
  onCancel(): void;
}>;

/** Fills its parent, with the system's controls. */
export type VideoPlayer = ComponentType<{ url: string; onFailed(): void }>;
