import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/api/schema';

export type TypedClient = Client<paths>;

/** Creates an API client that throws on any status other than 2xx. */
export function createTypedClient(apiUrl: string, token?: string): TypedClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(
          `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
        );
      }
    },
  });
  return client;
}

/** Returns the request options that send `content` as the multipart field `file`. */
export function buildUpload(
  fileName: string,
  content: string | Buffer,
): { body: { file: string }; bodySerializer: () => FormData } {
  const formData = new FormData();
  formData.set(
    'file',
    new Blob([new Uint8Array(Buffer.from(content))]),
    fileName,
  );
  // OpenAPI types a file as a string; the serializer supplies the real content.
  return { body: { file: fileName }, bodySerializer: () => formData };
}
