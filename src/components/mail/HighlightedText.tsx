import { Text } from 'react-native';
import { highlightMatches } from '../../../domain/search/highlight';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Goes inside a Text, whose style it inherits. */
export function HighlightedText({
  text,
  tokens,
}: {
  text: string;
  tokens: string[];
}) {
  const styles = useStyles();
  if (tokens.length === 0) {
    return text;
  }
  return highlightMatches(text, tokens).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles(({ fonts, tones }) => ({
  match: {
    backgroundColor: tones.warning.tint,
    color: tones.warning.text,
    fontFamily: fonts.bold,
  },
}));
