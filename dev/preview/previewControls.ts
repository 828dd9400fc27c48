import type { CameraState, SharedText } from '../../src/services/services';

interface SharedFileContent {
  fileName: string;
  base64Content: string;
}

/** What the app has handed to the system since it started. */
interface PreviewOutput {
  sharedFiles: SharedFileContent[];
  sharedTexts: SharedText[];
  openedUrls: string[];
}

/** Lets the phone frame and the tests act as the operating system. */
export interface PreviewControls {
  getOutput: () => PreviewOutput;
  openDeepLink: (url: string) => void;
  /** Holds the image at `imageUrl` in front of the camera. */
  showImageToCamera: (imageUrl: string) => Promise<void>;
  setCameraAccess: (access: CameraState['access']) => void;
  disableFileSharing: () => void;
  setConnected: (isConnected: boolean) => void;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

export interface LaunchOptions {
  apiUrl: string;
  /** Simulates a cold start from this link. */
  deepLink?: string;
  isOffline?: boolean;
  /** The system's text size; 2 is 200%. */
  fontScale?: number;
}

export function formatPreviewPath(options: LaunchOptions): string {
  return `/preview.html?${new URLSearchParams({ launch: JSON.stringify(options) })}`;
}

export function parseLaunchOptions(queryString: string): LaunchOptions {
  const json = new URLSearchParams(queryString).get('launch');
  if (!json) {
    throw new Error(
      'preview.html requires the query parameter "launch"; open /frame.html instead.',
    );
  }
  return JSON.parse(json);
}
