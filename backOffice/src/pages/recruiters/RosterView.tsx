import { Button, Card, FileButton, Stack, Text } from '@mantine/core';
import { type JSX, type ReactNode, useState } from 'react';

import { Callout } from '../../components/Callout';
import { FileDrop } from '../../components/FileDrop';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { useFair } from '../../hooks/useFair';
import { formatCount } from '../../utils/format';
import { InviteDialog } from './InviteDialog';
import { type Recruiter, type Roster, useRoster } from './recruiterApi';
import { RecruiterBrowser } from './RecruiterBrowser';
import { RequestsCard } from './RequestsCard';

export function RosterView({
  onListFile,
}: {
  onListFile: (file: File) => void;
}): JSX.Element {
  const query = useRoster(useFair().id);
  const [dialog, setDialog] = useState<{ previous?: Recruiter } | null>(null);
  const hasRecruiters = Boolean(query.data?.recruiters.length);

  const inviteButton = (
    <Button
      variant="default"
      leftSection={<Icon name="add" />}
      onClick={() => setDialog({})}
    >
      Invite one person
    </Button>
  );
  const actions = (
    <>
      {inviteButton}
      <FileButton
        inputProps={{ 'aria-label': 'Recruiter list' }}
        onChange={file => file && onListFile(file)}
      >
        {props => (
          <Button leftSection={<Icon name="cloud-upload-outline" />} {...props}>
            Invite from a file
          </Button>
        )}
      </FileButton>
    </>
  );

  return (
    <>
      <PageHeader
        title="Recruiters"
        description="An invited person joins their booth by signing in to the app."
        actions={hasRecruiters && actions}
      />
      <QueryContent query={query}>
        {roster => (
          <Stack>
            <SendingCallout roster={roster} />
            {roster.pendingRequests.length > 0 && (
              <RequestsCard requests={roster.pendingRequests} />
            )}
            {hasRecruiters ? (
              <RecruiterBrowser
                recruiters={roster.recruiters}
                onReinvite={previous => setDialog({ previous })}
              />
            ) : (
              <Card>
                <Stack>
                  <FileDrop
                    label="Drop your recruiter list, or choose a file"
                    hint="Your registration export, or any XLSX or CSV with e-mail addresses and exhibitors. You check everything before an invite is sent."
                    onDrop={([file]) => onListFile(file)}
                  />
                  <Stack align="center" gap="xs">
                    <Text size="sm" c="dimmed">
                      No recruiters yet, and no list?
                    </Text>
                    {inviteButton}
                  </Stack>
                </Stack>
              </Card>
            )}
          </Stack>
        )}
      </QueryContent>
      {dialog && (
        <InviteDialog
          previous={dialog.previous}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}

function SendingCallout({ roster }: { roster: Roster }): ReactNode {
  const sendingCount = roster.recruiters.filter(
    ({ status }) => status === 'sending',
  ).length;
  if (sendingCount === 0) {
    return null;
  }
  const invites = formatCount(sendingCount, 'invite');
  return roster.mailOutage ? (
    <Callout tone="warning">
      The mail server isn't taking mail. We keep trying to send {invites}. Tell
      whoever runs the server: “{roster.mailOutage}”
    </Callout>
  ) : (
    <Callout>Sending {invites}. You can leave this page.</Callout>
  );
}
