import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMembers } from '../../../components/farms/useMembers';
import { nameSubject } from '../../../describe/paperWords';
import { joinParts } from '../../../describe/recordWords';
import { useWords } from '../../../i18n/useWords';
import { yearsOf } from '../../../reports/pdf/writePagesHtml';
import { RowGroup } from '../../../ui/Card';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { askedKinds, lacksOf } from './lacks';
import type { Pack } from './pack';

const mostNamed = 3;

/** What the pack will hold, and what its index will list as missing. */
export function PackSummary({ pack, campaignId }: { pack: Pack; campaignId: string }): ReactNode {
  const words = useWords();
  const { t } = words;
  const { navigate } = useNavigation();
  const { books, trace, stock, papers, period } = pack;
  const farmId = books[0].farm.id;
  const openCount = papers.filter(useMembers(farmId).mayOpen).length;
  const lacks = lacksOf(pack);
  const hasStore = stock.some(({ movements }) => movements.some(({ date }) => date <= period.end));
  const openPapers = () => navigate('Papers', { farmId, campaignId });

  const missing = askedKinds.flatMap((kind) => {
    const names = lacks
      .filter((lack) => lack.kind === kind)
      .map(({ subject }) => nameSubject(subject, words));
    const subtitle = names.slice(0, mostNamed).join('\n') + (names.length > mostNamed ? '…' : '');
    const title = t(`pack.lacks.${kind}`, { count: names.length });
    return names.length > 0 ? { title, subtitle } : [];
  });

  return (
    <>
      <RowGroup>
        <Row
          icon="folder-zip-outline"
          title={t('pack.notebook', { years: yearsOf(books.map(({ campaign }) => campaign)) })}
          subtitle={joinParts(
            t('pack.index'),
            trace ? t('trace.title') : '',
            hasStore ? t('pack.store') : '',
            openCount > 0 ? t('papers.count', { count: openCount }) : '',
          )}
        />
      </RowGroup>
      {openCount < papers.length && (
        <Notice
          icon="lock-outline"
          text={t('pack.withheld', { count: papers.length - openCount })}
        />
      )}
      {missing.length > 0 && (
        <Section title={t('pack.missing')}>
          <RowGroup>
            {missing.map((row) => (
              <Row key={row.title} icon="file-alert-outline" {...row} onPress={openPapers} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
