import { UnstyledButton } from '@mantine/core';
import type { JSX, ReactNode } from 'react';
import { NavLink } from 'react-router';

import { queryClient } from '../api/queryClient';
import { endSession } from '../api/session';
import { Icon, type IconName } from '../components/Icon';
import { Logo } from '../components/Logo';
import { confirmDiscard, hasUnsavedChanges } from '../hooks/useUnsavedChanges';
import classes from './Frame.module.css';

export interface NavigationItem {
  path: string;
  label: string;
  icon: IconName;
}

const GENERAL_ITEMS: NavigationItem[] = [
  { path: '/', label: 'All fairs', icon: 'albums-outline' },
];

async function signOut(): Promise<void> {
  if (!hasUnsavedChanges() || (await confirmDiscard())) {
    endSession();
    queryClient.clear();
  }
}

function renderLink({ path, label, icon }: NavigationItem): JSX.Element {
  return (
    <NavLink key={path} to={path} className={classes.link}>
      <Icon name={icon} size={20} />
      {label}
    </NavLink>
  );
}

interface FrameProps {
  fairItems?: NavigationItem[];
  children: ReactNode;
}

/** The sidebar, which is an icon rail on a tablet, beside the page. */
export function Frame({ fairItems = [], children }: FrameProps): JSX.Element {
  return (
    <div className={classes.frame}>
      <nav aria-label="Main" className={classes.sidebar} data-screen-only>
        <div className={classes.brand}>
          <Logo size={40} />
          <div className={classes.brandName}>
            Fair Planner
            <small>Organizer</small>
          </div>
        </div>
        {fairItems.map(renderLink)}
        {fairItems.length > 0 && <hr className={classes.divider} />}
        {GENERAL_ITEMS.map(renderLink)}
        <UnstyledButton className={classes.link} mt="auto" onClick={signOut}>
          <Icon name="log-out-outline" size={20} />
          Sign out
        </UnstyledButton>
      </nav>
      <main className={classes.main}>{children}</main>
    </div>
  );
}
