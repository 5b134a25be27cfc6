import { useContext, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { DynamicTypeContext } from '../../src/theme/DynamicTypeContext';

/** Reduces the font size of `element` until its single line fits, as iOS does. */
function fitFontSize(element: HTMLElement, fontSize: number): void {
  element.style.fontSize = `${fontSize}px`;
  if (element.scrollWidth <= element.clientWidth) return;
  element.style.fontSize = `${Math.floor((fontSize * element.clientWidth) / element.scrollWidth) - 1}px`;
}

/** The browser's `Text` ignores the font scale, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`. */
function FakeScaledText({ style, ...textProps }: TextProps) {
  const { fontScale = 1 } = useContext(DynamicTypeContext);
  const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = textProps;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const baseStyle = StyleSheet.flatten(style);
  const fontSize = baseStyle?.fontSize && baseStyle.fontSize * scale;
  const lineHeight = baseStyle?.lineHeight && baseStyle.lineHeight * scale;
  const textRef = useRef<Text & HTMLElement>(null);

  useLayoutEffect(() => {
    if (adjustsFontSizeToFit && fontSize && textRef.current) fitFontSize(textRef.current, fontSize);
  });

  return <Text {...textProps} ref={textRef} style={[style, { fontSize, lineHeight }]} />;
}

interface FakeDynamicTypeProps {
  fontScale: number;
  children: ReactNode;
}

export function FakeDynamicType({ fontScale, children }: FakeDynamicTypeProps) {
  const dynamicType = useMemo(() => ({ ScaledText: FakeScaledText, fontScale }), [fontScale]);
  return <DynamicTypeContext value={dynamicType}>{children}</DynamicTypeContext>;
}
