import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import type { ExhibitorListing } from '../../db/exhibitorListing';
import { useLogoUri } from '../../hooks/useLogoUri';

interface ExhibitorAvatarProps {
  exhibitor: ExhibitorListing;
  size?: number;
}

export function ExhibitorAvatar({
  exhibitor,
  size,
}: ExhibitorAvatarProps): ReactElement {
  const logoUri = useLogoUri(exhibitor.id);
  return <Avatar name={exhibitor.name} imageUri={logoUri} size={size} />;
}
