import { createFairWithExhibitors } from './support/backend';
import {
  type DedicatedBackend,
  startDedicatedBackend,
} from './support/dedicatedBackend';
import { InterviewDevice, syncInOrder } from './support/interviews';

let server: DedicatedBackend;

beforeAll(async () => {
  server = await startDedicatedBackend();
});

afterAll(() => server.stop());

test.each(['recruiter', 'seeker'])(
  'an accepted interview that the backup lacks returns when the %s syncs first',
  async firstRole => {
    const { fair, cedar } = await createFairWithExhibitors(server.client);
    const recruiter = await InterviewDevice.signInRecruiter(
      fair,
      cedar,
      server.client,
    );
    const seeker = await InterviewDevice.signInSeeker(fair, server.client);
    const id = await recruiter.offerInterview(seeker, 2);
    await syncInOrder(recruiter, seeker);
    await seeker.editInterview(id, { status: 'accepted' });
    await syncInOrder(seeker, recruiter);

    await server.postgres.query('delete from interview');
    await server.rotateEpoch();
    await syncInOrder(
      firstRole === 'seeker' ? seeker : recruiter,
      recruiter,
      seeker,
      recruiter,
    );

    const expected = { confirmed: { status: 'accepted' }, edit: null };
    expect(await recruiter.findEntry(id)).toMatchObject(expected);
    expect(await seeker.findEntry(id)).toMatchObject(expected);
  },
);

test('an offer is marked as resent only after the server has confirmed it', async () => {
  const { fair, cedar } = await createFairWithExhibitors(server.client);
  const recruiter = await InterviewDevice.signInRecruiter(
    fair,
    cedar,
    server.client,
  );
  const seeker = await InterviewDevice.signInSeeker(fair, server.client);
  const put = jest.spyOn(recruiter.device.session.apiClient, 'put');
  await recruiter.offerInterview(seeker, 2);
  await syncInOrder(recruiter);

  await server.rotateEpoch();
  await syncInOrder(recruiter);

  expect(put.mock.calls).toMatchObject([
    ['/interviews', { items: [{ isResent: false }] }],
    ['/interviews', { items: [{ isResent: true }] }],
  ]);
});
