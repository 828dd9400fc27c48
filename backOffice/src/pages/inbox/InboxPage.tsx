import { Card, Group, SegmentedControl, Stack } from '@mantine/core';
import { partition } from 'es-toolkit/array';
import { type JSX, useState } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { SearchField } from '../../components/SearchField';
import { MessageCard } from './MessageCard';
import { type Message, useMessages } from './useMessages';

function MessageList({ messages }: { messages: Message[] }): JSX.Element {
  const [filter, setFilter] = useState('open');
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const [handledMessages, openMessages] = partition(
    messages.filter(({ message, replyEmail }) =>
      `${replyEmail ?? ''} ${message}`.toLowerCase().includes(searchTerm),
    ),
    ({ isHandled }) => isHandled,
  );
  const visibleMessages = filter === 'open' ? openMessages : handledMessages;
  return (
    <Stack gap="sm">
      <Group justify="space-between">
        <SegmentedControl
          aria-label="Show"
          data={[
            { value: 'open', label: `Open (${openMessages.length})` },
            { value: 'handled', label: `Handled (${handledMessages.length})` },
          ]}
          value={filter}
          onChange={setFilter}
        />
        <SearchField
          label="Search messages"
          value={searchText}
          onChange={setSearchText}
        />
      </Group>
      {visibleMessages.map(message => (
        <MessageCard key={message.id} message={message} />
      ))}
      {visibleMessages.length === 0 && (
        <Card>
          <EmptyState
            icon={searchTerm ? 'search' : 'mail-open-outline'}
            title={`No ${filter} messages`}
            message={
              searchTerm
                ? 'Try other words, or clear the search.'
                : 'What people write under Contact Us in the app arrives here.'
            }
          />
        </Card>
      )}
    </Stack>
  );
}

export function InboxPage(): JSX.Element {
  const messagesQuery = useMessages();
  return (
    <>
      <PageHeader
        title="Inbox"
        description="Contact Us messages and undelivered e-mails, for all your fairs."
      />
      <QueryContent query={messagesQuery}>
        {messages => <MessageList messages={messages} />}
      </QueryContent>
    </>
  );
}
