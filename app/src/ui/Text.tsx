import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { mostGrowth, type Tone, typeScale, useColors, useTone } from './theme';

type Props = TextProps & { kind?: keyof typeof typeScale; tone?: Tone };

export function Text({ kind = 'body', tone, style, ...props }: Props): ReactNode {
  const { onSurface } = useColors();
  const toned = useTone(tone ?? 'neutral');
  const color = tone === undefined ? onSurface : toned.color;

  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth[kind]}
      {...props}
      style={[typeScale[kind], { color }, style]}
    />
  );
}
