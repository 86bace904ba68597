import type { Calendar } from '../farms/calendar';
import type { Farm } from '../farms/farm';
import type { Machine } from '../farms/machine';
import type { Member } from '../farms/member';
import type { Person } from '../farms/person';
import type { Plot } from '../farms/plot';
import type { Recommendation } from '../recommendations/recommendation';
import type { Signature } from '../recommendations/signature';
import type { FieldRecord } from '../records/record';

/** What the notebook check and the exports read of one farm. */
export type FarmNotebook = {
  farm: Farm;
  members: Member[];
  calendar: Calendar;
  /** These three have archived and deleted ones too, since records cite them. */
  plots: Plot[];
  people: Person[];
  machines: Machine[];
  /** Of every campaign, oldest first: intervals and copper limits reach across campaigns. */
  records: FieldRecord[];
  recommendations: Recommendation[];
  signatures: Signature[];
};

/** The rows that a record cites by id, and the calendar that places it. */
export type FarmNames = Pick<FarmNotebook, 'plots' | 'people' | 'machines' | 'calendar'>;
