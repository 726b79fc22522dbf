import {Fragment} from 'react';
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
import type {PreviewOptions} from './preview/previewOptions';
import type {RunDetector} from './recording/detector';
import type {Sequence} from './sequence/readSequence';
import {SequenceControl} from './sequence/SequenceControl';
import {createSequenceFeed} from './sequence/sequenceFeed';
import type {SequenceFeed} from './sequence/sequenceFeed';
import {createSequenceSeed} from './sequence/sequenceSeed';

const root = createRoot(document.getElementById('root')!);
let launchCount = 0;

/** Launches the app in the phone frame, in place of any running one. */
async function launchPreview(
  {phoneName = 'notched', routes, ...options}: PreviewOptions,
  sequenceFeed?: SequenceFeed,
): Promise<void> {
  const services = {...createDevServices(options), ...sequenceFeed?.services};
  services.audio.subscribeToAlerts(playAlertSound);
  const app = createApp(services);
  const navigation = createPreviewNavigation();
  window.preview = {app, navigation, services};

  launchApp(app.store, (...firstRoutes) =>
    navigation.setRoot(...(routes ?? firstRoutes)),
  );
  await app.store.load();

  launchCount += 1;
  root.render(
    <Fragment key={launchCount}>
      <PhoneFrame app={app} navigation={navigation} phoneName={phoneName} />
      <Controls services={services}>
        <SequenceControl feed={sequenceFeed} onLoad={launchSequence} />
      </Controls>
    </Fragment>,
  );
}

function launchSequence(sequence: Sequence, runDetector: RunDetector): void {
  const {phoneName, device} = readPreviewOptions();
  const seed = createSequenceSeed(sequence);
  launchPreview(
    {phoneName, device, seed, routes: [{name: 'Drive'}]},
    createSequenceFeed(sequence, runDetector),
  );
}

loadFonts().then(() => launchPreview(readPreviewOptions()));
