import type { ReactNode } from 'react';

import { useServerUrl } from '../../api/signedIn';
import { useAttempt } from '../../forms/useAttempt';
import { useWords } from '../../i18n/useWords';
import { type ScreenPropsOf, tutorialIds } from '../../routes';
import { useServices } from '../../services/services';
import { RowGroup } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function HelpScreen({ navigation: { navigate } }: ScreenPropsOf<'Help'>): ReactNode {
  const { t, language } = useWords();
  const { links } = useServices();
  const attempt = useAttempt();
  const historyUrl = `${useServerUrl()}/catalogue/history?language=${language}`;

  return (
    <Screen title={t('farms.help')}>
      <Section title={t('help.tutorials')}>
        <RowGroup>
          {tutorialIds.map((tutorialId) => (
            <Row
              key={tutorialId}
              icon="play"
              title={t(`tutorials.${tutorialId}.title`)}
              onPress={() => navigate('Tutorial', { tutorialId })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('help.rulesAndSupport')}>
        <RowGroup>
          <Row icon="scale-balance" title={t('rules.title')} onPress={() => navigate('Rules')} />
          <Row icon="lifebuoy" title={t('help.support')} onPress={() => navigate('Support')} />
        </RowGroup>
      </Section>
      <Section title={t('catalogue.title')}>
        <RowGroup>
          <Row
            icon="book-sync-outline"
            title={t('changes.title')}
            onPress={() => navigate('MyChanges')}
          />
          <Row
            icon="history"
            title={t('help.history')}
            end={<Icon name="open-in-new" />}
            onPress={() => attempt(() => links.openInBrowser(historyUrl))}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
