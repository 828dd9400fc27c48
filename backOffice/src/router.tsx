import { createHashRouter, Navigate, Outlet } from 'react-router';

import { FAIR_PAGES } from './fairPages';
import { FairListPage } from './pages/fairs/FairListPage';
import { CrashPage } from './shell/CrashPage';
import { FairLayout } from './shell/FairLayout';
import { Frame } from './shell/Frame';
import { NotFoundPage } from './shell/NotFoundPage';
import { RootLayout } from './shell/RootLayout';

// Routes live in the fragment, so that the server needs no fallback to index.html.
export const router = createHashRouter([
  {
    Component: RootLayout,
    ErrorBoundary: CrashPage,
    children: [
      {
        element: (
          <Frame>
            <Outlet />
          </Frame>
        ),
        children: [
          { index: true, Component: FairListPage },
          { path: '*', Component: NotFoundPage },
        ],
      },
      {
        path: 'fairs/:fairId',
        element: <FairLayout items={FAIR_PAGES} />,
        children: [
          { index: true, element: <Navigate to="overview" replace /> },
          ...FAIR_PAGES.map(({ path, Component }) => ({
            path: `${path}/*`,
            Component,
          })),
        ],
      },
    ],
  },
]);
