import { Directory, File, Paths } from 'expo-file-system';
import { Linking, Platform } from 'react-native';
import type { LocalFile } from '../files/port';
import { gather, newScratchFolder } from './copies.native';
import type { DropListener, PickedFolder } from './port';

/** Mail and chat apps may hand over a file whose name has no ending. */
const ENDINGS: Record<string, string> = {
  'application/pdf': '.pdf',
  'application/json': '.json',
  'application/zip': '.zip',
  'application/x-zip-compressed': '.zip',
};

/** iOS announces files that were opened together one by one, within this many milliseconds. */
const TOGETHER_MS = 200;

const waiting = new Set<string>();
let listener: DropListener | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;
/** Android names it again whenever the app's screen is rebuilt. */
let launchUrl: string | null = null;

/** Android lends another app's file for a while. Only a copy into a folder learns its name. */
async function copyLent(url: string): Promise<LocalFile[]> {
  const [lent, folder] = [new File(url), newScratchFolder()];
  await lent.copy(folder).catch((cause) => {
    throw new Error('The other app did not hand the file over. Save it, then import it from Files.', { cause });
  });
  const [copy] = folder.list() as File[];
  const ending = /\.\w+$/.test(copy.name) ? '' : (ENDINGS[lent.type] ?? '');
  return [await gather(copy, copy.name + ending)];
}

/** iOS has made a copy for the app, and may announce it twice. */
async function takeCopy(url: string): Promise<LocalFile[]> {
  const copy = new File(url);
  return copy.exists ? [await gather(copy)] : [];
}

async function read(urls: readonly string[]): Promise<PickedFolder[]> {
  const files: LocalFile[] = [];
  for (const url of urls) files.push(...(await (Platform.OS === 'ios' ? takeCopy(url) : copyLent(url))));
  return [{ name: '', files }];
}

function handOver(): void {
  if (!listener || waiting.size === 0) return;
  listener.onDrop(read([...waiting]));
  waiting.clear();
}

function receive(url: string): void {
  // A link can name any of the app's own files, which must stay where they are.
  const isOpenedFile = Platform.OS === 'ios' ? /^file:.*[/-]Inbox\/[^/]+$/ : /^content:/;
  if (!isOpenedFile.test(url)) return;
  waiting.add(url);
  clearTimeout(timer);
  timer = setTimeout(handOver, TOGETHER_MS);
}

/** A launch names only the first of several files, and an ended app may have left some. */
function receiveInbox(): void {
  const inbox = new Directory(Paths.document, 'Inbox');
  if (inbox.exists) for (const { uri } of inbox.list()) receive(uri);
}

// From the start, since a file may come while the library is still opening.
Linking.addEventListener('url', ({ url }) => receive(url));

/** Reports the files that the user opens with this app from another. */
export function watchOpenedFiles(watcher: DropListener): () => void {
  listener = watcher;
  Linking.getInitialURL()
    .then((url) => {
      if (url && url !== launchUrl) receive((launchUrl = url));
      if (Platform.OS === 'ios') receiveInbox();
      handOver();
    })
    .catch((error) => watcher.onDrop(Promise.reject(error)));
  return () => {
    if (listener === watcher) listener = null;
  };
}
