import {
  Button,
  Checkbox,
  Group,
  Modal,
  SimpleGrid,
  Stack,
  Text,
} from '@mantine/core';
import { type JSX, useState } from 'react';

import { ErrorCallout } from '../../components/Callout';
import { formatCount } from '../../utils/format';
import classes from './FloorPlan.module.css';
import type { PageChoice, PlanFiles } from './usePlanFiles';

interface PageChoiceDialogProps {
  choice: PageChoice;
  files: PlanFiles;
}

export function PageChoiceDialog({
  choice,
  files,
}: PageChoiceDialogProps): JSX.Element {
  const { pages } = choice;
  const [values, setValues] = useState(() =>
    pages.filter(page => page.isDefault).map(page => String(page.number)),
  );
  const pageNumbers = values.map(Number).sort((left, right) => left - right);
  return (
    <Modal
      opened
      size="xl"
      title="Which pages show booths?"
      closeOnClickOutside={false}
      onClose={files.cancelPageChoice}
    >
      <Stack>
        <Checkbox.Group
          label="The pages that you choose are stacked into one plan."
          value={values}
          onChange={setValues}
        >
          <SimpleGrid cols={3} mt="sm">
            {pages.map(({ number, thumbnailUrl, labelCount }) => (
              <Checkbox.Card
                key={number}
                value={String(number)}
                className={classes.pageCard}
              >
                <img src={thumbnailUrl} alt="" />
                <Group gap="xs" wrap="nowrap">
                  <Checkbox.Indicator />
                  <div>
                    <Text fw={600}>Page {number}</Text>
                    <Text size="sm" c="dimmed">
                      {formatCount(labelCount, 'booth number')}
                    </Text>
                  </div>
                </Group>
              </Checkbox.Card>
            ))}
          </SimpleGrid>
        </Checkbox.Group>
        <ErrorCallout error={files.error} />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={files.cancelPageChoice}>
            Cancel
          </Button>
          <Button
            disabled={pageNumbers.length === 0}
            loading={files.isPending}
            onClick={() => files.uploadPages(choice, pageNumbers)}
          >
            Use {formatCount(pageNumbers.length, 'page')}
          </Button>
        </Group>
      </Stack>
    </Modal>
  );
}
