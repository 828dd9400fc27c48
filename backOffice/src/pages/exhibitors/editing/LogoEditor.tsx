import { Button, FileButton, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { JSX } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import { ErrorCallout } from '../../../components/Callout';
import { saveOrConfirmOverwrite } from '../../../utils/saveOrConfirmOverwrite';
import { saveLogo } from '../exhibitorApi';
import type { Exhibitor } from '../exhibitorFields';
import { ExhibitorLogo } from '../ExhibitorLogo';

export function LogoEditor({
  exhibitor,
}: {
  exhibitor: Exhibitor;
}): JSX.Element {
  const change = useMutation({
    mutationFn: (file: File | null) =>
      saveOrConfirmOverwrite(
        shouldOverwrite => saveLogo(exhibitor, file, shouldOverwrite),
        {
          title: `${file ? 'Replace' : 'Remove'} a newer logo?`,
          message: `The logo of ${exhibitor.name} was changed in another tab, or by someone else, after you opened it.`,
          confirmLabel: file ? 'Use mine' : 'Remove it',
          cancelLabel: 'Keep theirs',
        },
      ),
  });
  return (
    <>
      <Group gap="xs">
        <ExhibitorLogo url={exhibitor.logoUrl} />
        {/* A new input accepts the same file again after a failure. */}
        <FileButton
          key={change.submittedAt}
          accept="image/png,image/jpeg"
          inputProps={{ 'aria-label': 'Logo file' }}
          onChange={file => file && change.mutate(file)}
        >
          {props => (
            <Button variant="default" loading={change.isPending} {...props}>
              {exhibitor.logoUrl ? 'Replace logo' : 'Add logo'}
            </Button>
          )}
        </FileButton>
        {exhibitor.logoUrl && (
          <Button
            variant="subtle"
            color="red"
            disabled={change.isPending}
            onClick={() => change.mutate(null)}
          >
            Remove logo
          </Button>
        )}
        <Text size="sm" c="dimmed">
          PNG or JPEG, saved at once
        </Text>
      </Group>
      {!hasErrorCode(change.error, 'edit_conflict') && (
        <ErrorCallout error={change.error} />
      )}
    </>
  );
}
