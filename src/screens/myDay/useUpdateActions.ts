import { dismissFavoriteChanges } from '../../db/favoriteChangeRepository';
import { dismissInterviewChange } from '../../db/interviewChangeRepository';
import { discardInterviewEdit } from '../../db/interviewRepository';
import { useUnawaitedWrite } from '../../hooks/useUnawaitedWrite';

interface UpdateActions {
  discardEdit: (interviewId: string) => void;
  dismissInterview: (interviewId: string) => void;
  dismissFavorites: (exhibitorIds: string[]) => void;
}

export function useUpdateActions(): UpdateActions {
  return {
    discardEdit: useUnawaitedWrite(discardInterviewEdit),
    dismissInterview: useUnawaitedWrite(dismissInterviewChange),
    dismissFavorites: useUnawaitedWrite(dismissFavoriteChanges),
  };
}
