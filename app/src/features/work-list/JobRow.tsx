import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdvisorAnswers } from '../../components/farms/AdvisorAnswers';
import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { space, useColors } from '../../ui/theme';

export type Job = {
  icon: IconName;
  accent?: string;
  title: string;
  subtitle: string;
  onPress(): void;
  answers?: ComponentProps<typeof AdvisorAnswers>;
};

/** The buttons lie under the row and not in it, where a screen reader would not find them. */
export function JobRow({ answers, ...row }: Job): ReactNode {
  const backgroundColor = useColors().surface;

  return (
    <>
      <Row {...row} />
      {answers && (
        <View style={[styles.answers, { backgroundColor }]}>
          <AdvisorAnswers key={JSON.stringify(answers.sighting)} {...answers} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: space.large, paddingBottom: space.medium },
});
