import { useNavigation } from '@react-navigation/native';

/** Returns to the tabs and centers the floor plan on a booth. */
export function useShowOnMap(): (boothId: string) => void {
  const navigation = useNavigation();
  return boothId =>
    navigation.navigate(
      'Tabs',
      { screen: 'FloorPlan', params: { boothId } },
      { pop: true },
    );
}
