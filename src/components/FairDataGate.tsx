import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import {
  type FairDownloadOptions,
  useFairDownload,
} from '../hooks/useFairDownload';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ScrollContent } from './ScrollContent';
import { SkeletonList } from './Skeleton';

interface FairDataGateProps extends FairDownloadOptions {
  children: ReactNode;
  skeleton?: ReactNode;
}

/** Renders `children` once the active fair's data is on the phone. */
export function FairDataGate({
  children,
  skeleton = <SkeletonList />,
  ...options
}: FairDataGateProps): ReactNode {
  const navigation = useNavigation();
  const { status, error, retry } = useFairDownload(options);

  switch (status) {
    case 'ready':
      return children;
    case 'downloading':
      return skeleton;
    case 'notDownloaded':
      return (
        <ScrollContent>
          <EmptyState
            icon="cloud-download"
            tone="warning"
            title="Not downloaded yet"
            message="Connect once to save this fair on your phone. After that it works with no signal."
            action={{ label: 'Retry', onPress: retry }}
            secondaryAction={{
              label: 'Choose another fair',
              onPress: () => navigation.navigate('FairPicker'),
            }}
          />
        </ScrollContent>
      );
    case 'error':
      return (
        <ScrollContent>
          <ErrorState error={error} onRetry={retry} />
        </ScrollContent>
      );
  }
}
