import { browserProps, inBrowser, useArrowKeys } from '../access';
import { Row } from '../layout';
import { Text } from '../Text';
import { Touch } from '../Touch';
import { makeStyles, sizes } from '../theme';
import { startsLike } from './matching';
import { TextControl, type TextControlProps } from './text';

const mostShown = 12;

/** Free text that offers a list first, and takes the list's spelling for anything typed that is on it. */
export function SuggestControl({ suggestions, ...props }: TextControlProps & { suggestions: readonly string[] }) {
  const styles = useStyles();
  const typed = props.value ?? '';
  const listed = suggestions.find((suggestion) => suggestion.toLowerCase() === typed.trim().toLowerCase());
  // A short list stays whole, so that the box under it does not move while someone types.
  const shown =
    suggestions.length > mostShown ? suggestions.filter(startsLike(typed)).slice(0, mostShown) : suggestions;
  const keys = useArrowKeys(shown.length);
  const offers = shown.length > 0 && (
    <Row wrap role="toolbar" aria-label="Suggestions" style={styles.offers}>
      {shown.map((suggestion, index) => {
        const chosen = suggestion === listed;
        return (
          <Touch
            key={suggestion}
            label={null}
            accessibilityHint={`Fills in ${props.label}`}
            {...(inBrowser ? browserProps({ 'aria-pressed': chosen }) : { 'aria-selected': chosen })}
            tabIndex={keys.tabIndex(index === 0)}
            {...keys.item(index)}
            disabled={props.disabled}
            onPress={() => props.onChange(suggestion)}
            style={[styles.offer, chosen && styles.chosen]}
            activeStyle={styles.active}
          >
            <Text size="small" colour={chosen ? 'accent' : 'ink'}>
              {suggestion}
            </Text>
          </Touch>
        );
      })}
    </Row>
  );
  return (
    <TextControl
      autoComplete="off"
      placeholder={suggestions.length > 0 ? 'Choose above, or type here' : undefined}
      {...props}
      above={offers}
      onBlur={() => listed && listed !== typed && props.onChange(listed)}
    />
  );
}

const useStyles = makeStyles((theme) => ({
  offers: { marginBottom: 4 },
  offer: {
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: sizes.corner,
    borderColor: theme.rule,
    backgroundColor: theme.panel,
    maxWidth: '100%',
  },
  chosen: { borderColor: theme.accent, backgroundColor: theme.accentWash },
  active: { backgroundColor: theme.accentWash },
}));
