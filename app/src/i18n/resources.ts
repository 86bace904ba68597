import type { Language } from '@notebook/domain/values/language';

import { access } from './words/access';
import { account } from './words/account';
import { aerialMap } from './words/aerialMap';
import { assistant } from './words/assistant';
import { campaigns } from './words/campaigns';
import { catalogue } from './words/catalogue';
import { changes } from './words/changes';
import { checks } from './words/checks';
import { clientImport } from './words/clientImport';
import { clients } from './words/clients';
import { closed } from './words/closed';
import { common } from './words/common';
import { crew } from './words/crew';
import { drafts } from './words/drafts';
import { exporting } from './words/exporting';
import { farmMap } from './words/farmMap';
import { farms } from './words/farms';
import { fertigation } from './words/fertigation';
import { fertiliserTotals } from './words/fertiliserTotals';
import { followUp } from './words/followUp';
import { forMany } from './words/forMany';
import { getOutlines } from './words/getOutlines';
import { help } from './words/help';
import { home } from './words/home';
import { incidents } from './words/incidents';
import { inStore } from './words/inStore';
import { jobs } from './words/jobs';
import { labelLimits } from './words/labelLimits';
import { lines } from './words/lines';
import { measures } from './words/measures';
import { messages } from './words/messages';
import { monitoring } from './words/monitoring';
import { municipalities } from './words/municipalities';
import { nitrogen } from './words/nitrogen';
import { occasional } from './words/occasional';
import { outlines } from './words/outlines';
import { pack } from './words/pack';
import { passes } from './words/passes';
import { papers } from './words/papers';
import { photos } from './words/photos';
import { plan } from './words/plan';
import { plotGroups } from './words/plotGroups';
import { plotHistory } from './words/plotHistory';
import { plotImport } from './words/plotImport';
import { plotMap } from './words/plotMap';
import { plotPage } from './words/plotPage';
import { plots } from './words/plots';
import { prescription } from './words/prescription';
import { problems } from './words/problems';
import { products } from './words/products';
import { recommendations } from './words/recommendations';
import { recordFields } from './words/recordFields';
import { records } from './words/records';
import { roles } from './words/roles';
import { rules } from './words/rules';
import { sigpac } from './words/sigpac';
import { slips } from './words/slips';
import { sowing } from './words/sowing';
import { store } from './words/store';
import { sync } from './words/sync';
import { teams } from './words/teams';
import { terms } from './words/terms';
import { tickets } from './words/tickets';
import { trace } from './words/trace';
import { treatmentFindings } from './words/treatmentFindings';
import { treatments } from './words/treatments';
import { tutorials } from './words/tutorials';
import { workList } from './words/workList';

const subjects = {
  access,
  account,
  aerialMap,
  assistant,
  lines,
  passes,
  campaigns,
  clientImport,
  closed,
  catalogue,
  changes,
  checks,
  clients,
  common,
  crew,
  drafts,
  exporting,
  pack,
  trace,
  farmMap,
  farms,
  fertigation,
  fertiliserTotals,
  followUp,
  forMany,
  getOutlines,
  help,
  home,
  incidents,
  inStore,
  jobs,
  messages,
  monitoring,
  municipalities,
  outlines,
  papers,
  photos,
  plan,
  plotGroups,
  plotHistory,
  plotImport,
  plotMap,
  plotPage,
  plots,
  prescription,
  problems,
  products,
  recommendations,
  recordFields,
  records,
  roles,
  nitrogen,
  occasional,
  measures,
  sowing,
  tickets,
  rules,
  sigpac,
  slips,
  store,
  sync,
  teams,
  terms,
  treatmentFindings,
  labelLimits,
  treatments,
  tutorials,
  workList,
};

type Translation = { [Subject in keyof typeof subjects]: (typeof subjects)[Subject]['en'] };

function translationIn(language: Language): Translation {
  const entries = Object.entries(subjects).map(([subject, words]) => [subject, words[language]]);
  return Object.fromEntries(entries);
}

export const resources = {
  en: { translation: translationIn('en') },
  es: { translation: translationIn('es') },
};
