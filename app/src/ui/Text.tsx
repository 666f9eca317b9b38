import { createContext, type ReactNode, type Ref, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet, type TextInstance } from 'react-native';
import { browserProps } from './access';
import { type Colour, fonts, makeStyles, typeScale } from './theme';

interface Look {
  size: keyof typeof typeScale;
  colour: Colour;
  bold: boolean;
}

export type TextProps = NativeTextProps & Partial<Look> & { ref?: Ref<TextInstance> };

const usual: Look = { size: 'body', colour: 'ink', bold: false };
const small: Look = { ...usual, size: 'small' };
const LookContext = createContext(usual);

/** Text inside other text keeps whatever it does not set. */
export function Text({ size, colour, bold, style, children, ...props }: TextProps) {
  const outer = useContext(LookContext);
  const look = { size: size ?? outer.size, colour: colour ?? outer.colour, bold: bold ?? outer.bold };
  const colourStyle = useColourStyles()[look.colour];
  return (
    <NativeText {...props} style={[styles[look.size], look.bold ? styles.bold : styles.regular, colourStyle, style]}>
      {typeof children === 'string' ? children : <LookContext value={look}>{children}</LookContext>}
    </NativeText>
  );
}

/** Makes the text inside it small, as in a table. */
export const SmallText = ({ children }: { children: ReactNode }) => <LookContext value={small}>{children}</LookContext>;

/** Starts afresh, for a sheet that was opened from inside small text. */
export const UsualText = ({ children }: { children: ReactNode }) => <LookContext value={usual}>{children}</LookContext>;

const headingSizes = { 1: 'title', 2: 'section', 3: 'body' } as const;

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" {...browserProps({ 'aria-level': level })} size={headingSizes[level]} bold {...props} />;
}

const isWords = (content: ReactNode) => typeof content === 'string' || typeof content === 'number';

/** Wraps bare words in `Text`, which a phone insists on, and leaves elements as they are. */
export function asText(content: ReactNode, props?: TextProps): ReactNode {
  if (content === '') return null;
  const words = Array.isArray(content) ? content.some(isWords) : isWords(content);
  return words ? <Text {...props}>{content}</Text> : content;
}

/** Words for screen readers alone. */
export const Unseen = (props: TextProps) => <Text {...props} style={styles.unseen} />;

const useColourStyles = makeStyles(({ ink, quiet, accent, onAccent, tones }) => ({
  ink: { color: ink },
  quiet: { color: quiet },
  accent: { color: accent },
  onAccent: { color: onAccent },
  danger: { color: tones.danger.text },
  warning: { color: tones.warning.text },
  success: { color: tones.success.text },
  info: { color: tones.info.text },
  neutral: { color: tones.neutral.text },
}));

const styles = StyleSheet.create({
  ...typeScale,
  regular: { fontFamily: fonts.regular, flexShrink: 1 },
  // The weight is for letters that the typeface lacks, which a browser takes from another.
  bold: { fontFamily: fonts.bold, flexShrink: 1, ...browserProps({ fontWeight: '700' }) },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
