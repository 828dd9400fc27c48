import { Button, List, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { JSX } from 'react';

import type { Fair } from '../../api/types';
import { confirmAction } from '../../components/ConfirmDialog';
import { Icon } from '../../components/Icon';
import { showErrorNotice, showNotice } from '../../components/Notices';
import { updateFair } from '../details/fairAdapter';
import type { ChecklistItem } from './Checklist';

function confirmPublishing(checklist: ChecklistItem[]): Promise<boolean> {
  const missingItems = checklist.filter(({ status }) => status === 'missing');
  return confirmAction({
    title: 'Publish this fair?',
    message: (
      <>
        <Text>
          It appears in the app at once, and so does every later change.
        </Text>
        {missingItems.length > 0 && (
          <>
            <Text fw={600} mt="sm">
              Still missing
            </Text>
            <List>
              {missingItems.map(({ step, detail }) => (
                <List.Item key={step}>{detail}</List.Item>
              ))}
            </List>
          </>
        )}
      </>
    ),
    confirmLabel: missingItems.length > 0 ? 'Publish anyway' : 'Publish',
  });
}

function confirmUnpublishing(): Promise<boolean> {
  return confirmAction({
    title: 'Take this fair out of the app?',
    message:
      'People keep their notes and assessments, and you can publish it again.',
    confirmLabel: 'Unpublish',
    isDestructive: true,
  });
}

interface PublishButtonProps {
  fair: Fair;
  /** Undefined until it has loaded. */
  checklist: ChecklistItem[] | undefined;
}

export function PublishButton({
  fair,
  checklist,
}: PublishButtonProps): JSX.Element {
  const { mutate, isPending } = useMutation({
    mutationFn: (published: boolean) => updateFair(fair.id, { published }),
    onSuccess: ({ published }) =>
      showNotice(
        published
          ? 'The fair is in the app.'
          : 'The fair is no longer in the app.',
      ),
    onError: showErrorNotice,
  });
  return fair.published ? (
    <Button
      variant="default"
      loading={isPending}
      onClick={async () => (await confirmUnpublishing()) && mutate(false)}
    >
      Unpublish
    </Button>
  ) : (
    <Button
      leftSection={<Icon name="rocket-outline" />}
      loading={isPending}
      disabled={!checklist}
      onClick={async () =>
        (await confirmPublishing(checklist ?? [])) && mutate(true)
      }
    >
      Publish fair
    </Button>
  );
}
