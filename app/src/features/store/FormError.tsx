import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnchor } from '../../ui/fields/FieldScroller';
import { Notice } from '../../ui/Notice';

/** A refusal that belongs under no one field. The form scrolls to it as to any other. */
export function FormError({ text }: { text: string }): ReactNode {
  return (
    <View ref={useAnchor('inError', true)}>
      <Notice tone="error" text={text} />
    </View>
  );
}
