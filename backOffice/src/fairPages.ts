import type { ComponentType } from 'react';

import { DetailsPage } from './pages/details/DetailsPage';
import { ExhibitorsPage } from './pages/exhibitors/ExhibitorsPage';
import { FloorPlanPage } from './pages/floorPlan/FloorPlanPage';
import { InboxPage } from './pages/inbox/InboxPage';
import { NotificationsPage } from './pages/notifications/NotificationsPage';
import { OverviewPage } from './pages/overview/OverviewPage';
import { RecruitersPage } from './pages/recruiters/RecruitersPage';
import { ReportPage } from './pages/report/ReportPage';
import { TipsPage } from './pages/tips/TipsPage';
import type { NavigationItem } from './shell/Frame';

interface FairPage extends NavigationItem {
  Component: ComponentType;
}

/** The pages under `/fairs/:fairId`, in sidebar order. */
export const FAIR_PAGES: FairPage[] = [
  {
    path: 'overview',
    label: 'Overview',
    icon: 'grid-outline',
    Component: OverviewPage,
  },
  {
    path: 'details',
    label: 'Details',
    icon: 'document-text-outline',
    Component: DetailsPage,
  },
  {
    path: 'exhibitors',
    label: 'Exhibitors',
    icon: 'business-outline',
    Component: ExhibitorsPage,
  },
  {
    path: 'floor-plan',
    label: 'Floor plan',
    icon: 'map-outline',
    Component: FloorPlanPage,
  },
  {
    path: 'recruiters',
    label: 'Recruiters',
    icon: 'people-outline',
    Component: RecruitersPage,
  },
  {
    path: 'notifications',
    label: 'Notifications',
    icon: 'megaphone-outline',
    Component: NotificationsPage,
  },
  { path: 'tips', label: 'Tips', icon: 'bulb-outline', Component: TipsPage },
  { path: 'inbox', label: 'Inbox', icon: 'mail-outline', Component: InboxPage },
  {
    path: 'report',
    label: 'Report',
    icon: 'bar-chart-outline',
    Component: ReportPage,
  },
];
