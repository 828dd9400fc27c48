import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { createBrowserServices } from './browserServices';
import { parseLaunchOptions } from './previewControls';
import { simulateFontScale } from './simulateFontScale';

async function startPreview(): Promise<void> {
  const options = parseLaunchOptions(window.location.search);
  const { services, controls } = await createBrowserServices(options);
  if (options.fontScale) {
    simulateFontScale(options.fontScale);
  }
  registerRootComponent(() => <App services={services} />);
  window.previewControls = controls;
}

void startPreview();
