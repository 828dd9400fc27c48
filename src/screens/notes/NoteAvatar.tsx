import type { ReactElement } from 'react';

import type { ExhibitorSummary } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { useLogoUri } from '../../hooks/useLogoUri';

export function NoteAvatar({
  exhibitor,
}: {
  exhibitor: ExhibitorSummary;
}): ReactElement {
  const logoUri = useLogoUri(exhibitor.id);
  return <Avatar name={exhibitor.name} imageUri={logoUri} size={44} />;
}
