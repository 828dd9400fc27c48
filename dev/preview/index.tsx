import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createBrowserServices } from './browserServices';

async function startPreview(): Promise<void> {
  const parameters = new URLSearchParams(window.location.search);
  const apiUrl = parameters.get('apiUrl');
  if (!apiUrl) {
    throw new Error('preview.html requires the query parameter apiUrl.');
  }
  const { services, controls } = await createBrowserServices(
    apiUrl,
    parameters.get('deepLink'),
  );
  registerRootComponent(() => <App services={services} />);
  window.previewControls = controls;
}

void startPreview();
