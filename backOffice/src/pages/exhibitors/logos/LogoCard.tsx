import {
  Card,
  CloseButton,
  type ComboboxItem,
  Group,
  Select,
  Stack,
  Text,
} from '@mantine/core';
import { type JSX, useEffect, useState } from 'react';

import { Icon } from '../../../components/Icon';
import { colors } from '../../../theme/values';
import { type Exhibitor, formatNameWithLocation } from '../exhibitorFields';
import classes from './LogoCard.module.css';
import type { UploadOutcome } from './useLogoUploads';

const MAX_OPTION_COUNT = 20;

interface LogoCardProps {
  file: File;
  exhibitor: Exhibitor | undefined;
  /** The exhibitors that no file is assigned to. */
  options: ComboboxItem[];
  outcome: UploadOutcome | undefined;
  isLocked: boolean;
  onAssign: (exhibitorId: string | null) => void;
}

function useObjectUrl(file: File): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const objectUrl = URL.createObjectURL(file);
    setUrl(objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [file]);
  return url;
}

export function LogoCard({
  file,
  exhibitor,
  options,
  outcome,
  isLocked,
  onAssign,
}: LogoCardProps): JSX.Element {
  const previewUrl = useObjectUrl(file);
  return (
    <Card role="group" aria-label={file.name} padding="sm">
      <Group wrap="nowrap" gap="sm">
        <img className={classes.preview} src={previewUrl} alt="" />
        <Stack gap={2} flex={1} miw={0}>
          <Text size="xs" c="dimmed" truncate>
            {file.name}
            {exhibitor?.logoUrl && !outcome && ' · replaces its logo'}
          </Text>
          {exhibitor ? (
            <Text fz={14} fw={600} lh={1.3} c={colors.heading}>
              {formatNameWithLocation(exhibitor)}
            </Text>
          ) : (
            <Select
              aria-label={`Exhibitor for ${file.name}`}
              placeholder="Choose an exhibitor"
              searchable
              nothingFoundMessage="No exhibitor without a file"
              limit={MAX_OPTION_COUNT}
              data={options}
              value={null}
              disabled={isLocked}
              onChange={onAssign}
            />
          )}
          {outcome?.isSaved === false && exhibitor && (
            <Text size="sm" c={colors.danger}>
              {outcome.errorMessage}
            </Text>
          )}
        </Stack>
        {outcome?.isSaved ? (
          <span role="img" aria-label="Saved">
            <Icon name="checkmark-circle" size={24} color={colors.primary} />
          </span>
        ) : (
          exhibitor && (
            <CloseButton
              size="xl"
              iconSize={18}
              radius="pill"
              aria-label={`Not for ${exhibitor.name}`}
              disabled={isLocked}
              onClick={() => onAssign(null)}
            />
          )
        )}
      </Group>
    </Card>
  );
}
