import { sortBy } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { FieldFrame } from '../../../components/FieldFrame';
import { Icon } from '../../../components/Icon';
import { NearSpellingNotice } from '../../../components/NearSpellingNotice';
import { SearchField } from '../../../components/SearchField';
import { Touchable } from '../../../components/Touchable';
import type { Reader } from '../../../db/database';
import type { ExhibitorListing } from '../../../db/exhibitorListing';
import { listBoothGroups } from '../../../db/floorPlanQueries';
import { useRequiredActiveFair } from '../../../hooks/useActiveFair';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useTextSearch } from '../../../hooks/useTextSearch';
import { joinDetails } from '../../../utils/joinDetails';
import { sizes, spacing } from '../../../utils/theme';
import { ExhibitorHeading } from '../ExhibitorHeading';
import type { PaperInterviewValues } from './paperInterviewSchema';

/** The sheet does not virtualize its rows. */
const MAX_ROW_COUNT = 20;
const NO_EXHIBITORS: ExhibitorListing[] = [];

/** The visited exhibitors come first, then the other favorites. */
async function listChoices(
  reader: Reader,
  fairId: string,
): Promise<ExhibitorListing[]> {
  const groups = await listBoothGroups(reader, fairId);
  return sortBy(
    groups.flatMap(({ exhibitors }) => exhibitors),
    [({ isVisited }) => !isVisited, ({ isFavorite }) => !isFavorite, 'name'],
  );
}

function getSearchFields({ name, boothLabel }: ExhibitorListing): string[] {
  return [name, boothLabel ?? ''];
}

interface ExhibitorFieldProps {
  value: PaperInterviewValues['exhibitor'];
  errorMessage: string | undefined;
  onChange: (exhibitor: PaperInterviewValues['exhibitor']) => void;
}

export function ExhibitorField({
  value,
  errorMessage,
  onChange,
}: ExhibitorFieldProps): ReactElement {
  const fairId = useRequiredActiveFair().id;
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const { data: choices = NO_EXHIBITORS } = useDatabaseQuery({
    queryKey: ['exhibitorChoices', fairId],
    queryFn: reader => listChoices(reader, fairId),
  });
  const { items, isApproximate } = useTextSearch(
    choices,
    getSearchFields,
    query,
  );
  const text = value?.name ?? 'Choose an exhibitor';

  return (
    <>
      <FieldFrame label="Exhibitor" errorMessage={errorMessage}>
        <Touchable
          aria-label={`Exhibitor: ${text}`}
          onPress={() => setIsOpen(true)}
          style={styles.field}
        >
          <AppText
            variant="input"
            color={value ? 'heading' : 'secondary'}
            numberOfLines={2}
            style={styles.value}
          >
            {text}
          </AppText>
          <Icon name="chevron-down" color="secondary" />
        </Touchable>
      </FieldFrame>
      <BottomSheet
        isVisible={isOpen}
        title="Who is it with?"
        onClose={() => setIsOpen(false)}
      >
        <SearchField
          label="Search exhibitors"
          placeholder="Name or booth"
          value={query}
          onChangeText={setQuery}
        />
        {isApproximate && <NearSpellingNotice query={query} />}
        <View style={styles.choices}>
          {items
            .slice(0, MAX_ROW_COUNT)
            .map(({ id, name, boothLabel, isVisited }) => (
              <Touchable
                key={id}
                onPress={() => {
                  onChange({ id, name });
                  setIsOpen(false);
                }}
              >
                <ExhibitorHeading
                  exhibitorId={id}
                  name={name}
                  details={joinDetails(
                    boothLabel && `Booth ${boothLabel}`,
                    isVisited ? 'Visited' : null,
                  )}
                />
              </Touchable>
            ))}
          {items.length === 0 && (
            <AppText color="secondary" align="center">
              No exhibitors match. Try part of the name, or the booth number.
            </AppText>
          )}
          {items.length > MAX_ROW_COUNT && (
            <AppText variant="secondary" align="center">
              Search to find the other {items.length - MAX_ROW_COUNT}.
            </AppText>
          )}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  value: { flex: 1 },
  choices: { gap: spacing.md, paddingTop: spacing.md },
});
