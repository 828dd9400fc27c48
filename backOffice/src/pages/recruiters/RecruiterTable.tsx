import { Table, Text } from '@mantine/core';
import type { JSX } from 'react';

import { StatusBadge } from '../../components/StatusBadge';
import { colors, type Tone } from '../../theme/values';
import { RecruiterActions } from './RecruiterActions';
import type { Recruiter } from './recruiterApi';
import classes from './RecruiterTable.module.css';

const STATUS_BADGES: Record<
  Recruiter['status'],
  { label: string; tone: Tone }
> = {
  sending: { label: 'Sending', tone: 'warning' },
  invited: { label: 'Invited', tone: 'primary' },
  bounced: { label: 'Bounced', tone: 'danger' },
  joined: { label: 'Joined', tone: 'match' },
  revoked: { label: 'Revoked', tone: 'neutral' },
};

interface RecruiterTableProps {
  recruiters: Recruiter[];
  onReinvite: (recruiter: Recruiter) => void;
}

export function RecruiterTable({
  recruiters,
  onReinvite,
}: RecruiterTableProps): JSX.Element {
  return (
    <Table
      aria-label="Recruiters"
      className={classes.table}
      horizontalSpacing="md"
    >
      <Table.Thead>
        <Table.Tr>
          <Table.Th>Recruiter</Table.Th>
          <Table.Th w="25%">Exhibitor</Table.Th>
          <Table.Th className={classes.statusColumn}>Status</Table.Th>
          <Table.Th className={classes.actionColumn} ta="right">
            Actions
          </Table.Th>
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {recruiters.map(recruiter => (
          <Table.Tr key={recruiter.inviteCodeId ?? recruiter.membershipId}>
            <RecruiterCells recruiter={recruiter} />
            <Table.Td pl={0} pr="xs">
              <RecruiterActions recruiter={recruiter} onReinvite={onReinvite} />
            </Table.Td>
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function Detail({ children }: { children: string }): JSX.Element {
  return (
    <Text size="sm" c="dimmed">
      {children}
    </Text>
  );
}

function RecruiterCells({ recruiter }: { recruiter: Recruiter }): JSX.Element {
  const { name, email, accountEmail, mailError, status } = recruiter;
  const { label, tone } = STATUS_BADGES[status];
  return (
    <>
      <Table.Td>
        <Text fw={600} c={colors.heading}>
          {name || email}
        </Text>
        {name && <Detail>{email}</Detail>}
        {accountEmail && accountEmail !== email && (
          <Detail>{`Joined as ${accountEmail}`}</Detail>
        )}
        {status === 'bounced' && mailError && (
          <Text size="sm" c={colors.danger}>
            {`Not delivered. Their mail server said: ${mailError}`}
          </Text>
        )}
      </Table.Td>
      <Table.Td>
        {recruiter.exhibitorName}
        {recruiter.isExhibitorWithdrawn && <Detail>No-show</Detail>}
      </Table.Td>
      <Table.Td>
        <StatusBadge tone={tone}>{label}</StatusBadge>
      </Table.Td>
    </>
  );
}
