import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createBrowserServices } from './browserServices';
import { parseLaunchOptions } from './previewControls';

async function startPreview(): Promise<void> {
  const { services, controls } = await createBrowserServices(
    parseLaunchOptions(window.location.search),
  );
  registerRootComponent(() => <App services={services} />);
  window.previewControls = controls;
}

void startPreview();
