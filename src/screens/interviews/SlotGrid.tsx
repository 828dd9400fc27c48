import { groupBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinDetails } from '../../utils/joinDetails';
import { type ColorName, colors, radii, spacing } from '../../utils/theme';
import { getSlotTimes, type Slot } from './interviewSlots';
import { formatInterviewDay, formatSlotTime } from './interviewTimes';

const CELL_PADDING = 3;

export interface SlotConflict {
  /** One or two words, shown below the time. */
  label: string;
  /** False leaves the slot selectable. */
  isBlocking: boolean;
}

interface SlotGridProps {
  slots: Slot[];
  timeZone: string;
  selectedIndex: number | null;
  /** The slot that a move starts from. */
  currentIndex?: number;
  getConflict: (slot: Slot) => SlotConflict | null;
  onSelect: (slot: Slot) => void;
}

/** A single choice among `slots`, by day. It does not scroll by itself. */
export function SlotGrid({
  slots,
  timeZone,
  selectedIndex,
  currentIndex,
  getConflict,
  onSelect,
}: SlotGridProps): ReactElement {
  const width = useIsLargeText() ? '50%' : '33.33%';
  const slotsByDay = groupBy(slots, slot =>
    formatInterviewDay(getSlotTimes(slot).startsAt, timeZone),
  );

  return (
    <View style={styles.days}>
      {Object.entries(slotsByDay).map(([day, daySlots]) => (
        <View key={day} style={styles.day}>
          <AppText variant="overline">{day}</AppText>
          <View role="radiogroup" aria-label={day} style={styles.grid}>
            {daySlots.map(slot => (
              <View key={slot.index} style={[styles.cell, { width }]}>
                <SlotButton
                  time={formatSlotTime(getSlotTimes(slot).startsAt, timeZone)}
                  conflict={getConflict(slot)}
                  isCurrent={slot.index === currentIndex}
                  isSelected={slot.index === selectedIndex}
                  onPress={() => onSelect(slot)}
                />
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

type Appearance = 'free' | 'selected' | 'warning' | 'blocked';

const TEXT_COLORS: Record<Appearance, ColorName> = {
  free: 'heading',
  selected: 'onPrimary',
  warning: 'warning',
  blocked: 'secondary',
};

function getAppearance(
  conflict: SlotConflict | null,
  isSelected: boolean,
): Appearance {
  if (conflict?.isBlocking) {
    return 'blocked';
  }
  if (isSelected) {
    return 'selected';
  }
  return conflict ? 'warning' : 'free';
}

interface SlotButtonProps {
  time: string;
  conflict: SlotConflict | null;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function SlotButton({
  time,
  conflict,
  isCurrent,
  isSelected,
  onPress,
}: SlotButtonProps): ReactElement {
  const appearance = getAppearance(conflict, isSelected);
  const color = TEXT_COLORS[appearance];
  const label = conflict?.label ?? (isCurrent ? 'Current slot' : null);

  return (
    <Touchable
      role="radio"
      aria-label={joinDetails(time, label)}
      aria-checked={appearance === 'selected'}
      disabled={appearance === 'blocked'}
      onPress={onPress}
      style={[styles.slot, styles[appearance]]}
    >
      <AppText
        variant="label"
        color={color}
        align="center"
        style={appearance === 'blocked' && styles.strikethrough}
      >
        {time}
      </AppText>
      {label && (
        <AppText variant="tab" color={color} align="center">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  days: { gap: spacing.md },
  day: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  slot: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  free: { borderColor: colors.fieldBorder, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  warning: {
    borderColor: colors.warningBackground,
    backgroundColor: colors.warningBackground,
  },
  blocked: {
    borderColor: colors.neutralBackground,
    backgroundColor: colors.neutralBackground,
  },
  strikethrough: { textDecorationLine: 'line-through' },
});
