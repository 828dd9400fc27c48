import { useNavigation } from '@react-navigation/native';
import { pick } from 'es-toolkit/object';

import type { Interview } from '../../../api/types';
import type { Interviewee } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';

interface OfferNavigation {
  openNewOffer: (interviewee: Interviewee) => void;
  /** Moves or rebooks `interview`. A cancellation is final, so it gets a new offer. */
  openOffer: (interview: Interview, slotIndex?: number) => void;
}

export function useOpenOffer(fairId: string): OfferNavigation {
  const navigation = useNavigation();
  const { generateUuid } = useServices();

  return {
    openNewOffer: interviewee =>
      navigation.navigate('InterviewOffer', {
        fairId,
        interviewId: generateUuid(),
        interviewee,
      }),
    openOffer: (interview, slotIndex) =>
      navigation.navigate('InterviewOffer', {
        fairId,
        interviewId:
          interview.status === 'canceled' ? generateUuid() : interview.id,
        interviewee: pick(interview, [
          'seekerCode',
          'candidateName',
          'assessmentId',
        ]),
        slotIndex,
      }),
  };
}
