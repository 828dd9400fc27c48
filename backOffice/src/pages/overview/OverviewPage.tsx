import { Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { JSX } from 'react';
import { Route, Routes } from 'react-router';

import { api, getData } from '../../api/client';
import type { Fair } from '../../api/types';
import { FigureCards } from '../../components/FigureCards';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { useFair } from '../../hooks/useFair';
import { formatTimeRange } from '../../utils/format';
import { buildFigures, useStatistics } from '../report/statistics';
import { Checklist } from './Checklist';
import classes from './Overview.module.css';
import { PosterPage } from './PosterPage';
import { PublishButton } from './PublishButton';
import { Shortcuts } from './Shortcuts';

function Overview({ fair }: { fair: Fair }): JSX.Element {
  const checklistQuery = useQuery({
    queryKey: ['checklist', fair.id],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/checklist', {
          params: { path: { fair_id: fair.id } },
        }),
      ),
  });
  const statistics = useStatistics(fair.id).data;
  return (
    <>
      <PageHeader
        title="Overview"
        description={`${formatTimeRange(fair)} · ${fair.venue}, ${fair.city}`}
        actions={<PublishButton fair={fair} checklist={checklistQuery.data} />}
      />
      <Stack>
        {fair.published && statistics && (
          <FigureCards figures={buildFigures(statistics)} />
        )}
        <div className={classes.columns}>
          <div>
            <QueryContent query={checklistQuery}>
              {items => <Checklist fair={fair} items={items} />}
            </QueryContent>
          </div>
          <Shortcuts fair={fair} />
        </div>
      </Stack>
    </>
  );
}

export function OverviewPage(): JSX.Element {
  const fair = useFair();
  return (
    <Routes>
      <Route path="poster" element={<PosterPage fair={fair} />} />
      <Route path="*" element={<Overview fair={fair} />} />
    </Routes>
  );
}
