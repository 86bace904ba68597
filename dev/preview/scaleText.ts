import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

type Props = TextProps & { 'aria-level'?: string };
type Renderer = { render(props: Props, ref: unknown): ReactNode };

/** Does what a phone's text size setting does, for which React Native for Web has nothing. */
export function scaleText(fontScale: number): void {
  const measure = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(measure(dimension), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput] as unknown as Renderer[]) {
    const { render } = component;
    component.render = (props, ref) => render(scaled(props, fontScale), ref);
  }
}

function scaled(props: Props, fontScale: number): Props {
  // On a phone the navigator's title is native, and keeps its size.
  const isHeaderTitle = props['aria-level'] === '1';
  if (props.allowFontScaling === false || isHeaderTitle) return props;

  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const sizes = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, sizes] };
}
