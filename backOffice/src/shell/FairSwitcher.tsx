import { Button, Group, Menu, Text } from '@mantine/core';
import type { JSX } from 'react';
import { Link, useMatch } from 'react-router';

import type { Fair } from '../api/types';
import { FairStatusBadge } from '../components/FairStatusBadge';
import { Icon } from '../components/Icon';
import { formatDate } from '../utils/format';

interface FairSwitcherProps {
  fairs: Fair[];
  currentFair: Fair;
}

/** Opens the current section of another fair. */
export function FairSwitcher({
  fairs,
  currentFair,
}: FairSwitcherProps): JSX.Element {
  const section = useMatch('/fairs/:fairId/:section/*')?.params.section ?? '';
  return (
    <Group gap={4} mt={-14} wrap="nowrap" data-screen-only>
      <Menu
        position="bottom-start"
        width={340}
        withinPortal={false}
        menuItemTabIndex={0}
      >
        <Menu.Target>
          <Button
            variant="subtle"
            px="xs"
            ml={-11}
            fz={14}
            aria-label={`${currentFair.name}, switch fair`}
            rightSection={<Icon name="chevron-down" size={14} />}
          >
            <Text span inherit truncate lh={1.5}>
              {currentFair.name} ·{' '}
              {formatDate(currentFair.startsAt, currentFair.timeZone)}
            </Text>
          </Button>
        </Menu.Target>
        <Menu.Dropdown mah="70vh" style={{ overflowY: 'auto' }}>
          {fairs.toReversed().map(fair => (
            <Menu.Item
              key={fair.id}
              component={Link}
              to={`/fairs/${fair.id}/${section}`}
              rightSection={
                fair.id === currentFair.id && <Icon name="checkmark" />
              }
            >
              <Text fw={600}>{fair.name}</Text>
              <Text size="sm" c="dimmed">
                {formatDate(fair.startsAt, fair.timeZone)} · {fair.city}
              </Text>
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
      <FairStatusBadge fair={currentFair} />
    </Group>
  );
}
