import { randomBytes } from 'node:crypto';

import Papa from 'papaparse';
import { PNG } from 'pngjs';

import type { components } from '../../src/api/schema';
import type { Exhibitor, Fair, User, UserUpdate } from '../../src/api/types';
import { type ExhibitorRow, formatExhibitorCsv } from './exhibitorCsv';
import { InboxClient } from './InboxClient';
import {
  buildUpload,
  createTypedClient,
  type TypedClient,
} from './typedClient';

export type { Exhibitor, Fair };

export interface BackendConnection {
  apiUrl: string;
  inboxUrl: string;
  adminToken: string;
  jwtSecret: string;
  databaseUrl: string;
}

export interface Account {
  email: string;
  token: string;
  user: User;
}

/** Fractions of the floor plan's width and height. */
interface Position {
  x: number;
  y: number;
}

export interface BoothPosition extends Position {
  label: string;
}

interface AccountOptions {
  email?: string;
  displayName?: string;
}

const HOUR_MS = 3_600_000;
const WEEK_MS = 7 * 24 * HOUR_MS;

function createUniqueSuffix(): string {
  return randomBytes(3).toString('hex');
}

/** Rate limits are per address, so each test account needs its own. */
export function createUniqueEmail(prefix = 'user'): string {
  return `${prefix}.${createUniqueSuffix()}@example.org`;
}

function drawBlankHall(): Buffer {
  const image = new PNG({ width: 1000, height: 1400 });
  image.data.fill(255);
  return PNG.sync.write(image, { filterType: 0 });
}

/** Creates data through the HTTP API, as an organizer and the app's users would. */
export class BackendClient {
  readonly admin: TypedClient;
  readonly inbox: InboxClient;
  private readonly anonymous: TypedClient;

  constructor(readonly connection: BackendConnection) {
    this.admin = createTypedClient(connection.apiUrl, connection.adminToken);
    this.anonymous = createTypedClient(connection.apiUrl);
    this.inbox = new InboxClient(connection.inboxUrl);
  }

  createUserClient(token: string): TypedClient {
    return createTypedClient(this.connection.apiUrl, token);
  }

  /** Creates a published fair that starts in a week. */
  async createFair(
    overrides: Partial<components['schemas']['FairCreate']> = {},
  ): Promise<Fair> {
    const { data } = await this.admin.POST('/admin/fairs', {
      body: {
        name: `Educator Fair ${createUniqueSuffix()}`,
        startsAt: new Date(Date.now() + WEEK_MS).toISOString(),
        endsAt: new Date(Date.now() + WEEK_MS + 6 * HOUR_MS).toISOString(),
        timeZone: 'America/Los_Angeles',
        venue: 'Convention Center',
        city: 'Portland',
        published: true,
        ...overrides,
      },
    });
    return data!;
  }

  async unpublishFair(fairId: string): Promise<void> {
    await this.admin.PATCH('/admin/fairs/{fair_id}', {
      params: { path: { fair_id: fairId } },
      body: { published: false },
    });
  }

  async unpublishAllFairs(): Promise<void> {
    const { data: fairs } = await this.anonymous.GET('/fairs');
    for (const fair of fairs!) {
      await this.unpublishFair(fair.id);
    }
  }

  /** Returns the stored exhibitors in the order of `rows`, whose names must be unique. */
  async importExhibitors(
    fairId: string,
    rows: ExhibitorRow[],
  ): Promise<Exhibitor[]> {
    const params = { path: { fair_id: fairId } };
    await this.admin.POST('/admin/fairs/{fair_id}/exhibitors/import', {
      params,
      ...buildUpload('exhibitors.csv', formatExhibitorCsv(rows)),
    });
    const { data } = await this.admin.GET('/admin/fairs/{fair_id}/exhibitors', {
      params,
    });
    const exhibitorsByName = new Map(
      data!.map(exhibitor => [exhibitor.name, exhibitor]),
    );
    return rows.map(row => exhibitorsByName.get(row.name)!);
  }

  async withdrawExhibitor(exhibitorId: string): Promise<void> {
    await this.admin.DELETE('/admin/exhibitors/{exhibitor_id}', {
      params: { path: { exhibitor_id: exhibitorId } },
    });
  }

