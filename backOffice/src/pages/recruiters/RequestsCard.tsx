import { Box, Button, Divider, Group, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Fragment, type JSX, useState } from 'react';

import { api } from '../../api/client';
import type { Schemas } from '../../api/types';
import { confirmAction } from '../../components/ConfirmDialog';
import { showErrorNotice, showNotice } from '../../components/Notices';
import { SectionCard } from '../../components/SectionCard';
import { colors } from '../../theme/values';
import { ExhibitorSelect } from './ExhibitorSelect';

type PendingRequest = Schemas['PendingRequest'];

export function RequestsCard({
  requests,
}: {
  requests: PendingRequest[];
}): JSX.Element {
  return (
    <SectionCard
      title="Skip The Line requests"
      description="Anyone can ask, and a recruiter sees their exhibitor's assessments. Check that the address belongs to the exhibitor."
    >
      <Stack>
        {requests.map(request => (
          <Fragment key={request.id}>
            <Divider color={colors.cardBorder} />
            <RequestRow request={request} />
          </Fragment>
        ))}
      </Stack>
    </SectionCard>
  );
}

function RequestRow({ request }: { request: PendingRequest }): JSX.Element {
  const { name, email, organization, suggestedExhibitorId } = request;
  const params = { path: { request_id: request.id } };
  const [chosenExhibitorId, setChosenExhibitorId] = useState<string | null>(
    null,
  );
  const exhibitorId = chosenExhibitorId ?? suggestedExhibitorId;
  const approval = useMutation({
    mutationFn: (id: string) =>
      api.POST('/admin/invite-requests/{request_id}/approve', {
        params,
        body: { exhibitorId: id },
      }),
    onSuccess: () => showNotice(`${name} is approved, and gets an invite.`),
    onError: showErrorNotice,
  });
  const refusal = useMutation({
    mutationFn: () =>
      api.POST('/admin/invite-requests/{request_id}/decline', { params }),
    onSuccess: () => showNotice(`${name}'s request is declined.`),
    onError: showErrorNotice,
  });

  async function declineRequest(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Decline ${name}'s request?`,
      message: `We tell ${email} by e-mail. They can ask again.`,
      confirmLabel: 'Decline request',
      isDestructive: true,
    });
    if (isConfirmed) {
      refusal.mutate();
    }
  }

  const suggestionHint = request.hasMatchingDomain
    ? 'Suggested. The address matches its website.'
    : 'Suggested by name only.';

  return (
    <Group role="group" aria-label={name} align="flex-start" gap="sm">
      <Box flex="1 1 16rem" miw={0} style={{ overflowWrap: 'anywhere' }}>
        <Text fw={600} c={colors.heading}>
          {name}
        </Text>
        <Text size="sm" c="dimmed">
          {email} · {organization}
        </Text>
      </Box>
      <Group flex="1 1 32rem" align="flex-start" gap="xs" wrap="nowrap">
        <ExhibitorSelect
          flex={1}
          aria-label={`Exhibitor for ${name}`}
          description={
            exhibitorId &&
            exhibitorId === suggestedExhibitorId &&
            suggestionHint
          }
          inputWrapperOrder={['input', 'description', 'error']}
          value={exhibitorId}
          onChange={setChosenExhibitorId}
        />
        <Button
          variant="default"
          disabled={!exhibitorId || refusal.isPending}
          loading={approval.isPending}
          // The second click of a double click would land on the next request.
          onClick={({ detail }) => detail < 2 && approval.mutate(exhibitorId!)}
        >
          Approve
        </Button>
        <Button
          variant="subtle"
          color="red"
          disabled={approval.isPending}
          loading={refusal.isPending}
          onClick={declineRequest}
        >
          Decline
        </Button>
      </Group>
    </Group>
  );
}
