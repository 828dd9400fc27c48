import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { omit } from 'es-toolkit/object';
import type { JSX } from 'react';

import type { Schemas } from '../../api/types';
import { SectionCard } from '../../components/SectionCard';
import { useFair } from '../../hooks/useFair';
import { colors } from '../../theme/values';
import { formatCount } from '../../utils/format';
import { useExhibitorList } from '../exhibitors/exhibitorApi';
import { ExhibitorSelect } from './ExhibitorSelect';

const MAX_ROW_COUNT = 100;

type Assignments = Record<string, string>;

interface UnknownExhibitorsCardProps {
  unknownExhibitors: Schemas['UnknownExhibitor'][];
  assignments: Assignments;
  onChange: (assignments: Assignments) => void;
}

export function UnknownExhibitorsCard({
  unknownExhibitors,
  assignments,
  onChange,
}: UnknownExhibitorsCardProps): JSX.Element {
  const { data: exhibitors } = useExhibitorList(useFair().id);
  const rows = unknownExhibitors.slice(0, MAX_ROW_COUNT);
  const suggestions = Object.fromEntries(
    rows.flatMap(({ label, suggestedExhibitorId }) =>
      suggestedExhibitorId && !(label in assignments)
        ? [[label, suggestedExhibitorId]]
        : [],
    ),
  );
  const suggestionCount = Object.keys(suggestions).length;

  function describeSuggestion(label: string): string | undefined {
    const exhibitor = exhibitors?.find(({ id }) => id === suggestions[label]);
    return exhibitor && `Suggested: ${exhibitor.name}`;
  }

  return (
    <SectionCard
      title="Which exhibitor is this?"
      description={
        exhibitors?.length === 0
          ? 'This fair has no exhibitors yet. Import them first, then this file again.'
          : 'These names fit no exhibitor, or several. Their people are invited only if you choose one.'
      }
      actions={
        suggestionCount > 0 && (
          <Button
            variant="default"
            onClick={() => onChange({ ...assignments, ...suggestions })}
          >
            Use {formatCount(suggestionCount, 'suggestion')}
          </Button>
        )
      }
    >
      <Stack gap="sm">
        {rows.map(({ label, addressCount }) => (
          <Group key={label} align="flex-start" gap="sm">
            <Box flex="1 1 14rem" miw={0} style={{ overflowWrap: 'anywhere' }}>
              <Text fw={600} c={colors.heading}>
                {label}
              </Text>
              <Text size="sm" c="dimmed">
                {formatCount(addressCount, 'person', 'people')}
              </Text>
            </Box>
            <ExhibitorSelect
              flex="1 1 18rem"
              aria-label={`Exhibitor for ${label}`}
              allowDeselect
              description={describeSuggestion(label)}
              inputWrapperOrder={['input', 'description', 'error']}
              value={assignments[label] ?? null}
              onChange={id =>
                onChange(
                  id
                    ? { ...assignments, [label]: id }
                    : omit(assignments, [label]),
                )
              }
            />
          </Group>
        ))}
        {unknownExhibitors.length > rows.length && (
          <Text size="sm" c="dimmed">
            {formatCount(unknownExhibitors.length - rows.length, 'more name')}{' '}
            not shown. Check that the right column is read as the exhibitor.
          </Text>
        )}
      </Stack>
    </SectionCard>
  );
}
