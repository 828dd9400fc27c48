import type { ComponentType } from 'react';

import { ExhibitorsPage } from './pages/exhibitors/ExhibitorsPage';
import { FloorPlanPage } from './pages/floorPlan/FloorPlanPage';
import { OverviewPage } from './pages/overview/OverviewPage';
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
];
