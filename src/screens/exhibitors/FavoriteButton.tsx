import type { ReactElement } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import { durations } from '../../utils/theme';
import { useExhibitorToggles } from './useExhibitorToggles';

interface FavoriteButtonProps {
  exhibitor: ExhibitorListing;
  variant: 'plain' | 'raised';
  /** Set where removing the star removes the row. */
  offersUndo?: boolean;
  undoOffset?: number;
}

const PEAK_SCALE = 1.3;

export function FavoriteButton({
  exhibitor,
  variant,
  offersUndo,
  undoOffset,
}: FavoriteButtonProps): ReactElement {
  const { toggleFavorite } = useExhibitorToggles(exhibitor, {
    offersUndo,
    undoOffset,
  });
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  // The animation follows the press and not `isFavorite`, which also changes when a list recycles the row.
  function handlePress(): void {
    if (!exhibitor.isFavorite) {
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, { duration: durations.fast }),
          withTiming(1, { duration: durations.normal }),
        ),
      );
    }
    toggleFavorite();
  }

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={exhibitor.isFavorite ? 'star' : 'star-outline'}
        label={`Favorite ${exhibitor.name}`}
        variant={variant}
        color={exhibitor.isFavorite ? 'star' : 'controlBorder'}
        isChecked={exhibitor.isFavorite}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
