import { Box, Button, Card, Group, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { range } from 'es-toolkit/math';
import type { JSX, ReactNode } from 'react';

import { getErrorMessage } from '../api/ApiError';
import { Callout } from './Callout';
import { EmptyState } from './EmptyState';

const SKELETON_ROW_COUNT = 5;

export function ListSkeleton(): JSX.Element {
  return (
    <Card>
      <Stack gap="lg">
        {range(SKELETON_ROW_COUNT).map(index => (
          <Group key={index}>
            <Skeleton width={44} height={44} />
            <Stack flex={1} gap="xs">
              <Skeleton height={14} width="40%" />
              <Skeleton height={10} width="65%" />
            </Stack>
          </Group>
        ))}
      </Stack>
    </Card>
  );
}

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`. A failed reload keeps the content mounted. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>): JSX.Element {
  const retryButton = (
    <Button variant="default" onClick={() => query.refetch()}>
      Try again
    </Button>
  );
  if (query.isPending) {
    return (
      <div role="status" aria-label="Loading">
        {skeleton}
      </div>
    );
  }
  if (query.isLoadingError) {
    return (
      <Card role="alert">
        <EmptyState
          icon="cloud-offline-outline"
          tone="danger"
          title="This didn't load"
          message={getErrorMessage(query.error)}
          action={retryButton}
        />
      </Card>
    );
  }
  return (
    <>
      {query.isRefetchError && (
        <Box mb="md" data-screen-only>
          <Callout tone="warning" action={retryButton}>
            This may be out of date. {getErrorMessage(query.error)}
          </Callout>
        </Box>
      )}
      {children(query.data)}
    </>
  );
}
