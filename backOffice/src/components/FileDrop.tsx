import { Loader, Stack, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import type { JSX } from 'react';

import { colors } from '../theme/values';
import classes from './FileDrop.module.css';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface FileDropProps {
  /** Also the accessible name of the file input. */
  label: string;
  hint: string;
  icon?: IconName;
  isMultiple?: boolean;
  /** When set, replaces the prompt and disables the drop area. */
  progressMessage?: string;
  /** Receives files of any type; the server decides which it can read. */
  onDrop: (files: [File, ...File[]]) => void;
}

export function FileDrop({
  label,
  hint,
  icon = 'cloud-upload-outline',
  isMultiple = false,
  progressMessage,
  onDrop,
}: FileDropProps): JSX.Element {
  return (
    <Dropzone
      className={classes.dropzone}
      multiple={isMultiple}
      disabled={Boolean(progressMessage)}
      inputProps={{ 'aria-label': label }}
      onDrop={([file, ...otherFiles]) => file && onDrop([file, ...otherFiles])}
    >
      <Stack align="center" ta="center" gap={4} py="lg" role="status">
        {progressMessage ? (
          <Loader size={52} type="dots" />
        ) : (
          <IconTile name={icon} size={52} />
        )}
        <Text fw={600} c={colors.heading} mt="xs">
          {progressMessage ?? label}
        </Text>
        <Text size="sm" c="dimmed">
          {hint}
        </Text>
      </Stack>
    </Dropzone>
  );
}
