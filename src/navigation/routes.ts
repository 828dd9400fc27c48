/* eslint-disable @typescript-eslint/consistent-type-definitions -- React Navigation requires a type alias as a param list. */
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Exhibitors: undefined;
  Assessments: undefined;
  Export: undefined;
  FloorPlan: { boothId?: string } | undefined;
  Tips: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  /** `inviteEmail` prefills the address and shows the invite code field. */
  Login: { inviteEmail: string } | undefined;
  /** `deliveryId` is set when the code was queued rather than sent. */
  VerifyCode: { email: string; inviteCode?: string; deliveryId?: string };
  RoleChoice: undefined;
  FairPicker: undefined;
  InviteRequest: undefined;
  InviteCode: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ExhibitorDetail: { exhibitorId: string };
  NewAssessment:
    { profileCode?: string; name?: string; fairId?: string } | undefined;
  AssessmentEditor: { assessmentId: string };
  FairAssessments: { fairId: string };
  TipArticle: { tipId: string };
  Account: undefined;
  EditProfile: undefined;
  ContactUs: undefined;
  Notifications: undefined;
  Notes: undefined;
  FollowUp: undefined;
  NoteEditor: { exhibitorId: string };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

export type TabScreenProps<RouteName extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, RouteName>,
    NativeStackScreenProps<RootStackParamList>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
