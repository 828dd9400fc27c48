import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { JSX } from 'react';

import { api, getData } from '../../api/client';
import type { Fair } from '../../api/types';
import { Icon } from '../../components/Icon';
import { showErrorNotice } from '../../components/Notices';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { useFair } from '../../hooks/useFair';
import { formatDate } from '../../utils/format';
import { saveFile } from '../../utils/saveFile';
import { Report } from './Report';
import { useStatistics } from './statistics';

function DownloadMenu({ fair }: { fair: Fair }): JSX.Element {
  const { mutate, isPending } = useMutation({
    mutationFn: (table: 'exhibitors' | 'certification-areas') =>
      getData(
        api.GET('/admin/fairs/{fair_id}/statistics/export', {
          params: { path: { fair_id: fair.id }, query: { table } },
          parseAs: 'blob',
        }),
      ),
    meta: { isReadOnly: true },
    onSuccess: (content, table) =>
      saveFile(content, `${fair.name} ${table}.csv`),
    onError: showErrorNotice,
  });
  return (
    <Menu position="bottom-end" withinPortal={false}>
      <Menu.Target>
        <Button
          variant="default"
          leftSection={<Icon name="download-outline" />}
          loading={isPending}
        >
          Download CSV
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item onClick={() => mutate('exhibitors')}>
          Totals by exhibitor
        </Menu.Item>
        <Menu.Item onClick={() => mutate('certification-areas')}>
          Job seekers by certification area
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}

export function ReportPage(): JSX.Element {
  const fair = useFair();
  const statisticsQuery = useStatistics(fair.id);
  return (
    <>
      <PageHeader
        title="Report"
        description={`${fair.name} · ${formatDate(fair.startsAt, fair.timeZone)} · ${fair.city}`}
        actions={
          statisticsQuery.data && (
            <>
              <DownloadMenu fair={fair} />
              <Button
                leftSection={<Icon name="print-outline" />}
                onClick={() => print()}
              >
                Print
              </Button>
            </>
          )
        }
      />
      <QueryContent query={statisticsQuery}>
        {statistics => <Report statistics={statistics} />}
      </QueryContent>
    </>
  );
}
