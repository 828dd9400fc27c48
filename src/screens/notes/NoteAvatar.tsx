import type { ReactElement } from 'react';

import type { ExhibitorSummary } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useExhibitorDetail } from '../exhibitors/useExhibitorDetail';

/** A note stores no logo, so an exhibitor that is not in the local catalog gets a monogram. */
export function NoteAvatar({
  exhibitor,
}: {
  exhibitor: ExhibitorSummary;
}): ReactElement {
  const { data: detail } = useExhibitorDetail(exhibitor.id);
  const logoUri = useMediaUri(detail?.logoUrl ?? null);
  return <Avatar name={exhibitor.name} imageUri={logoUri} size={44} />;
}
