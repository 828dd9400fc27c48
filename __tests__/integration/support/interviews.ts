import { randomUUID } from 'node:crypto';

import type { Account } from '../../../dev/backend/BackendClient';
import type { Exhibitor, Fair, Interview } from '../../../src/api/types';
import { getAccount } from '../../../src/db/accountRepository';
import {
  listInterviews,
  saveInterview,
} from '../../../src/db/interviewRepository';
import { SEEKER_SCOPE_ID } from '../../../src/db/interviewSyncRepository';
import { listSlots } from '../../../src/screens/interviews/interviewSlots';
import { backend } from './backend';
import { TestDevice } from './TestDevice';

function getSlotTimes(fair: Fair, slotIndex: number) {
  const { startMs, endMs } = listSlots(fair)[slotIndex]!;
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(endMs).toISOString(),
  };
}

/** A recruiter's or a seeker's device, with the writes that its screens make. */
export class InterviewDevice {
  private constructor(
    readonly account: Account,
    readonly device: TestDevice,
    private readonly fair: Fair,
    private readonly scopeId: string,
  ) {}

  static async signInSeeker(fair: Fair, client = backend) {
    const account = await client.createSeeker();
    return new InterviewDevice(
      account,
      await TestDevice.signIn(account, fair, client),
      fair,
      SEEKER_SCOPE_ID,
    );
  }

  static async signInRecruiter(
    fair: Fair,
    exhibitor: Exhibitor,
    client = backend,
  ) {
    const account = await client.createRecruiter(exhibitor);
    return new InterviewDevice(
      account,
      await TestDevice.signIn(account, fair, client),
      fair,
      exhibitor.id,
    );
  }

  /** Returns the id of the queued offer. */
  async offerInterview(seeker: InterviewDevice, slotIndex: number) {
    const id = randomUUID();
    const interviewer = await getAccount(this.device.reader);
    await this.device.write(saveInterview, {
      scopeId: this.scopeId,
      interview: {
        id,
        fairId: this.fair.id,
        exhibitorId: this.scopeId,
        exhibitorName: '',
        isPrivate: false,
        isWalkUp: false,
        seekerCode: seeker.account.user.profile!.profileCode,
        candidateName: 'Maya Okafor',
        interviewerId: interviewer.id,
        interviewerName: interviewer.displayName,
        interviewerEmail: null,
        ...getSlotTimes(this.fair, slotIndex),
        location: 'Table 4',
        status: 'offered',
        cancelReason: null,
      },
    });
    return id;
  }

  async editInterview(id: string, changes: Partial<Interview>) {
    const { interview } = (await this.findEntry(id))!;
    await this.device.write(saveInterview, {
      scopeId: this.scopeId,
      interview: { ...interview, ...changes },
    });
  }

  moveInterview(id: string, slotIndex: number) {
    return this.editInterview(id, {
      ...getSlotTimes(this.fair, slotIndex),
      status: 'offered',
    });
  }

  listEntries() {
    return listInterviews(this.device.reader, this.scopeId);
  }

  async findEntry(id: string) {
    return (await this.listEntries()).find(
      ({ interview }) => interview.id === id,
    );
  }

  /** Returns the status and the slot that the device shows. */
  async getState(id: string) {
    const { status, startsAt } = (await this.findEntry(id))!.interview;
    const slotIndex = listSlots(this.fair).findIndex(
      ({ startMs }) => startMs === Date.parse(startsAt),
    );
    return { status, slotIndex };
  }
}

/** Reconnects and syncs the devices one after another. */
export async function syncInOrder(...devices: InterviewDevice[]) {
  for (const { device } of devices) {
    await device.reconnect();
  }
}
