import { Button, Card } from '@mantine/core';
import type { JSX } from 'react';
import { Link } from 'react-router';

import { EmptyState } from '../components/EmptyState';
import { PageHeader } from '../components/PageHeader';

export function NotFoundPage(): JSX.Element {
  return (
    <>
      <PageHeader title="Not found" />
      <Card>
        <EmptyState
          icon="compass-outline"
          title="There's nothing at this address"
          message="The link may be incomplete, or meant for another server."
          action={
            <Button component={Link} to="/">
              See all fairs
            </Button>
          }
        />
      </Card>
    </>
  );
}
