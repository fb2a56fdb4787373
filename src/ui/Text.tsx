import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, fonts } from './theme';

const variants = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 34 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  number: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17 },
  readout: { fontFamily: fonts.mono, fontSize: 19, lineHeight: 24 },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: 'text' | 'secondary' | 'danger' | 'background';
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props): ReactElement {
  return (
    <NativeText maxFontSizeMultiplier={1.6} {...props} style={[variants[variant], { color: colors[tone] }, style]} />
  );
}
