import { Button, Center } from '@mantine/core';
import type { JSX } from 'react';

import { EmptyState } from '../components/EmptyState';

export function CrashPage(): JSX.Element {
  return (
    <Center component="main" mih="100vh">
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Everything you saved is on the server."
        action={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </Center>
  );
}
