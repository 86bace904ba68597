import { readFarmNames } from '../../database/queries/farmNames';
import { readPaperSubjects } from '../../database/queries/papers';
import type { VersionNames } from '../../describe/factsOfVersion';
import type { Database } from '../../services/databases';

const subjectTables = ['purchases', 'people', 'machines', 'records'] as const;

/** The names of all that a version of any row may cite. */
export function readVersionNames(db: Database, farmId: string): VersionNames {
  const paperSubjects = subjectTables.flatMap((table) => readPaperSubjects(db, farmId, table));
  return { ...readFarmNames(db, farmId), paperSubjects };
}
