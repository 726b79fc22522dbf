import {createRoot} from 'react-dom/client';
import {createApp} from '../bootstrap/createApp';
import {launchApp} from '../bootstrap/launch';
import {createDevServices} from './devServices';
import {Controls} from './preview/Controls';
import {loadFonts} from './preview/loadFonts';
import {PhoneFrame} from './preview/PhoneFrame';
import {playAlertSound} from './preview/playAlertSound';
import {createPreviewNavigation} from './preview/previewNavigation';
import {readPreviewOptions} from './preview/previewOptions';

async function startPreview(): Promise<void> {
  const {phoneName = 'notched', routes, ...options} = readPreviewOptions();
  const services = createDevServices(options);
  services.audio.subscribeToAlerts(playAlertSound);
  const app = createApp(services);
  const navigation = createPreviewNavigation();
  window.preview = {app, navigation, services};

  await loadFonts();
  launchApp(app.store, (...firstRoutes) =>
    navigation.setRoot(...(routes ?? firstRoutes)),
  );
  await app.store.load();

  createRoot(document.getElementById('root')!).render(
    <>
      <PhoneFrame app={app} navigation={navigation} phoneName={phoneName} />
      <Controls services={services} />
    </>,
  );
}

startPreview();
