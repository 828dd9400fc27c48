import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '../components/Icon';
import { useRequiredActiveFair } from '../hooks/useActiveFair';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { MeScreen } from '../screens/account/MeScreen';
import { AssessmentsScreen } from '../screens/assessments/AssessmentsScreen';
import { ExhibitorsScreen } from '../screens/exhibitors/ExhibitorsScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { FloorPlanScreen } from '../screens/floorPlan/FloorPlanScreen';
import { MyDayScreen } from '../screens/myDay/MyDayScreen';
import { useMyDayTabOptions } from '../screens/myDay/useMyDayTabOptions';
import { TipsScreen } from '../screens/tips/TipsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function defineTab(
  title: string,
  icon: IconName,
  focusedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? focusedIcon : icon}
        size={size}
        color={focused ? 'primary' : 'secondary'}
      />
    ),
  };
}

const TAB_OPTIONS: Record<keyof TabParamList, BottomTabNavigationOptions> = {
  MyDay: defineTab('My Day', 'today-outline', 'today'),
  // The labels with a `minWidth` need more than a fifth of the bar on a small phone.
  Exhibitors: {
    ...defineTab('Exhibitors', 'school-outline', 'school'),
    tabBarItemStyle: { minWidth: 68 },
  },
  Assessments: {
    ...defineTab('Assessments', 'clipboard-outline', 'clipboard'),
    tabBarItemStyle: { minWidth: 82 },
  },
  Export: defineTab('Export', 'share-outline', 'share'),
  FloorPlan: {
    ...defineTab('Floor Plan', 'map-outline', 'map'),
    tabBarItemStyle: { minWidth: 68 },
  },
  Tips: defineTab('Tips', 'bulb-outline', 'bulb'),
  Me: defineTab('Me', 'person-outline', 'person'),
};

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const { role } = useCurrentUser();
  const fair = useRequiredActiveFair();
  const myDayOptions = useMyDayTabOptions();

  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        ...TAB_OPTIONS[route.name],
      })}
    >
      {/* A new navigationKey resets the tabs, so no search, filter or zoom carries over to another fair or role. */}
      <Tab.Group navigationKey={`${fair.id}:${role}`}>
        {role === 'recruiter' ? (
          <>
            <Tab.Screen name="Assessments" component={AssessmentsScreen} />
            <Tab.Screen name="Export" component={ExportScreen} />
          </>
        ) : (
          <>
            <Tab.Screen name="Exhibitors" component={ExhibitorsScreen} />
            <Tab.Screen
              name="MyDay"
              component={MyDayScreen}
              options={myDayOptions}
            />
          </>
        )}
        <Tab.Screen name="FloorPlan" component={FloorPlanScreen} />
        <Tab.Screen name="Tips" component={TipsScreen} />
        <Tab.Screen name="Me" component={MeScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
