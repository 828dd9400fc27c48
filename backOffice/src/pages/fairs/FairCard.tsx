import { Box, Card, Group, Text, Title } from '@mantine/core';
import type { JSX } from 'react';
import { Link } from 'react-router';

import type { Fair } from '../../api/types';
import { FairStatusBadge } from '../../components/FairStatusBadge';
import { formatTimeRange } from '../../utils/format';
import classes from './FairCard.module.css';

export function FairCard({ fair }: { fair: Fair }): JSX.Element {
  const formatStart = (options: Intl.DateTimeFormatOptions): string =>
    new Date(fair.startsAt).toLocaleDateString('en-US', {
      ...options,
      timeZone: fair.timeZone,
    });
  return (
    <Card component={Link} to={`/fairs/${fair.id}`} className={classes.card}>
      <Group wrap="nowrap" align="flex-start">
        <div className={classes.date} aria-hidden>
          {formatStart({ month: 'short' })}
          <strong>{formatStart({ day: 'numeric' })}</strong>
        </div>
        <Box flex={1} miw={0}>
          <Group
            justify="space-between"
            align="flex-start"
            wrap="nowrap"
            gap="xs"
            mb={2}
          >
            <Title order={3} miw={0}>
              {fair.name}
            </Title>
            <FairStatusBadge fair={fair} />
          </Group>
          <Text size="sm">{formatTimeRange(fair)}</Text>
          <Text size="sm" c="dimmed">
            {fair.venue}, {fair.city}
          </Text>
        </Box>
      </Group>
    </Card>
  );
}
