import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Fair } from '../../api/types';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { ScrollScreen } from '../../components/ScrollScreen';
import { StackHeader } from '../../components/StackHeader';
import { TitleHeader } from '../../components/TitleHeader';
import {
  useActiveFair,
  useSelectFair,
  useUnpublishedFair,
} from '../../hooks/useActiveFair';
import { useFairs } from '../../hooks/useFairs';
import type { RootScreenProps } from '../../navigation/routes';
import { UnpublishedFairNotice } from '../invites/UnpublishedFairNotice';
import { FairList } from './FairList';
import { FairListSkeleton } from './FairListSkeleton';

export function FairPickerScreen({
  navigation,
}: RootScreenProps<'FairPicker'>): ReactElement {
  const { fairs, error, refetch } = useFairs();
  const isSwitching = useActiveFair() !== null;
  const unpublishedFair = useUnpublishedFair();
  const selectFair = useSelectFair();
  const selection = useMutation({ mutationFn: selectFair });
  // A mutation, so that only a refresh by the user shows a spinner or an error above a saved list.
  const {
    mutate: refreshFairs,
    isPending: isRefreshing,
    isSuccess: hasRefreshed,
  } = useMutation({ mutationFn: () => refetch() });

  function openFair(fair: Fair): void {
    // After the first selection the navigator itself replaces this screen with the tabs.
    selection.mutate(fair, {
      onSuccess: () => isSwitching && navigation.popTo('Tabs'),
    });
  }

  const header = isSwitching ? (
    <StackHeader title="Switch fair" />
  ) : (
    <TitleHeader
      title="Choose your fair"
      actions={
        <IconButton
          icon="person-outline"
          label="My account"
          onPress={() => navigation.navigate('Account')}
        />
      }
    />
  );

  return (
    <ScrollScreen
      header={header}
      isRefreshing={isRefreshing}
      onRefresh={refreshFairs}
    >
      {!unpublishedFair && <UnpublishedFairNotice />}
      {unpublishedFair && (
        <Notice
          title="Fair no longer available"
          message={`The organizer has withdrawn ${unpublishedFair.name}. Everything you wrote for it is still in your account.`}
        />
      )}
      {selection.isError && (
        <Notice tone="danger" message="Couldn’t open the fair. Try again." />
      )}
      {fairs && hasRefreshed && (
        <RequestErrorNotice error={error} onRetry={refreshFairs} />
      )}
      {fairs && (
        <FairList
          fairs={fairs}
          onSelect={openFair}
          isRefreshing={isRefreshing}
          onRefresh={refreshFairs}
        />
      )}
      {!fairs &&
        (error ? (
          <ErrorState error={error} onRetry={refreshFairs} />
        ) : (
          <FairListSkeleton />
        ))}
    </ScrollScreen>
  );
}
