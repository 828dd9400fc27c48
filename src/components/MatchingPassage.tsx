import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import {
  buildSearchText,
  matchesTerm,
  type SearchTerm,
} from '../utils/textSearch';
import { colors, fonts } from '../utils/theme';
import { AppText } from './AppText';

/** Few enough that the first match fits the first line of a row. */
const LEADING_WORD_COUNT = 3;

type MatchingPassageProps = Omit<ComponentProps<typeof AppText>, 'children'> & {
  text: string;
  terms: SearchTerm[];
  /** Keeps the beginning of `text`, as a name needs. */
  showsStart?: boolean;
};

/** Shows `text` from just before its first match, with the matching words marked. */
export function MatchingPassage({
  text,
  terms,
  showsStart = false,
  ...textProps
}: MatchingPassageProps): ReactElement {
  if (terms.length === 0) {
    return <AppText {...textProps}>{text}</AppText>;
  }
  const substrings = terms
    .flat()
    .flatMap(substring => substring.trim().split(' '));
  const words = text.split(/\s+/).map(word => ({
    word,
    isMatch: matchesTerm(buildSearchText([word]), substrings),
  }));
  const firstMatchIndex = words.findIndex(({ isMatch }) => isMatch);
  const startIndex = showsStart
    ? 0
    : Math.max(0, firstMatchIndex - LEADING_WORD_COUNT);

  return (
    <AppText {...textProps}>
      {startIndex > 0 && '… '}
      {words.slice(startIndex).flatMap(({ word, isMatch }, index) => [
        index > 0 && ' ',
        isMatch ? (
          <Text key={index} style={styles.match}>
            {word}
          </Text>
        ) : (
          word
        ),
      ])}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: {
    fontFamily: fonts.semibold,
    color: colors.heading,
    backgroundColor: colors.tint,
  },
});
