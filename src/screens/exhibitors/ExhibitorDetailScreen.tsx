import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingView } from '../../components/LoadingView';
import { FairDataGate } from '../../components/FairDataGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import { radii, sizes, spacing } from '../../utils/theme';
import { NoteField } from '../notes/NoteField';
import { useNote } from '../notes/useNote';
import { AboutCard } from './AboutCard';
import { ExhibitorActions } from './ExhibitorActions';
import { DETAIL_AVATAR_SIZE, ExhibitorOverview } from './ExhibitorOverview';
import { FavoriteButton } from './FavoriteButton';
import { useExhibitorDetail } from './useExhibitorDetail';
import { VisitCard } from './VisitCard';

function DetailSkeleton(): ReactElement {
  return (
    <LoadingView style={styles.skeleton}>
      <Skeleton height={DETAIL_AVATAR_SIZE} width="70%" radius={radii.card} />
      <Skeleton height={DETAIL_AVATAR_SIZE} radius={radii.card} />
      <Skeleton height={sizes.touchTarget} radius={radii.pill} />
      <Skeleton height={220} radius={radii.card} />
    </LoadingView>
  );
}

function WithdrawnState({
  exhibitorId,
}: {
  exhibitorId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { data: note } = useNote(exhibitorId);
  const hasNote = !!note && (note.text !== '' || note.replacedTexts.length > 0);
  const openNote = {
    label: 'Open my note',
    onPress: () => navigation.navigate('NoteEditor', { exhibitorId }),
  };
  return (
    <EmptyState
      icon="school"

      title="Exhibitor no longer listed"
      message={
        hasNote
          ? 'They may have withdrawn from the fair. Your note is safe under Me.'
          : 'They may have withdrawn from the fair.'
      }
      action={
        hasNote ? openNote : { label: 'Go back', onPress: navigation.goBack }
      }
    />
  );
}

export function ExhibitorDetailScreen({
  route,
}: RootScreenProps<'ExhibitorDetail'>): ReactElement {
  const { exhibitorId } = route.params;
  const isSeeker = useCurrentUser().role === 'seeker';
  const { data: exhibitor, error, refetch } = useExhibitorDetail(exhibitorId);
  const { isRefreshing, refresh } = useSyncRefresh();

  function renderContent(): ReactElement {
    if (!exhibitor) {
      return error ? (
        <ErrorState error={error} onRetry={() => refetch()} />
      ) : (
        <DetailSkeleton />
      );
    }
    return (
      <>
        <ExhibitorOverview exhibitor={exhibitor} />
        <ExhibitorActions exhibitor={exhibitor} />
        {isSeeker && <VisitCard exhibitor={exhibitor} />}
        <AboutCard exhibitor={exhibitor} />
        {isSeeker && <NoteField exhibitorId={exhibitor.id} />}
      </>
    );
  }

  if (exhibitor === null) {
    // A notification can announce an exhibitor that is still being downloaded.
    return (
      <Screen header={<StackHeader />}>
        <FairDataGate
          mustBeCurrent
          skeleton={
            <ScrollContent>
              <DetailSkeleton />
            </ScrollContent>
          }
        >
          <ScrollContent>
            <WithdrawnState exhibitorId={exhibitorId} />
          </ScrollContent>
        </FairDataGate>
      </Screen>
    );
  }

  const favoriteButton = isSeeker && exhibitor && (
    <FavoriteButton exhibitor={exhibitor} variant="raised" />
  );
  return (
    <ScrollScreen
      header={<StackHeader actions={favoriteButton} />}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
    >
      {renderContent()}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
