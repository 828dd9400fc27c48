import { Button, FileButton, Group, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { JSX } from 'react';

import { api } from '../../../api/client';
import { ErrorCallout } from '../../../components/Callout';
import { uploadLogo } from '../exhibitorApi';
import type { Exhibitor } from '../exhibitorFields';
import { ExhibitorLogo } from '../ExhibitorLogo';

export function LogoEditor({
  exhibitor,
}: {
  exhibitor: Exhibitor;
}): JSX.Element {
  const change = useMutation({
    mutationFn: async (file: File | null) => {
      await (file
        ? uploadLogo(exhibitor.id, file)
        : api.DELETE('/admin/exhibitors/{exhibitor_id}/logo', {
            params: { path: { exhibitor_id: exhibitor.id } },
          }));
    },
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
      <ErrorCallout error={change.error} />
    </>
  );
}
