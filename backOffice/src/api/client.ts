import createClient from 'openapi-fetch';

import { ApiError } from './ApiError';
import { useSession } from './session';
import type { paths } from './types';

const UNAUTHORIZED_STATUS = 401;

// The page is served at <API>/organizer/.
const API_URL = new URL('..', location.href).href.replace(/\/$/, '');

async function readError(response: Response): Promise<ApiError> {
  if (response.status === UNAUTHORIZED_STATUS) {
    return new ApiError(response.status, {
      errorCode: 'admin_token_invalid',
      detail:
        'The admin token was refused. Once you have signed in, try again.',
    });
  }
  // A reverse proxy answers with its own page.
  const isApiResponse =
    response.headers.get('Content-Type') === 'application/json';
  return new ApiError(
    response.status,
    isApiResponse
      ? await response.json()
      : {
          errorCode: 'unexpected_response',
          detail: `The server answered with error ${response.status}. Try again in a moment.`,
        },
  );
}

/** Calls the API with the admin token. Every failure rejects with an `ApiError`. */
export const api = createClient<paths>({ baseUrl: API_URL });

api.use({
  onRequest({ request }) {
    if (!request.headers.has('Authorization')) {
      const { adminToken } = useSession.getState();
      request.headers.set('Authorization', `Bearer ${adminToken}`);
    }
  },
  async onResponse({ request, response }) {
    const { adminToken } = useSession.getState();
    if (
      response.status === UNAUTHORIZED_STATUS &&
      request.headers.get('Authorization') === `Bearer ${adminToken}`
    ) {
      useSession.setState({ isRejected: true });
    }
    if (!response.ok) {
      throw await readError(response);
    }
  },
  onError() {
    return new ApiError(null, {
      errorCode: 'connection_failed',
      detail: "Can't reach the server. Check your connection and try again.",
    });
  },
});

/** Returns the body of a call: `getData(api.GET('/admin/fairs'))`. */
export async function getData<Data>(
  call: Promise<{ data?: Data }>,
): Promise<Data> {
  return (await call).data as Data;
}

/** Resolves a path that the API returned, such as a logo's. */
export function getMediaUrl(mediaPath: string): string {
  return API_URL + mediaPath;
}

type FormValue = string | number | boolean | File;

/** OpenAPI types a file as a string. */
type MultipartBody<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends File
    ? string
    : Fields[Name] extends File[]
      ? string[]
      : Fields[Name];
};

/** Returns the request options that send `fields` as multipart form data. */
export function buildMultipart<
  Fields extends Record<string, FormValue | FormValue[] | null | undefined>,
>(
  fields: Fields,
): { body: MultipartBody<Fields>; bodySerializer: () => FormData } {
  const formData = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values ?? []].flat()) {
      formData.append(name, value instanceof File ? value : String(value));
    }
  }
  return {
    body: fields as MultipartBody<Fields>,
    bodySerializer: () => formData,
  };
}
