import { useNavigation } from '@react-navigation/native';

import type { Action } from '../../components/Button';
import { useActiveFair } from '../../hooks/useActiveFair';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** Returns the action of an empty list: opening the Exhibitors tab if the user has it, else going back. */
export function useBrowseAction(): Action {
  const navigation = useNavigation();
  const activeFair = useActiveFair();
  const { role } = useCurrentUser();

  if (!activeFair || role !== 'seeker') {
    return { label: 'Go back', onPress: navigation.goBack };
  }
  return {
    label: 'Browse exhibitors',
    onPress: () =>
      navigation.navigate('Tabs', { screen: 'Exhibitors' }, { pop: true }),
  };
}
