import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { IconButton } from '../../components/IconButton';
import type { BoothExhibitor } from '../../db/floorPlanQueries';
import { TopChoiceButton } from './TopChoiceButton';
import { ExhibitorAvatar } from '../exhibitors/ExhibitorAvatar';
import { FavoriteButton } from '../exhibitors/FavoriteButton';
import { useExhibitorToggles } from '../exhibitors/useExhibitorToggles';
import { ExhibitorLink } from './ExhibitorLink';
import { VisitedButton } from './VisitedButton';

interface CardExhibitorProps {
  exhibitor: BoothExhibitor;
  subtitle: string;
  /** A shared booth shows one line per exhibitor, so that all of them fit. */
  layout: 'readOnly' | 'single' | 'shared';
  /** Set on a stop, whose card moves on after a change. */
  stopOptions?: {
    undoOffset: number;
    /** Is called at a change of Visited or Top choice. */
    onChange: () => void;
  };
}

export function CardExhibitor({
  exhibitor,
  subtitle,
  layout,
  stopOptions,
}: CardExhibitorProps): ReactElement {
  const navigation = useNavigation();
  const undoOptions = {
    offersUndo: !!stopOptions,
    undoOffset: stopOptions?.undoOffset,
  };
  const { toggleVisited, setTopChoice } = useExhibitorToggles(
    exhibitor,
    undoOptions,
  );
  const favoriteButton = (
    <FavoriteButton exhibitor={exhibitor} variant="plain" {...undoOptions} />
  );
  const avatar = <ExhibitorAvatar exhibitor={exhibitor} size={44} />;

  function openNote(): void {
    navigation.navigate('NoteEditor', { exhibitorId: exhibitor.id });
  }

  function handleVisitedPress(): void {
    toggleVisited();
    stopOptions?.onChange();
  }

  function handleTopChoiceChange(isTopChoice: boolean): void {
    setTopChoice(isTopChoice);
    stopOptions?.onChange();
  }

  switch (layout) {
    case 'readOnly':
      return (
        <View style={styles.row}>
          <ExhibitorLink
            exhibitor={exhibitor}
            subtitle={subtitle}
            leading={avatar}
            trailing={<DisclosureIcon />}
          />
        </View>
      );
    case 'shared':
      return (
        <View style={styles.row}>
          <ExhibitorLink exhibitor={exhibitor} subtitle={subtitle} />
          {favoriteButton}
          <IconButton
            icon="create-outline"
            label={`Add note on ${exhibitor.name}`}
            variant="plain"
            onPress={openNote}
          />
          <VisitedButton exhibitor={exhibitor} onPress={handleVisitedPress} />
        </View>
      );
    case 'single':
      return (
        <>
          <View style={styles.row}>
            <ExhibitorLink
              exhibitor={exhibitor}
              subtitle={subtitle}
              leading={!stopOptions && avatar}
            />
            {stopOptions && !exhibitor.isVisited && (
              <TopChoiceButton
                exhibitor={exhibitor}
                onChange={handleTopChoiceChange}
              />
            )}
            {favoriteButton}
          </View>
          <ButtonRow>
            <Button
              label="Add note"
              icon="create-outline"
              variant="secondary"
              size="compact"
              onPress={openNote}
            />
            <Button
              label={exhibitor.isVisited ? 'Undo visit' : 'Mark visited'}
              icon={
                exhibitor.isVisited ? 'arrow-undo-outline' : 'ellipse-outline'
              }
              variant={exhibitor.isVisited ? 'secondary' : 'primary'}
              size="compact"
              onPress={handleVisitedPress}
            />
          </ButtonRow>
        </>
      );
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
