import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServerUrl } from '../../api/signedIn';
import { useWords } from '../../i18n/useWords';
import type { ScreenPropsOf } from '../../routes';
import { useServices } from '../../services/services';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, useColors } from '../../ui/theme';

/** The recordings are of a phone's screen, with a caption under it. */
const aspectRatio = 360 / 720;

export function TutorialScreen({ route }: ScreenPropsOf<'Tutorial'>): ReactNode {
  const { tutorialId } = route.params;
  const { t, language } = useWords();
  const { VideoPlayer } = useServices();
  const [hasFailed, setFailed] = useState(false);
  const url = `${useServerUrl()}/tutorials/${tutorialId}-${language}.mp4`;
  const frame = { height: useWindowDimensions().height * 0.68, borderColor: useColors().outline };

  return (
    <Screen title={t(`tutorials.${tutorialId}.title`)}>
      {hasFailed ? (
        <Notice
          icon="video-off-outline"
          text={t('help.noVideo')}
          actions={[{ label: t('common.tryAgain'), onPress: () => setFailed(false) }]}
        />
      ) : (
        <View style={[styles.video, frame]}>
          <VideoPlayer url={url} onFailed={() => setFailed(true)} />
        </View>
      )}
      <Section title={t('help.steps')}>
        <Card>
          {t(`tutorials.${tutorialId}.steps`, { returnObjects: true }).map((step, index) => (
            <Text key={step}>{`${index + 1}. ${step}`}</Text>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  video: {
    alignSelf: 'center',
    aspectRatio,
    overflow: 'hidden',
    borderRadius: radius.large,
    borderWidth: 1,
  },
});