  async moveExhibitor(exhibitorId: string, boothLabel: string): Promise<void> {
    await this.admin.PATCH('/admin/exhibitors/{exhibitor_id}', {
      params: { path: { exhibitor_id: exhibitorId } },
      body: { boothLabel },
    });
  }

  async uploadLogo(exhibitorId: string, png: Buffer): Promise<void> {
    await this.admin.PUT('/admin/exhibitors/{exhibitor_id}/logo', {
      params: { path: { exhibitor_id: exhibitorId } },
      ...buildUpload('logo.png', png),
    });
  }

  async uploadFloorPlan(
    fairId: string,
    booths: BoothPosition[],
    entrancePosition?: Position,
    png = drawBlankHall(),
  ): Promise<void> {
    const params = { path: { fair_id: fairId } };
    await this.admin.PUT('/admin/fairs/{fair_id}/floor-plan', {
      params,
      ...buildUpload('hall.png', png),
    });
    await this.admin.POST('/admin/fairs/{fair_id}/booths/import', {
      params,
      ...buildUpload(
        'booths.csv',
        Papa.unparse(booths, { columns: ['label', 'x', 'y'] }),
      ),
    });
    if (entrancePosition) {
      await this.admin.PATCH('/admin/fairs/{fair_id}/floor-plan', {
        params,
        body: { entrancePosition },
      });
    }
  }

  async signIn(email: string, inviteCode?: string): Promise<Account> {
    const code = await this.inbox.captureSignInCode(email, () =>
      this.anonymous.POST('/auth/request-code', { body: { email } }),
    );
    const { data } = await this.anonymous.POST('/auth/verify', {
      body: { email, code, inviteCode },
    });
    return { email, ...data! };
  }

  async createSeeker({
    email = createUniqueEmail('seeker'),
    ...details
  }: AccountOptions & Pick<UserUpdate, 'profile'> = {}): Promise<Account> {
    const { token } = await this.signIn(email);
    const { data } = await this.createUserClient(token).PATCH('/me', {
      body: { role: 'seeker', ...details },
    });
    return { email, token, user: data! };
  }

  async createInviteCode(
    exhibitor: Exhibitor,
    {
      email = createUniqueEmail('recruiter'),
      displayName = 'Dana Whitfield',
    }: AccountOptions = {},
  ): Promise<string> {
    const { data } = await this.admin.POST(
      '/admin/exhibitors/{exhibitor_id}/invite-codes',
      {
        params: { path: { exhibitor_id: exhibitor.id } },
        body: { recipients: [{ email, name: displayName }] },
      },
    );
    return data![0]!.inviteCode;
  }

  async createRecruiter(
    exhibitor: Exhibitor,
    {
      email = createUniqueEmail('recruiter'),
      displayName,
    }: AccountOptions = {},
  ): Promise<Account> {
    const inviteCode = await this.createInviteCode(exhibitor, {
      email,
      displayName,
    });
    return this.signIn(email, inviteCode);
  }

  /** Revokes the recruiter's first membership. */
  async revokeMembership({ user }: Account): Promise<void> {
    await this.admin.DELETE('/admin/memberships/{membership_id}', {
      params: { path: { membership_id: user.memberships[0]!.id } },
    });
  }

  async addFavorites(
    { token }: Account,
    exhibitors: Exhibitor[],
  ): Promise<void> {
    const updatedAt = new Date().toISOString();
    await this.createUserClient(token).PUT('/favorites', {
      body: {
        items: exhibitors.map(({ id }) => ({
          exhibitorId: id,
          isFavorite: true,
          updatedAt,
        })),
      },
    });
  }

  /** Writes as another device of the account that has never pulled the note. */
  async putNote(
    { token }: Account,
    exhibitorId: string,
    text: string,
    updatedAt = new Date().toISOString(),
  ): Promise<void> {
    await this.createUserClient(token).PUT('/notes/{exhibitor_id}', {
      params: { path: { exhibitor_id: exhibitorId } },
      body: { text, updatedAt },
    });
  }
}
