import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Fair } from '../../api/types';
import { ErrorState } from '../../components/ErrorState';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SkeletonList } from '../../components/Skeleton';
import { StackHeader } from '../../components/StackHeader';
import { TitleHeader } from '../../components/TitleHeader';
import {
  useActiveFair,
  useSelectFair,
  useUnpublishedFair,
} from '../../hooks/useActiveFair';
import { useFairs } from '../../hooks/useFairs';
import type { RootScreenProps } from '../../navigation/routes';
import { FairList } from './FairList';

export function FairPickerScreen({
  navigation,
}: RootScreenProps<'FairPicker'>): ReactElement {
  const { fairs, error, refetch } = useFairs();
  const isSwitching = useActiveFair() !== null;
  const unpublishedFair = useUnpublishedFair();
  const selectFair = useSelectFair();
  const selection = useMutation({ mutationFn: selectFair });
  // A mutation, so that only a refresh by the user shows the spinner.
  const refresh = useMutation({ mutationFn: () => refetch() });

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

  if (!fairs && !error) {
    return (
      <Screen header={header}>
        <SkeletonList rowCount={3} />
      </Screen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      isRefreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
    >
      {unpublishedFair && (
        <Notice
          title={`${unpublishedFair.name} is no longer available`}
          message="Everything you wrote for it is still in your account."
        />
      )}
      {selection.isError && (
        <Notice
          tone="danger"
          message="The fair could not be opened. Try again."
        />
      )}
      {fairs ? (
        <FairList
          fairs={fairs}
          onSelect={openFair}
          onRefresh={() => refresh.mutate()}
        />
      ) : (
        <ErrorState error={error} onRetry={() => refresh.mutate()} />
      )}
    </ScrollScreen>
  );
}
