import type { ReactNode } from 'react';

import { useWords } from '../../i18n/useWords';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

export function RulesScreen(): ReactNode {
  const { t } = useWords();

  return (
    <Screen title={t('rules.title')}>
      <Notice text={t('rules.asOf')} />
      {t('rules.topics', { returnObjects: true }).map(({ title, text, source }) => (
        <Card key={title}>
          <Text kind="title" role="heading">
            {title}
          </Text>
          <Text>{text}</Text>
          <Text kind="small" tone="neutral">
            {source}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
