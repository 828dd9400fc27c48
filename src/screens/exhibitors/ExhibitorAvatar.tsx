import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import { useMediaUri } from '../../hooks/useMediaUri';

interface ExhibitorAvatarProps {
  exhibitor: ExhibitorListing;
  size?: number;
}

export function ExhibitorAvatar({
  exhibitor,
  size,
}: ExhibitorAvatarProps): ReactElement {
  const logoUri = useMediaUri(exhibitor.logoUrl);
  return <Avatar name={exhibitor.name} imageUri={logoUri} size={size} />;
}
