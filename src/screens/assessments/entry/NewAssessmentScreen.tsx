import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { StackHeader } from '../../../components/StackHeader';
import { useRequiredActiveFair } from '../../../hooks/useActiveFair';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useFairs } from '../../../hooks/useFairs';
import type { RootScreenProps } from '../../../navigation/routes';
import { findMembership } from '../../../utils/findMembership';
import { parseAssessLinkParams } from '../../../utils/profileCode';
import { CandidateEntry } from './CandidateEntry';
import { type FairConflict, findDateConflict } from './fairConflict';
import { FairSwitchPrompt } from './FairSwitchPrompt';
import { LinkedCandidate } from './LinkedCandidate';
import { MembershipPrompt } from '../MembershipPrompt';

/** Also the target of the QR code's deep link, which any signed-in user can open. */
export function NewAssessmentScreen({
  navigation,
  route,
}: RootScreenProps<'NewAssessment'>): ReactElement {
  const link = parseAssessLinkParams(route.params);
  const user = useCurrentUser();
  const activeFair = useRequiredActiveFair();
  const { fairs = [] } = useFairs();
  const membership = findMembership(user.memberships, activeFair.id);
  const fairConflict = findFairConflict();
  const header = (
    <StackHeader title="New assessment" subtitle={activeFair.name} />
  );

  function findFairConflict(): FairConflict | null {
    if (link.fairId && link.fairId !== activeFair.id) {
      const otherFair = fairs.find(fair => fair.id === link.fairId);
      return { reason: 'linkedFair', otherFair };
    }
    return route.params?.isFairConfirmed
      ? null
      : findDateConflict(activeFair, fairs, user.memberships);
  }

  if (user.role !== 'recruiter') {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="qr-code"
          title="This link is for recruiters."
          message="Recruiters scan a profile code to record who they met at their booth."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </ScrollScreen>
    );
  }

  if (fairConflict) {
    return (
      <ScrollScreen header={header}>
        <FairSwitchPrompt
          conflict={fairConflict}
          activeFair={activeFair}
          onStay={() =>
            navigation.setParams({
              isFairConfirmed: true,
              fairId: undefined,
              busy: undefined,
            })
          }
        />
      </ScrollScreen>
    );
  }

  if (!membership) {
    return (
      <ScrollScreen header={header}>
        <MembershipPrompt fair={activeFair} />
      </ScrollScreen>
    );
  }

  if (link.profileCode && link.name) {
    return (
      <Screen header={header}>
        <LinkedCandidate
          membership={membership}
          seekerCode={link.profileCode}
          name={link.name}
        />
      </Screen>
    );
  }

  return (
    <CandidateEntry
      key={link.profileCode}
      header={header}
      membership={membership}
      initialCode={link.profileCode}
      initialMethod={
        link.profileCode ? 'type' : (route.params?.entryMethod ?? 'scan')
      }
      previousProfileCode={route.params?.previousProfileCode}
      onScan={scannedLink => navigation.setParams(scannedLink)}
    />
  );
}
