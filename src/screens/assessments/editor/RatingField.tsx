import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { FieldError } from '../../../components/FieldError';
import { Touchable } from '../../../components/Touchable';
import type {
  AssessmentContent,
  AssessmentDraftContent,
} from '../../../db/assessmentContent';
import { colors, radii, spacing } from '../../../utils/theme';
import {
  RATING_ANCHORS,
  RATING_LABELS,
  type RatingName,
} from '../assessmentLabels';
import { RATING_VALUES } from '../assessmentSchema';

// Five words share one row.
const MAX_ANCHOR_FONT_SCALE = 1.1;

interface RatingFieldProps {
  control: Control<AssessmentDraftContent, unknown, AssessmentContent>;
  name: RatingName;
}

export function RatingField({ control, name }: RatingFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const label = RATING_LABELS[name];
  const isRequired = name === 'overall';
  const selectedRating = field.value ?? 0;

  function selectRating(rating: number): void {
    const isCleared = !isRequired && rating === selectedRating;
    field.onChange(isCleared ? null : rating);
  }

  return (
    <View style={styles.field}>
      <AppText variant="row" color="heading">
        {label}
        {isRequired && <AppText variant="secondary"> · required</AppText>}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {RATING_VALUES.map(rating => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={`${label} ${rating} of 5`}
            accessibilityHint={RATING_ANCHORS[rating]}
            aria-checked={rating === selectedRating}
            onPress={() => selectRating(rating)}
            style={[
              styles.option,
              fieldState.invalid && styles.invalidOption,
              rating < selectedRating && styles.lowerOption,
              rating === selectedRating && styles.selectedOption,
            ]}
          >
            <AppText
              variant="button"
              color={rating === selectedRating ? 'onPrimary' : 'body'}
            >
              {rating}
            </AppText>
            <AppText
              variant="tab"
              color={rating === selectedRating ? 'onPrimary' : 'body'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_ANCHOR_FONT_SCALE}
            >
              {RATING_ANCHORS[rating]}
            </AppText>
          </Touchable>
        ))}
      </View>
      {fieldState.error?.message && (
        <FieldError message={fieldState.error.message} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flex: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  invalidOption: { borderColor: colors.danger },
  lowerOption: { borderColor: colors.tint, backgroundColor: colors.tint },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
});
