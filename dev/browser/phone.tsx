import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { navigationRef } from '../../src/navigation/shortcuts';
import { loadFonts } from './fonts';
import { HeadsUp } from './HeadsUp';
import { obeyDesk } from './obeyDesk';
import { ports } from './ports';
import { startInTown } from './standIns/locator';
import { handset } from './standIns/thisPhone';
import { tapNotification } from './standIns/tray';

function goBack() {
  if (navigationRef.canGoBack()) {
    navigationRef.goBack();
  }
}

globalThis.remote = { handset, tapNotification, goBack };

await Promise.all([loadFonts(), startInTown()]);

AppRegistry.registerComponent('Huacal', () => App);
AppRegistry.runApplication('Huacal', {
  rootTag: document.getElementById('app'),
  initialProps: { ports },
});

createRoot(document.getElementById('tray')!).render(<HeadsUp />);
obeyDesk();
