import { buildBackOffice } from '../../dev/backOfficeBuild';
import { startStaticPreview } from '../../dev/staticPreview';

/** Serves a production build unless `PREVIEW_URL` names a running Metro. Returns the teardown. */
export default async function setUpPreview() {
  await buildBackOffice();
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const preview = await startStaticPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
