/* eslint-disable @typescript-eslint/consistent-type-definitions -- React Navigation requires a type alias as a param list. */
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Interview } from '../api/types';
import type { AssessLinkParams } from '../utils/profileCode';

export type CodeEntryMethod = 'scan' | 'type';

export type Interviewee = Pick<
  Interview,
  'seekerCode' | 'candidateName' | 'assessmentId'
>;

export type TabParamList = {
  Exhibitors: undefined;
  Assessments: { showsAgenda?: boolean } | undefined;
  /** A new `scrollResetKey` returns the screen to its top. */
  MyDay: { scrollResetKey: string } | undefined;
  Export: undefined;
  FloorPlan: { boothId?: string } | undefined;
  Tips: undefined;
  Me: undefined;
};

export type RootStackParamList = {
  /** `inviteEmail` prefills the address. */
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
    | (Partial<AssessLinkParams> & {
        entryMethod?: CodeEntryMethod;
        /** The code that was just saved, which may still be in front of the camera. */
        previousProfileCode?: string;
        /** The user has chosen to stay at the active fair. */
        isFairConfirmed?: boolean;
      })
    | undefined;
  /** `entryMethod` is set when New assessment opened the editor. */
  AssessmentEditor: { assessmentId: string; entryMethod?: CodeEntryMethod };
  BoothInterview: { fairId: string; interviewId: string };
  /** Creates the interview if the phone has none with `interviewId`. */
  InterviewOffer: {
    fairId: string;
    interviewId: string;
    interviewee: Interviewee;
    slotIndex?: number;
  };
  /** The candidate whom any of `assessmentIds` is about. */
  Candidate: { fairId: string; assessmentIds: string[] };
  FairAssessments: { fairId: string };
  AboutFair: undefined;
  /** With no params, it adds an interview. */
  PaperInterview: { interviewId: string } | undefined;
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
