import { Button, Card, Code, Skeleton } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import encodeQR from 'qr';
import type { JSX } from 'react';

import { api, getData } from '../../api/client';
import type { Fair } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { Icon, type IconName } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { PageHeader } from '../../components/PageHeader';
import { QueryContent } from '../../components/QueryContent';
import { formatTimeRange } from '../../utils/format';
import classes from './PosterPage.module.css';

/** The margin that the QR specification requires, in modules. */
const QUIET_ZONE_SIZE = 4;

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'search', text: 'See who is hiring in your subject' },
  { icon: 'map-outline', text: 'Plan your route through the hall' },
  { icon: 'create-outline', text: 'Take notes, even with no signal' },
];

function Poster({
  fair,
  appDownloadUrl,
}: {
  fair: Fair;
  appDownloadUrl: string;
}): JSX.Element {
  const qrCode = encodeQR(appDownloadUrl, 'svg', { border: QUIET_ZONE_SIZE });
  return (
    <article aria-label="Poster" className={classes.sheet}>
      <div className={classes.content}>
        <div className={classes.brand}>
          <Logo size={40} /> Teacher Fair Planner
        </div>
        <div>
          <h2 className={classes.name}>{fair.name}</h2>
          <div>{formatTimeRange(fair)}</div>
          <div>
            {fair.venue}, {fair.city}
          </div>
        </div>
        <img
          className={classes.code}
          alt="QR code of the app's download link"
          src={`data:image/svg+xml,${encodeURIComponent(qrCode)}`}
        />
        <div>
          <div className={classes.prompt}>Scan to get the app</div>
          <div>{appDownloadUrl}</div>
        </div>
        <ul className={classes.benefits}>
          {BENEFITS.map(({ icon, text }) => (
            <li key={icon}>
              <Icon name={icon} size={26} />
              {text}
            </li>
          ))}
        </ul>
      </div>
    </article>
  );
}

export function PosterPage({ fair }: { fair: Fair }): JSX.Element {
  const posterQuery = useQuery({
    queryKey: ['poster', fair.id],
    queryFn: () =>
      getData(
        api.GET('/admin/fairs/{fair_id}/poster', {
          params: { path: { fair_id: fair.id } },
        }),
      ),
  });
  return (
    <>
      <div data-screen-only>
        <PageHeader
          title="Poster"
          description="Print it for the check-in desk, or save it as a PDF for your e-mails."
          actions={
            posterQuery.data?.appDownloadUrl && (
              <Button
                leftSection={<Icon name="print-outline" />}
                onClick={() => print()}
              >
                Print
              </Button>
            )
          }
        />
      </div>
      <QueryContent
        query={posterQuery}
        skeleton={<Skeleton className={classes.sheet} />}
      >
        {({ appDownloadUrl }) =>
          appDownloadUrl ? (
            <Poster fair={fair} appDownloadUrl={appDownloadUrl} />
          ) : (
            <Card>
              <EmptyState
                icon="qr-code-outline"
                title="The app has no download link yet"
                message={
                  <>
                    Ask whoever runs your server to set{' '}
                    <Code>APP_DOWNLOAD_URL</Code>. The poster and the invite
                    e-mails then carry it.
                  </>
                }
              />
            </Card>
          )
        }
      </QueryContent>
    </>
  );
}
