import { union, xor } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/FieldError';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { useUpdateProfile } from '../../hooks/useUpdateProfile';
import { SUBJECT_NAMES } from '../../utils/subjects';
import { shortTextSchema } from '../../utils/textSchemas';
import { spacing } from '../../utils/theme';

const INITIAL_SUBJECT_COUNT = 14;

interface SubjectSheetProps {
  isVisible: boolean;
  /** Listed before the vocabulary's other subjects. */
  fairSubjects: string[];
  onSaved: () => void;
  onClose: () => void;
}

/** Saves the selected subjects as the profile's certification area. */
export function SubjectSheet({
  isVisible,
  fairSubjects,
  onSaved,
  onClose,
}: SubjectSheetProps): ReactElement {
  const [selectedSubjects, setSelectedSubjects] = useState<string[]>([]);
  const [isExpanded, setIsExpanded] = useState(false);
  const updateProfile = useUpdateProfile(onSaved);
  const subjects = union(fairSubjects, SUBJECT_NAMES);
  const certArea = selectedSubjects.join(', ');
  const isTooLong = !shortTextSchema.safeParse(certArea).success;

  function saveSubjects(): void {
    updateProfile.mutate({ profile: { certArea } });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="What do you teach?"
      onClose={onClose}
      footer={
        <>
          {isTooLong && <FieldError message="Choose fewer subjects." />}
          <RequestErrorNotice
            error={updateProfile.error}
            onRetry={saveSubjects}
          />
          <Button
            label="Show my matches"
            isDisabled={certArea === '' || isTooLong}
            onPress={saveSubjects}
          />
        </>
      }
    >
      <AppText variant="secondary" style={styles.explanation}>
        Exhibitors that hire for your subjects come first. You can change them
        in your profile under Me.
      </AppText>
      <View role="group" aria-label="Subjects" style={styles.chips}>
        {subjects
          .slice(0, isExpanded ? undefined : INITIAL_SUBJECT_COUNT)
          .map(subject => (
            <Chip
              key={subject}
              label={subject}
              isSelected={selectedSubjects.includes(subject)}
              onPress={() =>
                setSelectedSubjects(xor(selectedSubjects, [subject]))
              }
            />
          ))}
        {!isExpanded && (
          <Button
            label="More subjects"
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
