import type { components } from './schema';

type Schemas = components['schemas'];

export type User = Schemas['UserPublic'];
export type UserUpdate = Schemas['UserUpdate'];
export type CodeDelivery = Schemas['CodeDelivery'];
export type SignInResponse = Schemas['SignInResponse'];
export type Membership = User['memberships'][number];
export type SeekerProfile = NonNullable<User['profile']>;
export type Fair = Schemas['FairPublic'];
export type Exhibitor = Schemas['ExhibitorPublic'];
export type GradeLevel = Exhibitor['gradeLevels'][number];
export type Booth = Schemas['BoothPublic'];
export type FloorPlan = Schemas['FloorPlanPublic'];
export type Tip = Schemas['TipPublic'];
export type Logo = Schemas['LogoPublic'];
export type Favorite = Schemas['FavoritePublic'];
export type FavoriteWrite = Schemas['FavoriteWrite'];
export type Note = Schemas['NotePublic'];
export type NoteWrite = Schemas['NoteWrite'];
export type ExhibitorSummary = Note['exhibitor'];
export type Visit = Schemas['VisitPublic'];
export type VisitWrite = Schemas['VisitWrite'];
export type Assessment = Schemas['AssessmentPublic'];
export type AssessmentInput = Schemas['AssessmentWrite'];
export type Seeker = Schemas['SeekerPublic'];
export type Interview = Schemas['InterviewPublic'];
export type InterviewWrite = Schemas['InterviewWrite'];
export type Interviewer = Schemas['Interviewer'];
export type Notification = Schemas['NotificationPublic'];
export type NotificationDelta = Schemas['NotificationDelta'];
export type NotificationRead = Schemas['NotificationReadItem'];
export type OpenInvite = Schemas['OpenInvite'];
export type InviteRedemption = Partial<Schemas['MembershipCreate']>;
export type JoinedUser = Schemas['JoinedUser'];
export type InviteRequest = Schemas['OwnInviteRequest'];
export type InviteRequestReceipt = Schemas['InviteRequestReceipt'];
export type InviteRequestInput = Schemas['InviteRequestCreate'];

// OpenAPI has no generics, so the two envelopes are declared here.

export interface Delta<TItem> {
  items: TItem[];
  deletedIds: string[];
  cursor: string;
  isSnapshot: boolean;
}

export interface BatchResult<TItem> {
  id: string;
  status: 'accepted' | 'rejected';
  item: TItem | null;
  errorCode: string | null;
  detail: string | null;
}
