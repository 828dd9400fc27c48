import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';

import { useRequiredActiveFair } from '../../hooks/useActiveFair';
import { useNow } from '../../hooks/useNow';
import { formatCount } from '../../utils/formatCount';
import {
  hasInterviewUpdate,
  hasRejectedEdit,
  isOpenOffer,
} from './seekerSchedule';
import { useFavoriteChanges, useSeekerInterviews } from './useMyDayQueries';

/** The tab's badge counts the offers that await an answer, or else is a dot for updates. */
export function useMyDayTabOptions(): BottomTabNavigationOptions {
  const now = useNow();
  const { data: entries = [] } = useSeekerInterviews(
    useRequiredActiveFair().id,
  );
  const favoriteChanges = useFavoriteChanges();

  const offerCount = entries.filter(entry => isOpenOffer(entry, now)).length;
  if (offerCount > 0) {
    return {
      tabBarBadge: offerCount,
      tabBarAccessibilityLabel: `My Day, ${formatCount(offerCount, 'offer')} to answer`,
    };
  }
  const hasUpdates =
    favoriteChanges.length > 0 ||
    entries.some(
      entry => hasInterviewUpdate(entry, now) || hasRejectedEdit(entry),
    );
  return hasUpdates
    ? { tabBarBadge: '', tabBarAccessibilityLabel: 'My Day, has updates' }
    : {};
}
