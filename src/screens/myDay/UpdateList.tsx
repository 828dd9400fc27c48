import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { type Action, Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { MenuGroup } from '../../components/MenuGroup';
import { SectionHeading } from '../../components/SectionHeading';
import type { SeekerInterview } from '../../db/seekerInterviewQueries';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, type Tone } from '../../utils/theme';
import { useShowOnMap } from '../exhibitors/useShowOnMap';
import {
  type ChangeDescription,
  describeFavoriteChange,
  describeInterviewChange,
  describeRejectedEdit,
} from './myDayText';
import { hasInterviewUpdate, hasRejectedEdit } from './seekerSchedule';
import { useFavoriteChanges } from './useMyDayQueries';
import { useUpdateActions } from './useUpdateActions';

interface UpdateListProps {
  entries: SeekerInterview[];
  timeZone: string;
  now: number;
}

/** Refused edits, changed interviews and changed favorites, each until it is dismissed. */
export function UpdateList({
  entries,
  timeZone,
  now,
}: UpdateListProps): ReactNode {
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const favoriteChanges = useFavoriteChanges();
  const { discardEdit, dismissInterview, dismissFavorites } =
    useUpdateActions();

  const rejectionRows = entries.filter(hasRejectedEdit).map(entry => {
    const { id: interviewId, isPrivate } = entry.interview;
    const editAction = {
      label: 'Edit',
      onPress: () => navigation.navigate('PaperInterview', { interviewId }),
    };
    return (
      <UpdateRow
        key={`rejection:${interviewId}`}
        {...describeRejectedEdit(entry, timeZone)}
        tone="danger"
        action={isPrivate ? editAction : undefined}
        onDismiss={() => discardEdit(interviewId)}
      />
    );
  });
  const interviewRows = entries
    .filter(entry => hasInterviewUpdate(entry, now))
    .map(entry => (
      <UpdateRow
        key={entry.interview.id}
        {...describeInterviewChange(entry, timeZone)}
        tone={entry.interview.status === 'canceled' ? 'danger' : 'warning'}
        onDismiss={() => dismissInterview(entry.interview.id)}
      />
    ));
  const favoriteRows = favoriteChanges.map(change => {
    const boothId = change.current?.boothId;
    return (
      <UpdateRow
        key={change.exhibitorId}
        {...describeFavoriteChange(change)}
        tone="warning"
        action={
          boothId
            ? { label: 'Show on map', onPress: () => showOnMap(boothId) }
            : undefined
        }
        onDismiss={() => dismissFavorites([change.exhibitorId])}
      />
    );
  });
  const rows = [...rejectionRows, ...interviewRows, ...favoriteRows];

  return (
    rows.length > 0 && (
      <>
        <SectionHeading title="Updates" />
        <MenuGroup>{rows}</MenuGroup>
      </>
    )
  );
}

interface UpdateRowProps extends ChangeDescription {
  tone: Tone;
  action?: Action;
  onDismiss: () => void;
}

function UpdateRow({
  icon,
  title,
  message,
  tone,
  action,
  onDismiss,
}: UpdateRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
        {action && (
          <Button
            {...action}
            variant="secondary"
            size="compact"
            style={styles.action}
          />
        )}
      </View>
      <View style={styles.dismiss}>
        <IconButton
          icon="close"
          label={`Dismiss: ${title}`}
          variant="plain"
          color="secondary"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  action: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  dismiss: { marginHorizontal: -spacing.md },
});
