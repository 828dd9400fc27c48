import { intersection, xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { GradeLevel } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { FormTextField } from '../../components/FormTextField';
import { GRADE_LEVELS } from '../../utils/gradeLevels';
import { spacing } from '../../utils/theme';
import { useCatalogOverview } from '../exhibitors/useCatalogOverview';
import type { ProfileFormInput, ProfileFormOutput } from './profileSchema';
import { suggestSubjects } from './subjectSuggestions';

interface SeekerProfileFieldsProps {
  control: Control<ProfileFormInput, unknown, ProfileFormOutput>;
}

export function SeekerProfileFields({
  control,
}: SeekerProfileFieldsProps): ReactElement {
  return (
    <>
      <CertAreaField control={control} />
      <GradePrefsField control={control} />
      <FormTextField
        control={control}
        name="resumeUrl"
        label="Résumé link"
        placeholder="example.com/resume"
        hint="Check that anyone with the link can view it."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="university"
        label="University (optional)"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="phone"
        label="Phone (optional)"
        hint="Recruiters who get your code can call you."
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

function CertAreaField({ control }: SeekerProfileFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'certArea' });
  const fairSubjects = useCatalogOverview().data?.facetValues.subjects ?? [];
  const suggestions = suggestSubjects(fairSubjects, field.value);

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="certArea"
        label="Certification area"
        placeholder="Math, Science"
        hint="Used to mark your good matches."
      />
      {suggestions.length > 0 && (
        <View
          role="group"
          aria-label="Subjects at this fair"
          style={styles.chips}
        >
          {suggestions.map(({ subject, certArea }) => (
            <Chip
              key={subject}
              label={subject}
              onPress={() => field.onChange(certArea)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

function GradePrefsField({ control }: SeekerProfileFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'gradePrefs' });

  function toggleGradeLevel(level: GradeLevel): void {
    // `intersection` keeps the order of GRADE_LEVELS.
    field.onChange(intersection(GRADE_LEVELS, xor(field.value, [level])));
  }

  return (
    <View role="group" aria-label="Grade preference" style={styles.field}>
      <AppText variant="label" style={styles.label}>
        Grade preference
      </AppText>
      <View style={styles.chips}>
        {GRADE_LEVELS.map(level => (
          <Chip
            key={level}
            label={level}
            icon={field.value.includes(level) ? 'checkmark' : undefined}
            isSelected={field.value.includes(level)}
            onPress={() => toggleGradeLevel(level)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  label: { paddingHorizontal: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
