import type { JSX } from 'react';

import { getMediaUrl } from '../../api/client';
import { Icon } from '../../components/Icon';
import classes from './ExhibitorLogo.module.css';

export function ExhibitorLogo({ url }: { url: string | null }): JSX.Element {
  return url ? (
    <img
      className={classes.logo}
      src={getMediaUrl(url)}
      alt=""
      loading="lazy"
    />
  ) : (
    <span className={classes.placeholder}>
      <Icon name="business-outline" />
    </span>
  );
}
