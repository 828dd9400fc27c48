import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { listRestorableTexts } from '../../db/replacedTexts';
import { formatCount } from '../../utils/formatCount';
import { spacing } from '../../utils/theme';
import { appendReplacedText, NOTE_MAX_LENGTH } from './noteText';

interface ReplacedTextsProps {
  text: string;
  replacedTexts: string[];
  onRestore: (replacedText: string) => void;
  onDiscard: (replacedTexts: string[]) => void;
}

/** Offers the versions of a note that lost a conflict. */
export function ReplacedTexts({
  text,
  replacedTexts,
  onRestore,
  onDiscard,
}: ReplacedTextsProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const restorableTexts = listRestorableTexts(text, replacedTexts);
  if (restorableTexts.length === 0) {
    return null;
  }

  return (
    <>
      <Notice
        tone="neutral"
        icon="time-outline"
        message={`This note was also edited on another phone. We kept ${formatCount(restorableTexts.length, 'other version')}.`}
        action={{ label: 'View', onPress: () => setIsSheetVisible(true) }}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Other versions"
        onClose={() => setIsSheetVisible(false)}
        footer={
          <Button
            label={`Discard ${formatCount(restorableTexts.length, 'other version')}`}
            icon="trash-outline"
            variant="secondary"
            onPress={() => {
              setIsSheetVisible(false);
              onDiscard(restorableTexts);
            }}
          />
        }
      >
        <View style={styles.versions}>
          <AppText variant="secondary">
            Restoring a version adds it to the end of your note.
          </AppText>
          {restorableTexts.map((replacedText, index) => {
            const restoredText = appendReplacedText(text, replacedText);
            const excessLength = restoredText.length - NOTE_MAX_LENGTH;
            return (
              <Card key={index}>
                <AppText selectable>{replacedText}</AppText>
                {excessLength > 0 ? (
                  <AppText variant="secondary" color="warning">
                    To restore this version, shorten your note by{' '}
                    {formatCount(excessLength, 'character')}.
                  </AppText>
                ) : (
                  <Button
                    label="Restore"
                    icon="arrow-undo-outline"
                    variant="secondary"
                    size="compact"
                    onPress={() => {
                      setIsSheetVisible(false);
                      onRestore(replacedText);
                    }}
                  />
                )}
              </Card>
            );
          })}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  versions: { gap: spacing.md },
});
