import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DisclosureIcon } from '../../components/DisclosureIcon';
import { IconButton } from '../../components/IconButton';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import { ExhibitorAvatar } from '../exhibitors/ExhibitorAvatar';
import { FavoriteButton } from '../exhibitors/FavoriteButton';
import { useExhibitorToggles } from '../exhibitors/useExhibitorToggles';
import { ExhibitorLink } from './ExhibitorLink';
import { VisitedButton } from './VisitedButton';

interface CardExhibitorProps {
  exhibitor: ExhibitorListing;
  subtitle: string;
  /** A shared booth shows one line per exhibitor, so that all of them fit. */
  layout: 'readOnly' | 'single' | 'shared';
  onToggleVisited?: () => void;
}

export function CardExhibitor({
  exhibitor,
  subtitle,
  layout,
  onToggleVisited,
}: CardExhibitorProps): ReactElement {
  const navigation = useNavigation();
  const { toggleVisited } = useExhibitorToggles(exhibitor);
  const avatar = <ExhibitorAvatar exhibitor={exhibitor} size={44} />;

  function openNote(): void {
    navigation.navigate('NoteEditor', { exhibitorId: exhibitor.id });
  }

  function handleVisitedPress(): void {
    toggleVisited();
    onToggleVisited?.();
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
          <FavoriteButton exhibitor={exhibitor} variant="plain" />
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
              leading={avatar}
            />
            <FavoriteButton exhibitor={exhibitor} variant="plain" />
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
              label={exhibitor.isVisited ? 'Undo visit' : 'Visited'}
              icon={exhibitor.isVisited ? 'arrow-undo-outline' : 'checkmark'}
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
