import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import { NoteAvatar } from './NoteAvatar';
import { NoteField } from './NoteField';
import { useNoteExhibitor } from './useNoteExhibitor';

export function NoteEditorScreen({
  navigation,
  route,
}: RootScreenProps<'NoteEditor'>): ReactElement {
  const { exhibitorId } = route.params;
  const { data: exhibitor } = useNoteExhibitor(exhibitorId);

  return (
    <ScrollScreen
      header={<StackHeader title="Note" />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      {exhibitor && (
        <Card style={styles.card}>
          <NoteAvatar exhibitor={exhibitor} />
          <View style={styles.text}>
            <AppText variant="row">{exhibitor.name}</AppText>
            <AppText variant="secondary">{exhibitor.fairName}</AppText>
          </View>
        </Card>
      )}
      <NoteField exhibitorId={exhibitorId} focusesWhenEmpty />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xxs },
});
