import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { JSX } from 'react';

import { api, getData } from '../../../api/client';
import { PageHeader } from '../../../components/PageHeader';
import { QueryContent } from '../../../components/QueryContent';
import { useFair } from '../../../hooks/useFair';
import { useExhibitorList } from '../exhibitorApi';
import { LogoAssignments } from './LogoAssignments';

interface LogoReviewProps {
  uploadId: string;
  files: File[];
  onClose: () => void;
}

export function LogoReview({
  uploadId,
  files,
  onClose,
}: LogoReviewProps): JSX.Element {
  const fair = useFair();
  const { data: exhibitors = [] } = useExhibitorList(fair.id);
  const matches = useQuery({
    queryKey: ['logoMatches', uploadId],
    queryFn: () =>
      getData(
        api.POST('/admin/fairs/{fair_id}/logo-matches', {
          params: { path: { fair_id: fair.id } },
          body: { fileNames: files.map(({ name }) => name) },
        }),
      ),
    staleTime: 'static',
  });
  return (
    <>
      <PageHeader
        title="Add logos"
        description="Each file is matched to an exhibitor by its name. Files with no exhibitor are left out."
        actions={
          !matches.data && (
            <Button variant="default" onClick={onClose}>
              Cancel
            </Button>
          )
        }
      />
      <QueryContent query={matches}>
        {data => (
          <LogoAssignments
            files={files}
            matchedIds={data.map(({ exhibitorId }) => exhibitorId)}
            exhibitors={exhibitors}
            onClose={onClose}
          />
        )}
      </QueryContent>
    </>
  );
}
