import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { updateProfile } from '../../src/db/accountRepository';
import { saveNote } from '../../src/db/noteRepository';
import { useCurrentUser } from '../../src/hooks/useCurrentUser';
import { useFairDownload } from '../../src/hooks/useFairDownload';
import { useIsOffline } from '../../src/hooks/useIsOffline';
import { useSyncRefresh } from '../../src/hooks/useSyncRefresh';
import { useMediaUri } from '../../src/screens/floorPlan/useMediaUri';
import { useNote } from '../../src/screens/notes/useNote';
import {
  buildExhibitor,
  buildFloorPlan,
  buildSnapshot,
  FAIR_ID,
} from '../support/factories';
import { renderWithSession } from '../support/renderWithSession';

function HookOutput({ useOutput }: { useOutput(): unknown }) {
  return <Text>{String(useOutput())}</Text>;
}

function useDownloadStatus() {
  return useFairDownload().status;
}

test('a query shows a committed write', async () => {
  const exhibitor = buildExhibitor();
  const useNoteText = () => useNote(exhibitor.id).data?.text;
  const { session } = await renderWithSession(
    <HookOutput useOutput={useNoteText} />,
    {
      catalog: { exhibitors: [exhibitor] },
    },
  );
  const edit = {
    exhibitorId: exhibitor.id,
    text: 'Ask about mentoring',
    baseText: '',
  };

  await act(() =>
    session.database.runInTransaction(transaction =>
      saveNote(transaction, edit, session.clock),
    ),
  );

  expect(await screen.findByText('Ask about mentoring')).toBeOnTheScreen();
});

test('useCurrentUser shows a profile edit made offline', async () => {
  const useDisplayName = () => useCurrentUser().displayName;
  const { session } = await renderWithSession(
    <HookOutput useOutput={useDisplayName} />,
  );

  await act(() =>
    session.database.runInTransaction(transaction =>
      updateProfile(transaction, { displayName: 'José Nguyễn' }, session.clock),
    ),
  );

  expect(await screen.findByText('José Nguyễn')).toBeOnTheScreen();
});

test('useIsOffline is true when the network is connected and requests fail', async () => {
  await renderWithSession(<HookOutput useOutput={useIsOffline} />);

  expect(await screen.findByText('true')).toBeOnTheScreen();
});

test('useFairDownload is ready offline for a downloaded fair', async () => {
  await renderWithSession(<HookOutput useOutput={useDownloadStatus} />);

  expect(await screen.findByText('ready')).toBeOnTheScreen();
});

test('useFairDownload is notDownloaded offline for a fair that was never downloaded', async () => {
  await renderWithSession(<HookOutput useOutput={useDownloadStatus} />, {
    catalog: null,
  });

  expect(await screen.findByText('notDownloaded')).toBeOnTheScreen();
});

test('useFairDownload is notDownloaded with no wait for a request while offline', async () => {
  const { services } = await renderWithSession(
    <HookOutput useOutput={useDownloadStatus} />,
    {
      catalog: null,
      configureApi: api =>
        api.on('GET /notifications', () => new Promise(() => {})),
    },
  );

  act(() => services.networkMonitor.setConnected(false));

  expect(await screen.findByText('notDownloaded')).toBeOnTheScreen();
});

test('useFairDownload is error when the server is unavailable during the first download', async () => {
  const body = { errorCode: 'unavailable', detail: 'Try again.' };

  await renderWithSession(<HookOutput useOutput={useDownloadStatus} />, {
    catalog: null,
    configureApi: api => api.on('GET /notifications', { status: 503, body }),
  });

  expect(await screen.findByText('error')).toBeOnTheScreen();
});

test("useSyncRefresh shows the server's message when the sync fails", async () => {
  const body = { errorCode: 'unavailable', detail: 'The server is busy.' };
  function RefreshButton() {
    return <Text onPress={useSyncRefresh().refresh}>Refresh</Text>;
  }
  await renderWithSession(<RefreshButton />, {
    configureApi: api => api.on('GET /notifications', { status: 503, body }),
  });

  fireEvent.press(screen.getByText('Refresh'));

  expect(await screen.findByText('The server is busy.')).toBeOnTheScreen();
});

test('useMediaUri returns the downloaded file of the hall image', async () => {
  const floorPlan = buildFloorPlan({ imageUrl: '/media/abc.png' });
  const useHallUri = () => useMediaUri(floorPlan.imageUrl);

  await renderWithSession(<HookOutput useOutput={useHallUri} />, {
    catalog: { floorPlan },
    configureApi(api) {
      api.announce({ [`floor-plan:${FAIR_ID}`]: 1 });
      api.on(`GET /fairs/${FAIR_ID}/floor-plan`, {
        body: buildSnapshot([floorPlan]),
      });
    },
  });

  expect(await screen.findByText('file:///images/abc.png')).toBeOnTheScreen();
});

test('useMediaUri returns the server URL of an image that is not downloaded', async () => {
  const useHallUri = () => useMediaUri('/media/hall.png');

  await renderWithSession(<HookOutput useOutput={useHallUri} />);

  expect(
    await screen.findByText('http://127.0.0.1/media/hall.png'),
  ).toBeOnTheScreen();
});
