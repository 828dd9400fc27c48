import { Image } from '@mantine/core';
import type { JSX } from 'react';

import logoUrl from '../theme/logo.svg';

export function Logo({ size }: { size: number }): JSX.Element {
  return <Image src={logoUrl} alt="" w={size} h={size} flex="none" />;
}
