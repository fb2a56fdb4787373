import type { Size } from '@/notes/geometry';
import { LABEL_COLORS, type Note, type Reply } from '@/notes/records';
import type { Entry, Section, Thread } from '../report/sections';
import type { Still } from '../report/stills';
import { numberOf, placeOf, STATUS_NAMES, unitOf } from '../report/wording';
import { details, flow, rule, type Column } from './blocks';
import type { PdfDocument } from './pdfDocument';
import { COLORS, lineHeight, MARGIN, STYLES } from './styles';

// In points.
/** The strip on the left that names the frame. */
const RAIL = 86;
const TALLEST = { wide: 280, upright: 440 };
const GAP = { entry: 14, note: 9, reply: 5 };
const BADGE_RADIUS = 8;
const NOTE_INDENT = 24;
const REPLY_INDENT = 10;
/** A note's details and first two lines stay together. */
const NOTE_START = GAP.note + lineHeight(STYLES.detail) + 2 * lineHeight(STYLES.body);

export interface EntryScene {
  section: Section;
  entry: Entry;
  still: Still;
  timecode: string | null;
  labelNames: readonly string[];
}

function pictureSize(pdf: PdfDocument, { width, height }: Size): Size {
  const scale = Math.min((pdf.width - RAIL) / width, TALLEST[width > height ? 'wide' : 'upright'] / height);
  return { width: width * scale, height: height * scale };
}

function indented({ x, width }: Column, by: number): Column {
  return { x: x + by, width: width - by };
}

function mainColumn(pdf: PdfDocument): Column {
  return indented({ x: MARGIN.side, width: pdf.width }, RAIL);
}

/** The room that an entry needs on its first page: a picture is never parted from the start of its first note. */
export function entryHeight(pdf: PdfDocument, { shot }: Section, { threads }: Entry): number {
  return 2 * GAP.entry + pictureSize(pdf, shot.asset.facts).height + (threads.length > 0 ? NOTE_START : 0);
}

async function rail(pdf: PdfDocument, { section, entry, timecode }: EntryScene, continued: boolean): Promise<void> {
  const { asset } = section.shot;
  const place = (down: number): Column & { y: number } => ({ x: MARGIN.side, y: pdf.y + down, width: RAIL - 4 });
  await pdf.label(unitOf(asset), place(7), STYLES.detail);
  await pdf.label(String(numberOf(asset, entry.index)), place(23), STYLES.number);
  if (continued) await pdf.label('continued', place(37), STYLES.detail);
  else if (timecode) await pdf.label(timecode, place(37), STYLES.timecode);
}

/** Like its pin: filled while the note is open, and a ring once it is resolved. A note with no pin has a dot. */
async function badge(pdf: PdfDocument, { label, status, pinNumber }: Note, left: number): Promise<void> {
  const centre = { x: left + BADGE_RADIUS, y: pdf.y + BADGE_RADIUS - 1.5 };
  const radius = pinNumber === null ? BADGE_RADIUS / 2 : BADGE_RADIUS;
  pdf.page.disc(centre, radius, LABEL_COLORS[label]);
  if (status === 'resolved') pdf.page.disc(centre, radius - 1.5, COLORS.paper);
  if (pinNumber === null) return;
  const text = String(pinNumber);
  const style = { ...STYLES.strong, size: Math.min(9, 20 / text.length) };
  const x = centre.x - pdf.type.widthOf(text, style) / 2;
  await pdf.label(text, { x, y: centre.y + 0.365 * style.size, width: RAIL }, style);
}

async function writeThread(pdf: PdfDocument, scene: EntryScene, { note, replies }: Thread): Promise<void> {
  const column = indented(mainColumn(pdf), NOTE_INDENT);
  const onTurn = async (turned: boolean): Promise<void> => {
    if (turned) await rail(pdf, scene, true);
  };

  async function writeReply({ reviewer, text }: Reply): Promise<void> {
    const inner = indented(column, REPLY_INDENT);
    const bar = (height: number): void => pdf.page.fill({ x: column.x, y: pdf.y, width: 1.5, height }, COLORS.rule);
    pdf.y += GAP.reply;
    await onTurn(await pdf.makeRoom(2 * lineHeight(STYLES.reply)));
    bar(lineHeight(STYLES.detail) + 0.5);
    await details(pdf, [{ text: reviewer || 'Reply', style: STYLES.strong }], inner);
    await flow(pdf, text, inner, STYLES.reply, async (turned) => {
      await onTurn(turned);
      bar(lineHeight(STYLES.reply) + 0.5);
    });
  }

  const turned = await pdf.makeRoom(NOTE_START);
  await onTurn(turned);
  if (!turned) pdf.y += GAP.note;
  await badge(pdf, note, mainColumn(pdf).x);
  const facts = [
    { text: scene.labelNames[note.label], style: STYLES.strong },
    { text: note.lastIndex > note.index ? placeOf(scene.section.shot.asset, note.index, note.lastIndex) : '' },
    { text: note.reviewer },
    { text: STATUS_NAMES[note.status], style: note.status === 'resolved' ? STYLES.resolved : STYLES.detail },
  ];
  await details(pdf, facts, column);
  if (note.text.trim() !== '') await flow(pdf, note.text, column, STYLES.body, onTurn);
  for (const reply of replies) await writeReply(reply);
}

export async function writeEntry(pdf: PdfDocument, scene: EntryScene): Promise<void> {
  const { section, entry, still } = scene;
  const size = pictureSize(pdf, section.shot.asset.facts);
  const picture = await pdf.addStill(still);
  if (!(await pdf.makeRoom(entryHeight(pdf, section, entry)))) {
    if (entry !== section.entries[0]) {
      pdf.y += GAP.entry;
      rule(pdf, 'light');
    }
    pdf.y += GAP.entry;
  }
  await rail(pdf, scene, false);
  pdf.picture(picture, { x: mainColumn(pdf).x, y: pdf.y, ...size });
  pdf.y += Math.max(size.height, 40);
  for (const thread of entry.threads) await writeThread(pdf, scene, thread);
  if (entry.heldOver) {
    pdf.y += GAP.note;
    await flow(pdf, entry.heldOver, mainColumn(pdf), STYLES.detail);
  }
}
