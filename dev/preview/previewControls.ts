import type { SharedText } from '../../src/services/services';

export interface SharedFileContent {
  fileName: string;
  content: string;
}

/** What the app has handed to the system since it started. */
export interface PreviewOutput {
  sharedFiles: SharedFileContent[];
  sharedTexts: SharedText[];
  openedUrls: string[];
}

/** Lets the phone frame and the tests act as the operating system. */
export interface PreviewControls {
  getOutput: () => PreviewOutput;
  openDeepLink: (url: string) => void;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

/** Returns the path of the app's page. `deepLink` simulates a cold start from a link. */
export function formatPreviewPath(apiUrl: string, deepLink?: string): string {
  const parameters = new URLSearchParams({ apiUrl });
  if (deepLink) {
    parameters.set('deepLink', deepLink);
  }
  return `/preview.html?${parameters}`;
}
