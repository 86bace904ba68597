import type { User } from '@notebook/domain/api/account';
import { calendarOf } from '@notebook/domain/farms/calendar';
import type { FarmBody } from '@notebook/domain/farms/farm';
import type { Member } from '@notebook/domain/farms/member';
import type { FarmNotebook } from '@notebook/domain/notebook/farmNotebook';
import type { BodyOf, RowOf, TableName } from '@notebook/domain/rows/tables';
import { addDays, type Day } from '@notebook/domain/values/day';
import type { Bookkeeping } from '@notebook/domain/values/saved';
import { createHash } from 'node:crypto';

import { demoAdvisor } from './users';

export type DemoRow = { table: TableName; row: RowOf<TableName> };

export type DemoFarm = FarmNotebook & {
  outlines: RowOf<'outlines'>[];
  incidents: RowOf<'incidents'>[];
  traps: RowOf<'traps'>[];
  trapCounts: RowOf<'trap_counts'>[];
  messages: RowOf<'messages'>[];
  /** Every row, in an order that a server takes them in, and gives them these same serials. */
  rows: DemoRow[];
};

type Origin = { id?: string; author?: User; day?: Day };

/** A farm that is being written, row by row. Its ids depend only on its own id and that order. */
export class FarmBook {
  readonly id: string;
  readonly owner: User;
  readonly today: Day;
  private readonly rows: DemoRow[] = [];
  private readonly farm: RowOf<'farms'>;

  constructor(id: string, owner: User, today: Day, fields: Partial<FarmBody>) {
    this.id = id;
    this.owner = owner;
    this.today = today;
    this.farm = this.add('farms', { ...emptyFarm(owner, this.daysAgo(800)), ...fields }, { id });
  }

  daysAgo(days: number): Day {
    return addDays(this.today, -days);
  }

  add<Table extends TableName>(
    table: Table,
    body: BodyOf<Table>,
    origin: Origin = {},
  ): RowOf<Table> {
    const serial = this.rows.length + 1;
    const bookkeeping: Bookkeeping = {
      id: origin.id ?? uuidOf(`${this.id} row ${serial}`),
      farmId: this.id,
      revision: uuidOf(`${this.id} revision ${serial}`),
      serial,
      authorId: (origin.author ?? this.owner).id,
      updatedAt: `${origin.day ?? this.today}T00:00:00.000Z`,
      syncState: 'synced',
    };
    const row = { ...body, ...bookkeeping };
    this.rows.push({ table, row });
    return row;
  }

  rowsOf<Table extends TableName>(table: Table): RowOf<Table>[] {
    return this.rows.filter((entry) => entry.table === table).map(({ row }) => row as RowOf<Table>);
  }

  finish(): DemoFarm {
    const advisors = this.owner.id === demoAdvisor.id ? [] : [member(demoAdvisor, 'advisor')];
    return {
      farm: this.farm,
      members: [member(this.owner, 'owner'), ...advisors],
      calendar: calendarOf(this.id, this.rowsOf('campaigns')),
      plots: this.rowsOf('plots'),
      people: this.rowsOf('people'),
      machines: this.rowsOf('machines'),
      records: this.rowsOf('records').sort(byDate),
      recommendations: this.rowsOf('recommendations'),
      signatures: this.rowsOf('signatures'),
      outlines: this.rowsOf('outlines'),
      incidents: this.rowsOf('incidents'),
      traps: this.rowsOf('traps'),
      trapCounts: this.rowsOf('trap_counts'),
      messages: this.rowsOf('messages'),
      rows: this.rows,
    };
  }
}

export function byDate(one: { date: Day }, other: { date: Day }): number {
  return one.date.localeCompare(other.date);
}

function emptyFarm(owner: User, createdOn: Day): FarmBody {
  return {
    name: 'Explotación de ejemplo',
    holderName: owner.displayName,
    holderTaxId: owner.taxId,
    email: owner.email,
    schemes: ['national'],
    registryNo: '',
    address: '',
    town: '',
    postalCode: '',
    province: null,
    phone: '',
    reaCode: '',
    regaCode: '',
    createdAt: `${createdOn}T09:00:00.000Z`,
  };
}

function member({ id, displayName, taxId, ropoNumber }: User, role: Member['role']): Member {
  return { userId: id, displayName, role, ...(role === 'advisor' && { taxId, ropoNumber }) };
}

/** As long and as incompressible as a real id, so that sizes measured on these farms hold. */
function uuidOf(name: string): string {
  const hex = createHash('sha256').update(name).digest('hex');
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
