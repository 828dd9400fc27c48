import { Box, Button, Card, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { JSX } from 'react';

import { api } from '../../api/client';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { showErrorNotice, showNotice } from '../../components/Notices';
import { colors } from '../../theme/values';
import { formatDateTime } from '../../utils/format';
import type { Message } from './useMessages';

const REPLY_SUBJECT = 'Your message through Teacher Fair Planner';

function buildReplyLink(replyEmail: string): string {
  const address = replyEmail.split('@').map(encodeURIComponent).join('@');
  return `mailto:${address}?subject=${encodeURIComponent(REPLY_SUBJECT)}`;
}

function MessageIcon({ message }: { message: Message }): JSX.Element {
  if (message.isHandled) {
    return <IconTile name="checkmark" tone="match" />;
  }
  return message.isBounceNotice ? (
    <IconTile name="alert-circle-outline" tone="warning" />
  ) : (
    <IconTile name="mail-outline" tone="primary" />
  );
}

export function MessageCard({ message }: { message: Message }): JSX.Element {
  const { mutate, isPending } = useMutation({
    mutationFn: (isHandled: boolean) =>
      api.PATCH('/admin/feedback/{feedback_id}', {
        params: { path: { feedback_id: message.id } },
        body: { isHandled },
      }),
    onSuccess: (_, isHandled) =>
      showNotice(isHandled ? 'Moved to Handled.' : 'Moved to Open.'),
    onError: showErrorNotice,
  });
  return (
    <Card component="article">
      <Group gap="sm">
        <MessageIcon message={message} />
        <Box flex="1 1 12rem" miw={0}>
          <Text fw={600} c={colors.heading}>
            {message.isBounceNotice
              ? 'E-mail not delivered'
              : (message.replyEmail ?? 'No address given')}
          </Text>
          <Text size="sm" c="dimmed">
            {formatDateTime(message.createdAt)}
          </Text>
        </Box>
        <Group gap="xs">
          {message.replyEmail && (
            <Button
              component="a"
              href={buildReplyLink(message.replyEmail)}
              variant="subtle"
              leftSection={<Icon name="arrow-undo-outline" />}
            >
              Reply
            </Button>
          )}
          <Button
            variant="default"
            loading={isPending}
            // The second click of a double click would land on the next message's button.
            onClick={event => event.detail < 2 && mutate(!message.isHandled)}
          >
            {message.isHandled ? 'Reopen' : 'Mark as handled'}
          </Button>
        </Group>
      </Group>
      <Text mt="sm" maw="48rem" style={{ whiteSpace: 'pre-wrap' }}>
        {message.message}
      </Text>
    </Card>
  );
}
