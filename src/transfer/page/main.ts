// The script of the computer's page. It runs in that browser, not in the app.
import { formatBytes } from '@/library/space';
import { delay } from '@/media/waiting';
import { droppedFolders, inputFolders, type DroppedFolder } from '@/platform/files/droppedFiles.web';
import { ApiError, apiWith, type Api } from './api';
import { newRow } from './rows';
import { sendFiles } from './send';

const POLL_MS = 1500;

interface Offers {
  files: { id: string; name: string; size: number }[];
}

const byId = <Found extends HTMLElement>(id: string): Found => document.getElementById(id) as Found;
const form = document.querySelector('form')!;
const desk = document.querySelector('section')!;
let unfinished = 0;

function say(problem: string | null): void {
  Object.assign(byId('problem'), { textContent: problem, hidden: problem === null });
}

function explain(error: unknown): string {
  if (error instanceof TypeError) return 'Frame Review does not answer. Is its session running, on the same Wi-Fi?';
  const tries = error instanceof ApiError ? error.triesLeft : undefined;
  if (tries === undefined) return (error as Error).message;
  if (tries === 0) return 'Wrong PIN. The session is locked; start a new one in Frame Review.';
  return `Wrong PIN. ${tries} ${tries === 1 ? 'try' : 'tries'} left.`;
}

const hasEnded = (error: unknown): boolean => error instanceof ApiError && error.status === 410;

async function upload(api: Api, folders: readonly DroppedFolder[]): Promise<void> {
  const files = folders.flatMap((folder) => folder.files);
  if (files.length === 0) return;
  const size = files.reduce((sum, file) => sum + file.size, 0);
  const name = files.length === 1 ? files[0].name : `${files[0].name} and ${files.length - 1} more`;
  const control = new AbortController();
  const { item, detail, progress, button } = newRow(name, formatBytes(size), 'Cancel', () => control.abort());
  Object.assign(progress, { max: size || 1, value: 0, hidden: false });
  byId('uploads').prepend(item);
  unfinished++;
  try {
    await sendFiles(api, folders, {
      signal: control.signal,
      onWaiting: () => (detail.textContent = 'Connection lost. Waiting to resume…'),
      onProgress(bytes) {
        progress.value = bytes;
        detail.textContent = `${formatBytes(bytes)} of ${formatBytes(size)}`;
      },
    });
    detail.textContent = `Sent · ${formatBytes(size)}`;
  } catch (error) {
    item.className = 'failed';
    detail.textContent = control.signal.aborted ? 'Cancelled.' : explain(error);
  }
  unfinished--;
  progress.hidden = button.hidden = true;
}

function offerRow(api: Api, { id, name, size }: Offers['files'][number]): HTMLLIElement {
  const { item, detail } = newRow(name, formatBytes(size), 'Download', async () => {
    try {
      const { url } = await api<{ url: string }>('POST', `links/${id}`);
      Object.assign(document.createElement('a'), { href: url, download: '' }).click();
      [item.className, detail.textContent] = ['', formatBytes(size)];
    } catch (error) {
      [item.className, detail.textContent] = ['failed', explain(error)];
    }
  });
  return item;
}

function showOffers(api: Api, { files }: Offers): void {
  const list = byId('offers');
  const ids = files.map(({ id }) => id).join();
  if (list.dataset.ids === ids) return;
  list.dataset.ids = ids;
  list.replaceChildren(...files.map((offer) => offerRow(api, offer)));
  byId('no-offers').hidden = files.length > 0;
}

async function followOffers(api: Api): Promise<void> {
  for (;;) {
    await delay(POLL_MS);
    try {
      showOffers(api, await api<Offers>('GET', 'files'));
      say(null);
    } catch (error) {
      if (hasEnded(error)) return location.reload();
      say(explain(error));
    }
  }
}

function takeFiles(api: Api): void {
  for (const id of ['files', 'folder']) {
    const input = byId<HTMLInputElement>(id);
    byId(`choose-${id}`).onclick = () => input.click();
    input.onchange = () => {
      void upload(api, inputFolders([...input.files!]));
      input.value = '';
    };
  }
  const hover = (hovering: boolean): boolean => byId('target').classList.toggle('hovering', hovering);
  document.ondragleave = () => void hover(false);
  document.ondragover = (event) => {
    event.preventDefault();
    hover(true);
  };
  document.ondrop = (event) => {
    event.preventDefault();
    hover(false);
    droppedFolders(event.dataTransfer!).then(
      (folders) => upload(api, folders),
      (error) => say(explain(error)),
    );
  };
}

form.onsubmit = async (event) => {
  event.preventDefault();
  const field = byId<HTMLInputElement>('pin');
  const api = apiWith(field.value);
  // Emptied at once, so that a second Enter cannot spend another try on the same digits.
  field.value = '';
  try {
    showOffers(api, await api<Offers>('GET', 'files'));
  } catch (error) {
    return hasEnded(error) ? location.reload() : say(explain(error));
  }
  say(null);
  form.hidden = true;
  desk.hidden = false;
  takeFiles(api);
  void followOffers(api);
};

window.onbeforeunload = (event) => void (unfinished > 0 && event.preventDefault());
