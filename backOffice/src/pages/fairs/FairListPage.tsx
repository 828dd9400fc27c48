import { Button, Card, SimpleGrid, Stack, Title } from '@mantine/core';
import { partition } from 'es-toolkit/array';
import { type JSX, type ReactNode, useState } from 'react';

import type { Fair } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { useFairs } from '../../hooks/useFair';
import { NewFairDialog } from '../details/NewFairDialog';
import { FairCard } from './FairCard';

function FairSection({
  title,
  fairs,
}: {
  title: string;
  fairs: Fair[];
}): ReactNode {
  return (
    fairs.length > 0 && (
      <Stack component="section" aria-label={title} gap="sm" mb="xl">
        <Title order={2}>{title}</Title>
        <SimpleGrid minColWidth="min(24rem, 100%)">
          {fairs.map(fair => (
            <FairCard key={fair.id} fair={fair} />
          ))}
        </SimpleGrid>
      </Stack>
    )
  );
}

function FairList({ fairs }: { fairs: Fair[] }): JSX.Element {
  if (fairs.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="calendar-outline"
          title="No fairs yet"
          message="Start with a name, a date and a venue. Nobody sees a fair until you publish it."
        />
      </Card>
    );
  }
  const [pastFairs, upcomingFairs] = partition(
    fairs,
    fair => new Date(fair.endsAt) < new Date(),
  );
  return (
    <>
      <FairSection title="Upcoming" fairs={upcomingFairs} />
      <FairSection title="Past" fairs={pastFairs.toReversed()} />
    </>
  );
}

export function FairListPage(): JSX.Element {
  const fairsQuery = useFairs();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <PageHeader
        title="Fairs"
        description="Choose a fair to prepare, run or review."
        actions={
          <Button
            leftSection={<Icon name="add" />}
            onClick={() => setIsCreating(true)}
          >
            New fair
          </Button>
        }
      />
      <QueryContent query={fairsQuery}>
        {fairs => <FairList fairs={fairs} />}
      </QueryContent>
      {isCreating && <NewFairDialog onClose={() => setIsCreating(false)} />}
    </>
  );
}
