import { type ReactElement, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import type { Membership } from '../../../api/types';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { MenuRow } from '../../../components/MenuRow';
import { Notice } from '../../../components/Notice';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { CandidateValues } from '../assessmentSchema';
import { isSameCandidate } from '../assessmentValues';
import { useAssessments } from '../useAssessmentQueries';

interface MoveToFairButtonProps {
  fairId: string;
  onMove: (target: Membership) => void;
}

/** Offers the user's other fairs, and renders nothing when there are none. */
export function MoveToFairButton({
  fairId,
  onMove,
}: MoveToFairButtonProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const targets = useCurrentUser().memberships.filter(
    membership => membership.fairId !== fairId,
  );
  const [seekerCode, walkUpName] = useWatch<
    CandidateValues,
    ['seekerCode', 'walkUpName']
  >({ name: ['seekerCode', 'walkUpName'] });

  if (targets.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        label="Move to another fair"
        icon="swap-horizontal"
        variant="text"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Move to"
        onClose={() => setIsSheetVisible(false)}
      >
        {targets.map(target => (
          <TargetRow
            key={target.id}
            target={target}
            candidate={{ seekerCode, walkUpName }}
            onPress={() => {
              setIsSheetVisible(false);
              onMove(target);
            }}
          />
        ))}
      </BottomSheet>
    </>
  );
}

function TargetRow({
  target: { fairId, exhibitorId, fairName, exhibitorName },
  candidate,
  onPress,
}: {
  target: Membership;
  candidate: Pick<CandidateValues, 'seekerCode' | 'walkUpName'>;
  onPress: () => void;
}): ReactElement {
  const userId = useCurrentUser().id;
  const { data: assessments = [] } = useAssessments({ fairId, exhibitorId });
  const hasDuplicate = assessments.some(
    item =>
      item.recruiterId === userId && isSameCandidate(item, candidate, true),
  );

  return hasDuplicate ? (
    <Notice
      tone="neutral"
      title={fairName}
      message="You have already assessed this candidate there."
    />
  ) : (
    <MenuRow
      icon="calendar-outline"
      title={fairName}
      subtitle={exhibitorName}
      onPress={onPress}
    />
  );
}
