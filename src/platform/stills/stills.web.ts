import { bitmapPicture } from '../pictures/pictures.web';
import { Remote } from '../remote/remote';
import type { StillsPort } from './port';
import type { StillCalls } from './stills.worker';

/** The worker starts with the first call, and again after a crash. */
function stillsWorker(): Remote<StillCalls> {
  let worker: Worker | null = null;
  const remote = new Remote<StillCalls>((message) => (worker ??= start()).postMessage(message));
  function start(): Worker {
    const started = new Worker(new URL('./stills.worker', window.location.href));
    started.addEventListener('message', ({ data }) => remote.receive(data));
    started.addEventListener('error', () => {
      started.terminate();
      worker = null;
      remote.failAll('The picture decoder stopped.');
    });
    return started;
  }
  return remote;
}

const [foreground, background] = [stillsWorker(), stillsWorker()];

export const stills: StillsPort = {
  measure: (file) => foreground.call('measure', file.location as File),
  picture: async (file, frame) => bitmapPicture(await foreground.call('bitmap', file.location as File, frame)),
  jpeg: (file, frame) => background.call('jpeg', file.location as File, frame),
};
