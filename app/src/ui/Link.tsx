import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';
import { Touch, useLinkProps } from './Touch';

type LinkProps = Pick<TextProps, 'size' | 'bold' | 'colour'> & { label: string; to: string };

/** A link inside a sentence or a fact. */
export function InlineLink({ label, to, ...look }: LinkProps) {
  return (
    <Text role="link" colour="accent" {...look} {...useLinkProps(to)} style={styles.underlined}>
      {label}
    </Text>
  );
}

/** A link that stands alone, with a full-sized target. */
export function Link({ label, to, ...look }: LinkProps) {
  return (
    <Touch label={null} to={to} style={styles.alone} activeStyle={styles.alone}>
      <Text colour="accent" {...look} style={styles.underlined}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  underlined: { textDecorationLine: 'underline' },
  alone: { alignSelf: 'flex-start', maxWidth: '100%' },
});
