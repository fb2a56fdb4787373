import { counted } from '@/notes/counted';
import type { Tally } from '@/notes/merge/tally';
import type { MarkupRecord } from '@/notes/records';
import { formatRate } from '@/time/rate';
import { differingRates, type Part, type Preview } from './mergeParts';

/** What the user should know before this part is merged. */
export function warningsOf(part: Part, tally: Tally | null): string[] {
  const { incoming, destination, keepFrames } = part;
  if (!destination) return [];
  const { startFrame } = destination.asset.timing;
  const rates = differingRates(part);
  const { clamped = 0, linkedImages = 0, strayAnswers = 0 } = tally ?? {};
  return [
    rates &&
      `The frame rates differ: ${formatRate(rates.from)} fps in the file, ${formatRate(rates.to)} fps here. ` +
        (keepFrames ? 'Notes keep their frame positions.' : 'Notes are remapped by time.'),
    incoming.kind === 'notes' &&
      incoming.startFrame !== startFrame &&
      `The start frames differ: the file’s frame ${incoming.startFrame} is frame ${startFrame} here.`,
    clamped > 0 &&
      `${counted(clamped, 'item lies', 'items lie')} outside this version, and will move to its nearer end.`,
    linkedImages > 0 && `${counted(linkedImages, 'image is', 'images are')} not in the file, and will be left out.`,
    strayAnswers > 0 &&
      `${counted(strayAnswers, 'answer has', 'answers have')} no note in this version, and will be left out.`,
  ].filter((warning) => typeof warning === 'string');
}

/** "2 new notes, 1 duplicate, 1 new reply" */
export function describeTally({ notes, drawings, replies }: Tally): string {
  const addedDrawings = drawings.new + drawings.conflicting;
  const duplicates = notes.duplicate + drawings.duplicate + replies.duplicate;
  const phrases = [
    notes.new > 0 && counted(notes.new, 'new note'),
    notes.conflicting > 0 && counted(notes.conflicting, 'conflicting note'),
    replies.new > 0 && counted(replies.new, 'new reply', 'new replies'),
    addedDrawings > 0 && counted(addedDrawings, 'drawing or arc', 'drawings or arcs'),
    duplicates > 0 && `${duplicates.toLocaleString('en')} already here`,
  ];
  return phrases.filter(Boolean).join(' · ') || 'Nothing to add';
}

/** "“sh010 v1”", or "3 versions". */
function placeOf(records: readonly MarkupRecord[], { plans }: Preview): string {
  const ids = new Set(records.map(({ assetId }) => assetId));
  if (ids.size > 1) return counted(ids.size, 'version');
  const { project, assets } = plans.find(({ plan }) => ids.has(plan.markup.assetId))!.project.state.getState();
  return `“${project.name} ${assets.find(({ id }) => ids.has(id))!.name}”`;
}

/** `records` are those that the merge put. `elsewhere` says that some are not on the version under review. */
export function describeOutcome(records: readonly MarkupRecord[], preview: Preview, elsewhere: boolean): string {
  if (records.length === 0) return 'Nothing new to merge.';
  const existing = new Set(preview.plans.flatMap(({ plan }) => plan.markup.notes.map(({ id }) => id)));
  const added = records.filter(({ id }) => !existing.has(id));
  const count = (...kinds: string[]): number => added.filter(({ kind }) => kinds.includes(kind)).length;
  const [notes, replies, drawings] = [count('note'), count('reply'), count('drawing', 'arc')];
  const resolved = records.length - added.length;
  const into = elsewhere ? ` into ${placeOf(records, preview)}` : '';
  const phrases = [
    notes > 0 && counted(notes, 'note'),
    replies > 0 && counted(replies, 'reply', 'replies'),
    drawings > 0 && counted(drawings, 'drawing'),
  ];
  return [
    added.length > 0 && `Merged ${phrases.filter(Boolean).join(', ')}${into}.`,
    resolved > 0 && `Resolved ${counted(resolved, 'note')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
