import { fromByteArray } from 'base64-js';
import { debounce } from 'es-toolkit/function';
import { randomUUID } from 'expo-crypto';
import ReactNativeBlobUtil, {
  type ReactNativeBlobUtilResponseInfo,
} from 'react-native-blob-util';

import type { FileStore } from '../services';

/** The longest pause between two packets, not the duration of the download. */
const IDLE_TIMEOUT_MS = 15_000;

const { fs } = ReactNativeBlobUtil;

/** On Android, react-native-share can read private files only from the cache directory. */
function getExportDirectory(): string {
  return `${fs.dirs.CacheDir}/exports`;
}

/** AppDelegate.swift excludes this directory from backups by name. */
function getImagePath(fileName: string): string {
  return `${fs.dirs.DocumentDir}/images/${fileName}`;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

function formatFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Header names keep the letter case that the server or the platform gave them. */
function getContentType({ headers }: ReactNativeBlobUtilResponseInfo): string {
  const header = Object.entries<string>(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return header?.[1] ?? '';
}

/** On Android the library's `timeout` covers only the connection, so a stalled body would never settle. */
async function downloadToFile(
  url: string,
  path: string,
): Promise<ReactNativeBlobUtilResponseInfo> {
  const request = ReactNativeBlobUtil.config({ path }).fetch('GET', url);
  const restartIdleTimer = debounce(() => request.cancel(), IDLE_TIMEOUT_MS);
  restartIdleTimer();
  try {
    return (await request.progress(restartIdleTimer)).info();
  } finally {
    restartIdleTimer.cancel();
  }
}

export const blobUtilFileStore: FileStore = {
  async writeExportFile(fileName, content) {
    const path = `${getExportDirectory()}/${fileName}`;
    // On iOS, text passed to a native module loses a leading byte order mark.
    await fs.writeFile(path, fromByteArray(content), 'base64');
    return formatFileUri(path);
  },

  deleteExportFiles() {
    return deleteIfExists(getExportDirectory());
  },

  async downloadImage(url, fileName) {
    const path = getImagePath(fileName);
    // Error pages and interrupted responses are written to disk too.
    const temporaryPath = getImagePath(`${randomUUID()}.download`);
    try {
      const responseInfo = await downloadToFile(url, temporaryPath);
      const { status } = responseInfo;
      const contentType = getContentType(responseInfo);
      if (status !== 200 || !contentType.startsWith('image/')) {
        throw new Error(
          `${url} returned status ${status} with type "${contentType}".`,
        );
      }
      // On iOS, `mv` fails if the target exists. One name always has the same content.
      if (!(await fs.exists(path))) {
        await fs.mv(temporaryPath, path);
      }
    } finally {
      await deleteIfExists(temporaryPath);
    }
  },

  async findImageUri(fileName) {
    const path = getImagePath(fileName);
    return (await fs.exists(path)) ? formatFileUri(path) : null;
  },
};
