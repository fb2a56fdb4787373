import { RESPONSE_KIND, type ResponseFile, type ResponseShot } from '@/notes/responseFile';
import { all, byId, isTicked, itemOf } from './elements';

function answersIn(shot: HTMLElement): ResponseShot {
  const { project, asset, fingerprint, name } = shot.dataset as Record<string, string>;
  const items = all('.note', shot)
    .map(itemOf)
    .map((item) => ({ noteId: item.id, ticked: isTicked(item), reply: item.reply.value.trim() }))
    .filter(({ ticked, reply }) => ticked || reply !== '');
  return { projectId: project, assetId: asset, mediaFingerprint: fingerprint, name, items };
}

/** Downloads every tick and reply, whatever the filters hide. Returns what to tell the recipient. */
export function saveResponse(): string {
  const shots = all('.shot')
    .map(answersIn)
    .filter(({ items }) => items.length > 0);
  if (shots.length === 0) return 'Tick a note or write a reply first.';
  const responder = byId<HTMLInputElement>('responder').value.trim();
  const response: ResponseFile = {
    kind: RESPONSE_KIND,
    schema: 1,
    responder,
    savedAt: new Date().toISOString(),
    shots,
  };
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([JSON.stringify(response, null, 2)], { type: 'application/json' }));
  link.download = document.body.dataset.responseName!;
  link.click();
  return `Look for “${link.download}” in your downloads, and send it back.`;
}
