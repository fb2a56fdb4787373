import { RESPONSE_KIND, type ResponseItem } from '../responseFile';
import type { Incoming, IncomingResponse } from './incoming';
import { readNotes } from './readNotes';
import { InvalidFileError, itemSchema, responseSchema, shotSchema, valid } from './schemas';
import { forEachStep, type Steps } from './steps';

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidFileError('It is not UTF-8 text. Choose a notes file, or save this one as UTF-8.');
  }
}

function parse(text: string): unknown {
  if (text.trim() === '') throw new InvalidFileError('It is empty.');
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = (error as Error).message.replace(/ is not valid JSON$/, '').replace(/\s+/g, ' ');
    throw new InvalidFileError(`It is not valid JSON: ${cause.slice(0, 120)}.`);
  }
}

function* readResponse(json: unknown): Steps<IncomingResponse[]> {
  const { responder, savedAt, shots } = valid(responseSchema(json));
  const from = { kind: 'response', responder: responder.trim(), savedAt: new Date(savedAt).toISOString() } as const;
  const answered: IncomingResponse[] = [];
  for (const [position, entry] of shots.entries()) {
    const place = `shots[${position}]`;
    const { projectId, assetId, mediaFingerprint, name, items: entries } = valid(shotSchema(entry), place);
    const items: ResponseItem[] = [];
    yield* forEachStep(entries, (unchecked, at) => {
      const { noteId, ticked, reply } = valid(itemSchema(unchecked), `${place}.items[${at}]`);
      if (ticked || reply.trim()) items.push({ noteId, ticked, reply: reply.trim() });
    });
    if (items.length > 0) answered.push({ ...from, projectId, assetId, mediaFingerprint, mediaName: name, items });
  }
  if (answered.length === 0) throw new InvalidFileError('It holds no ticks and no replies.');
  return answered;
}

/** Reads a notes file, or a response file with a part for each shot. Throws `InvalidFileError` at the first fault. */
export function* readMergeFile(bytes: Uint8Array, now: string): Steps<Incoming[]> {
  const text = decode(bytes);
  yield 0;
  const json = parse(text) as { schema?: unknown; kind?: unknown } | null;
  yield 0;
  if (json?.schema === undefined) throw new InvalidFileError('It is not a notes file: it has no "schema" field.');
  if (typeof json.schema === 'number' && json.schema > 1)
    throw new InvalidFileError(`It was written by a newer Frame Review (schema ${json.schema}). Update the app.`);
  return json.kind === RESPONSE_KIND ? yield* readResponse(json) : [yield* readNotes(json, now)];
}
