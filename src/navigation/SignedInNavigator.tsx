import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import type { Fair, User } from '../api/types';
import { useActiveFair } from '../hooks/useActiveFair';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { NotificationHost } from '../notifications/NotificationHost';
import { ContactUsScreen } from '../screens/account/ContactUsScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { MeScreen } from '../screens/account/MeScreen';
import { NotificationsScreen } from '../screens/account/NotificationsScreen';
import { CandidateScreen } from '../screens/assessments/CandidateScreen';
import { AssessmentEditorScreen } from '../screens/assessments/editor/AssessmentEditorScreen';
import { NewAssessmentScreen } from '../screens/assessments/entry/NewAssessmentScreen';
import { RoleChoiceScreen } from '../screens/auth/RoleChoiceScreen';
import { ExhibitorDetailScreen } from '../screens/exhibitors/ExhibitorDetailScreen';
import { FairAssessmentsScreen } from '../screens/export/FairAssessmentsScreen';
import { AboutFairScreen } from '../screens/fairs/AboutFairScreen';
import { FairPickerScreen } from '../screens/fairs/FairPickerScreen';
import { BoothInterviewBanner } from '../screens/interviews/booth/BoothInterviewBanner';
import { BoothInterviewScreen } from '../screens/interviews/booth/BoothInterviewScreen';
import { InterviewOfferScreen } from '../screens/interviews/booth/InterviewOfferScreen';
import { InviteCodeScreen } from '../screens/invites/InviteCodeScreen';
import { InviteRequestScreen } from '../screens/invites/InviteRequestScreen';
import { PaperInterviewScreen } from '../screens/myDay/paper/PaperInterviewScreen';
import { SeekerBanners } from '../screens/myDay/SeekerBanners';
import { FollowUpScreen } from '../screens/notes/FollowUpScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { NotesScreen } from '../screens/notes/NotesScreen';
import { TipArticleScreen } from '../screens/tips/TipArticleScreen';
import { ROOT_SCREEN_OPTIONS, RootStack } from './RootStack';
import { TabNavigator } from './TabNavigator';
import type { PendingLink } from './usePendingLink';

type HomeRouteName = 'RoleChoice' | 'FairPicker' | 'Tabs';

function getHomeRouteName(user: User, activeFair: Fair | null): HomeRouteName {
  if (user.role === 'none') {
    return 'RoleChoice';
  }
  return activeFair ? 'Tabs' : 'FairPicker';
}

export function SignedInNavigator({
  pendingLink,
}: {
  pendingLink: PendingLink;
}): ReactElement {
  const user = useCurrentUser();
  const homeRouteName = getHomeRouteName(user, useActiveFair());

  return (
    <>
      <RootStack.Navigator screenOptions={ROOT_SCREEN_OPTIONS}>
        {/* A new navigationKey empties the stack, which then starts at the first screen listed. */}
        <RootStack.Group navigationKey={homeRouteName}>
          {homeRouteName === 'RoleChoice' && (
            <RootStack.Screen name="RoleChoice" component={RoleChoiceScreen} />
          )}
          {homeRouteName === 'Tabs' && (
            <>
              <RootStack.Screen name="Tabs">
                {() => <HomeTabs pendingLink={pendingLink} />}
              </RootStack.Screen>
              <RootStack.Screen
                name="ExhibitorDetail"
                component={ExhibitorDetailScreen}
              />
              <RootStack.Screen name="AboutFair" component={AboutFairScreen} />
              <RootStack.Screen
                name="PaperInterview"
                component={PaperInterviewScreen}
              />
              <RootStack.Screen
                name="TipArticle"
                component={TipArticleScreen}
              />
              <RootStack.Screen
                name="Notifications"
                component={NotificationsScreen}
              />
              <RootStack.Screen
                name="NewAssessment"
                component={NewAssessmentScreen}
              />
            </>
          )}
          <RootStack.Screen name="FairPicker" component={FairPickerScreen} />
          <RootStack.Screen name="Account" component={MeScreen} />
          <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
          <RootStack.Screen name="Notes" component={NotesScreen} />
          <RootStack.Screen name="NoteEditor" component={NoteEditorScreen} />
          <RootStack.Screen name="FollowUp" component={FollowUpScreen} />
          <RootStack.Screen
            name="FairAssessments"
            component={FairAssessmentsScreen}
          />
          <RootStack.Screen
            name="AssessmentEditor"
            component={AssessmentEditorScreen}
          />
          <RootStack.Screen name="Candidate" component={CandidateScreen} />
          <RootStack.Screen
            name="BoothInterview"
            component={BoothInterviewScreen}
          />
          <RootStack.Screen
            name="InterviewOffer"
            component={InterviewOfferScreen}
          />
          <RootStack.Screen name="InviteCode" component={InviteCodeScreen} />
          <RootStack.Screen
            name="InviteRequest"
            component={InviteRequestScreen}
          />
          <RootStack.Screen name="ContactUs" component={ContactUsScreen} />
        </RootStack.Group>
      </RootStack.Navigator>
      {homeRouteName === 'Tabs' && (
        <NotificationHost>
          <BoothInterviewBanner />
          {user.role === 'seeker' && <SeekerBanners />}
        </NotificationHost>
      )}
    </>
  );
}

/** Opens a pending link above the tabs, so a link waits for sign-in, role and fair. */
function HomeTabs({
  pendingLink: { params, clear },
}: {
  pendingLink: PendingLink;
}): ReactElement {
  const navigation = useNavigation();

  useEffect(() => {
    if (params) {
      clear();
      // Navigating to the focused route would only set its params, which skips its discard dialog.
      navigation.dispatch(({ routes, index }) =>
        routes[index]?.name === 'NewAssessment'
          ? StackActions.replace('NewAssessment', params)
          : CommonActions.navigate('NewAssessment', params),
      );
    }
  }, [params, clear, navigation]);

  return <TabNavigator />;
}
