import { type ReactElement, useRef } from 'react';

import { DEMO_LOGINS } from '../../demo/demoLogins';
import { formatPreviewPath, type PreviewControls } from '../previewControls';
import { InboxPanel } from './InboxPanel';
import { OutputPanel } from './OutputPanel';

interface FramePageProps {
  apiUrl: string;
  inboxUrl: string;
}

export function FramePage({ apiUrl, inboxUrl }: FramePageProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const getControls = (): PreviewControls | undefined =>
    iframeRef.current?.contentWindow?.previewControls;

  return (
    <main>
      <div className="phone">
        <iframe
          ref={iframeRef}
          title="App"
          src={formatPreviewPath({ apiUrl })}
        />
      </div>
      <aside>
        <h1>Teacher Fair Planner</h1>
        <section>
          <h2>Test logins</h2>
          <p>
            Job seeker: <code>{DEMO_LOGINS.seekerEmail}</code>
            <br />
            Recruiter: <code>{DEMO_LOGINS.recruiterEmail}</code>
          </p>
          <p className="hint">
            Any other address creates an account. Organizers use the back
            office, whose address and token are in the terminal.
          </p>
        </section>
        <section>
          <h2>Open a link in the app</h2>
          <form
            action={formData =>
              getControls()?.openDeepLink(String(formData.get('deepLink')))
            }
          >
            <input
              name="deepLink"
              aria-label="Link"
              placeholder="fairplanner://assess?profileCode=…"
              required
            />
            <button>Open</button>
          </form>
        </section>
        <section>
          <h2>Show an image to the camera</h2>
          <input
            type="file"
            accept="image/*"
            aria-label="Image of a QR code"
            onChange={({ target }) => {
              const [file] = target.files ?? [];
              if (file) {
                void getControls()?.showImageToCamera(
                  URL.createObjectURL(file),
                );
              }
              target.value = '';
            }}
          />
        </section>
        <OutputPanel getControls={getControls} />
        <InboxPanel inboxUrl={inboxUrl} />
      </aside>
    </main>
  );
}
