import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisclosureIcon } from '../../components/DisclosureIcon';
import { MatchingPassage } from '../../components/MatchingPassage';
import { Tag } from '../../components/Tag';
import { TagList } from '../../components/TagList';
import type { FollowUp } from '../../db/followUpQueries';
import { formatCount } from '../../utils/formatCount';
import type { SearchTerm } from '../../utils/textSearch';
import { spacing } from '../../utils/theme';
import { findShownText } from './followUpLists';
import { NoteAvatar } from './NoteAvatar';

interface NoteSummaryProps {
  followUp: FollowUp;
  terms?: SearchTerm[];
}

/** The content of a row that opens the note editor. */
export function NoteSummary({
  followUp,
  terms = [],
}: NoteSummaryProps): ReactElement {
  const { exhibitor, noteText, replacedTexts, interview } = followUp;
  const shownText = findShownText(followUp, terms);
  const versionsLabel =
    shownText === noteText
      ? formatCount(replacedTexts.length, 'other version')
      : 'From another version';
  return (
    <View style={styles.row}>
      <NoteAvatar exhibitor={exhibitor} />
      <View style={styles.text}>
        <MatchingPassage
          variant="row"
          numberOfLines={2}
          text={exhibitor.name}
          terms={terms}
          showsStart
        />
        <MatchingPassage
          variant="secondary"
          numberOfLines={3}
          text={
            shownText ||
            `${interview ? 'Interviewed' : 'Visited'}. Add a note while you remember.`
          }
          terms={terms}
        />
        {interview?.interviewerName ? (
          <TagList>
            <Tag
              label={`Interview with ${interview.interviewerName}`}
              tone="match"
              icon="person"
            />
          </TagList>
        ) : null}
        {replacedTexts.length > 0 && (
          <TagList>
            <Tag label={versionsLabel} tone="warning" icon="time-outline" />
          </TagList>
        )}
      </View>
      <DisclosureIcon />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
