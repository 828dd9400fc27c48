import { xor } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { formatNumber } from '../../utils/formatNumber';
import { FOLLOW_UP_LABELS, SORT_LABELS } from './assessmentLabels';
import { countByFollowUp } from './candidateFilter';
import {
  CandidateFilterSheet,
  type FilterControlProps,
} from './CandidateFilterSheet';

const FLAGS = ['interview', 'maybe'] as const;

/** The chips carry the totals too, which a short screen has no other room for. */
export function FilterChips(props: FilterControlProps): ReactElement {
  const { candidates, resultCount, filter, onChange } = props;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const total = formatNumber(candidates.length);
  const isFiltered = resultCount < candidates.length;

  return (
    <>
      <ChipRow>
        <Chip
          icon="options-outline"
          label={isFiltered ? `${resultCount} of ${total}` : `${total} met`}
          aria-label={`Sort and filter: ${resultCount} of ${total} met, ${SORT_LABELS[filter.sortOrder]}`}
          isHighlighted={isFiltered || filter.sortOrder === 'rating'}
          onPress={() => setIsSheetVisible(true)}
        />
        {FLAGS.map(flag => (
          <Chip
            key={flag}
            label={`${formatNumber(countByFollowUp(candidates, flag))} ${FOLLOW_UP_LABELS[flag]}`}
            isSelected={filter.followUps.includes(flag)}
            onPress={() =>
              onChange({ ...filter, followUps: xor(filter.followUps, [flag]) })
            }
          />
        ))}
      </ChipRow>
      <CandidateFilterSheet
        {...props}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
