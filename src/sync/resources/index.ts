import type { SyncResource } from '../engine/syncResource';
import { accountResource } from './account';
import { assessmentResource } from './assessments';
import {
  catalogResource,
  hallImageResource,
  logoResource,
  tipResource,
} from './catalog';
import { fairResource } from './fairs';
import { favoriteResource } from './favorites';
import { formerMembershipResource } from './formerMemberships';
import { formerBoothInterviewResource, interviewResource } from './interviews';
import { noteResource } from './notes';
import { notificationReadResource } from './notificationReads';
import { tokenResource } from './token';
import { visitResource } from './visits';

/** The account is first: after a restore, the server needs it before any other row. */
export const syncResources: SyncResource[] = [
  accountResource,
  tokenResource,
  fairResource,
  catalogResource,
  tipResource,
  logoResource,
  hallImageResource,
  favoriteResource,
  noteResource,
  visitResource,
  notificationReadResource,
  assessmentResource,
  formerMembershipResource,
  interviewResource,
  formerBoothInterviewResource,
];
