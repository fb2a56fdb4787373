import { parse as parseScript } from 'acorn';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { runInNewContext } from 'node:vm';
import Papa from 'papaparse';
import { SaxesParser } from 'saxes';
import Timecode from 'smpte-timecode';
import type { Note } from '@/notes/records';
import { Timeline } from '@/time/timeline';
import { playlistCsv } from './csv';
import { markerList } from './markerList';
import { MARKER_TARGETS, markerFile } from './targets';
import { suggestStart } from './timelineStart';

const { resolve, premiere, csv, finalCut, afterEffects, blender, avid, otio, locators } = MARKER_TARGETS;
const FPS_24 = { num: 24, den: 1 };
const FPS_23976 = { num: 24000, den: 1001 };
const FPS_2997 = { num: 30000, den: 1001 };
const AWKWARD = '1 "q" & &amp; R&D; <b> | \'x\' \\n ]]>\r\ntwo\u0007\u2028絵コンテ\t🎬\ud800';
const CLEANED = '1 "q" & &amp; R&D; <b> | \'x\' \\n ]]>\ntwo\n絵コンテ\t🎬';

function listOf(notes: Partial<Note>[], options = {}) {
  const { rate = FPS_24, dropFrame = false, startFrame = 0, frameCount = 200_000, start = 0, scope = 'all' } = options;
  const whole = notes.map((note, order) => ({
    ...{ id: `n${order}`, order, index: 0, lastIndex: note.index ?? 0, pinNumber: 1, label: 0, text: 'Fix' },
    ...{ status: 'open', reviewer: '', ...note },
  })) as Note[];
  const source = {
    title: options.title ?? 'Kite v3',
    fileName: 'kite.mov',
    facts: { type: options.type ?? 'video', width: 1920, height: 1080 },
    timeline: new Timeline({ rate, dropFrame, startFrame, startTimecode: 0 }, frameCount, options.positions),
    markup: { notes: whole, replies: options.replies ?? [] },
    labelNames: ['Red', 'Lighting', 'Green', 'Blue', 'Purple'],
  };
  return markerList(source, { scope, start });
}

/** Every element, from a strict parser. */
function readXml(xml: string) {
  const all = [];
  const open = [{ children: {} }];
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, text: '', children: {}, parent: open.at(-1).name };
    open.at(-1).children[name] = element;
    all.push(element);
    open.push(element);
  });
  parser.on('text', (text) => (open.at(-1).text += text));
  parser.on('closetag', () => open.pop());
  parser.write(xml).close();
  return (name: string) => all.filter((element) => element.name === name);
}

const readCsv = (text: string) => Papa.parse<string[]>(text, { skipEmptyLines: true }).data;

/** Runs the script against a stand-in for a composition, written from the scripting guide, without ES5's additions. */
function runInComp(script: string, { runs = 1, fps = 24, keys = [], active = true } = {}) {
  parseScript(script, { ecmaVersion: 3, allowReserved: 'never' });
  expect(script).toMatch(/^[\n -~]*$/);
  class CompItem {
    frameDuration = 1 / fps;
    displayStartTime = 0;
    markerProperty = {
      get numKeys() {
        return keys.length;
      },
      nearestKeyIndex(time: number) {
        const distances = keys.map((key) => Math.abs(key.time - time));
        return distances.indexOf(Math.min(...distances)) + 1;
      },
      keyTime: (key: number) => keys[key - 1].time,
      keyValue: (key: number) => ({ ...keys[key - 1] }),
      setValueAtTime(time: number, value: object) {
        keys = [...keys.filter((key) => key.time !== time), { ...value, time }];
      },
    };
  }
  class MarkerValue {
    duration = 0;
    constructor(public comment: string) {}
  }
  const alerts: string[] = [];
  const app = { project: { activeItem: active ? new CompItem() : null }, beginUndoGroup() {}, endUndoGroup() {} };
  const es3 =
    'delete this.JSON; var A = Array.prototype; A.map = A.forEach = A.indexOf = String.prototype.trim = null;';
  for (let run = 0; run < runs; run++)
    runInNewContext(es3 + script, { app, CompItem, MarkerValue, alert: (text: string) => alerts.push(text) });
  return { keys, alerts };
}

describe('positions', () => {
  it.each([
    [FPS_24, false, 0, 48, '00:00:02:00'],
    [FPS_24, false, 86400, 48, '01:00:02:00'],
    [FPS_23976, false, 0, 129600, '01:30:00:00'],
    [FPS_2997, true, 107892, 1800, '01:01:00;02'],
    [FPS_2997, false, 0, 1800, '00:01:00:00'],
  ])('%j, drop %s, from %i: index %i is %s, whatever the start frame', (rate, dropFrame, start, index, timecode) => {
    const list = listOf([{ index }], { rate, dropFrame, start, startFrame: 1001 });
    expect(resolve.write(list)[0]).toContain(`FCM: ${dropFrame ? '' : 'NON-'}DROP FRAME\r\n`);
    expect(resolve.write(list)[0]).toContain(`001  001      V     C        ${timecode} `);
    expect(locators.write(list)).toContain(`* LOC: ${timecode} RED     Pin 1: Fix\r\n`);
    expect(avid.write(list)).toBe(`Frame Review\t${timecode}\tV1\tred\tPin 1: Fix\t1\r\n`);
    expect(readCsv(csv.write(list))[1][2]).toBe(timecode);
  });

  it('agrees with another timecode library on both ends of any range', () => {
    const modes = fc.constantFrom([FPS_23976, 23.976, false], [FPS_2997, 29.97, true], [FPS_2997, 29.97, false]);
    const property = fc.property(modes, fc.nat(199_000), fc.nat(900), ([rate, fps, dropFrame], index, more) => {
      const list = listOf([{ index, lastIndex: index + more }], { rate, dropFrame, start: 107892 });
      const [, , from, to] = readCsv(csv.write(list))[1];
      const counts = [from, to].map((label) => Timecode(label, fps, dropFrame).frameCount - 107892);
      expect(counts).toEqual([index, index + more + 1]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('ends a Final Cut marker on the last frame exactly where its gap ends', () => {
    const find = readXml(
      finalCut.write(listOf([{ index: 2399 }], { rate: FPS_2997, dropFrame: true, start: 107892, frameCount: 2400 })),
    );
    const endOf = ({ attributes }) => parseInt(attributes.start) + parseInt(attributes.duration);
    expect(find('gap')[0].attributes).toMatchObject({ start: '107999892/30000s', duration: '2402400/30000s' });
    expect(find('marker')[0]).toMatchObject({ parent: 'gap', attributes: { duration: '1001/30000s' } });
    expect(endOf(find('marker')[0])).toBe(endOf(find('gap')[0]));
    expect(find('sequence')[0].attributes).toMatchObject({ tcStart: '107999892/30000s', tcFormat: 'DF' });
  });

  it('goes by time where the rate varies, and combines pictures that share a timeline frame', () => {
    const notes = [{ index: 1 }, { index: 2 }, { index: 3 }, { index: 4 }];
    const list = listOf(notes, { frameCount: 5, positions: [0, 1, 1.3, 6, 9.6, 10.1] });
    expect(list.markers.map(({ offset, length }) => [offset, length])).toEqual([
      [1, 1],
      [1, 5],
      [6, 4],
      [10, 1],
    ]);
    expect(list.length).toBe(11);
    expect(avid.write(list).match(/00:00:00:\d\d/g)).toEqual(['00:00:00:01', '00:00:00:06', '00:00:00:10']);
  });

  it('suggests an hour for Resolve and Avid only where the media has no timecode', () => {
    const timing = { rate: FPS_2997, dropFrame: true, startFrame: 0, startTimecode: 0 };
    const none = { embeddedTimecode: null };
    expect([resolve, avid, premiere].map((target) => suggestStart(target, timing, none))).toEqual([107892, 107892, 0]);
    expect(suggestStart(resolve, { ...timing, startTimecode: 5 }, none)).toBe(5);
    expect(suggestStart(resolve, timing, { embeddedTimecode: { count: 0, dropFrame: true } })).toBe(0);
  });

  it('counts Blender frames from the scene for a video from 0, and for numbers that Blender cannot hold', () => {
    const firstFrame = (options: object) => /^FIRST_FRAME = (.*)$/m.exec(blender.write(listOf([{}], options)))![1];
    const cases = [{}, { type: 'sequence' }, { startFrame: 1001 }, { startFrame: 2_000_000 }];
    expect(cases.map(firstFrame)).toEqual(['scene.frame_start', '0', '1001', 'scene.frame_start']);
  });
});

describe('several notes', () => {
  const notes: Partial<Note>[] = [
    { index: 50, pinNumber: null, text: 'Late', label: 4, status: 'resolved' },
    { index: 10, text: 'Done', reviewer: 'Editor', status: 'resolved' },
    { index: 10, lastIndex: 17, pinNumber: 2, text: '2 frames late', reviewer: 'Director', label: 1 },
  ];
  const replies = [{ noteId: 'n2', reviewer: 'Editor', text: 'On it' }];

  it('combines a frame for Resolve, in the first open note’s colour and with the longest range', () => {
    expect(
      resolve
        .write(listOf(notes, { replies }))[0]
        .split('\r\n')
        .filter((line) => line.includes('|')),
    ).toEqual([
      'Pin 1 (Editor, resolved): Done / Pin 2 (Director, Lighting, 8 frames): 2 frames late Reply (Editor): On it' +
        ' |C:ResolveColorYellow |M:Pins 1, 2 |D:8',
      'Note (resolved): Late |C:ResolveColorPurple |M:Note |D:1',
    ]);
  });

  it('ticks a Final Cut to-do only when all its notes are resolved', () => {
    const markers = readXml(finalCut.write(listOf(notes)))('marker');
    expect(markers.map(({ attributes }) => attributes.completed)).toEqual(['0', '1']);
  });

  it('keeps them apart for Premiere, with ranges, and leaves resolved ones out on request', () => {
    const spans = (scope: string) =>
      readXml(premiere.write(listOf(notes, { scope })))('marker')
        .filter(({ parent }) => parent === 'sequence')
        .map(({ children }) => `${children.in.text} ${children.out.text}`);
    expect(spans('all')).toEqual(['10 -1', '10 18', '50 -1']);
    expect(spans('open')).toEqual(['10 18']);
  });

  it('splits past 999 events, and loses none', () => {
    const list = listOf(Array.from({ length: 1000 }, (_, index) => ({ index })));
    const { ending, bytes } = markerFile(resolve, resolve.write(list));
    const counts = Object.entries(unzipSync(bytes)).map(([name, edl]) => [name, strFromU8(edl).match(/\|M:/g)!.length]);
    expect(ending).toBe('resolve.zip');
    expect(counts).toEqual([
      ['1_of_2_resolve.edl', 999],
      ['2_of_2_resolve.edl', 1],
    ]);
  });

  it('adds to an After Effects marker that is there, and nothing on a second run', () => {
    const own = { time: 50 * (1 / 24), comment: 'Mine', duration: 0, label: 3 };
    const { keys, alerts } = runInComp(afterEffects.write(listOf(notes)), { runs: 2, keys: [own] });
    expect(alerts).toEqual([]);
    expect(keys).toEqual([
      { time: expect.closeTo(10 / 24, 9), duration: expect.closeTo(8 / 24, 9), label: 2, comment: expect.any(String) },
      { ...own, comment: 'Mine\nNote (resolved): Late' },
    ]);
    expect(keys[0].comment.split('\n')).toHaveLength(2);
  });

  it('warns in After Effects of another rate or start, and of no composition', () => {
    const script = afterEffects.write(listOf(notes, { rate: FPS_23976, startFrame: 1001 }));
    expect(runInComp(script).alerts[0]).toMatch(/23\.976 fps[^]*frame 1001/);
    expect(runInComp(script, { active: false })).toEqual({
      keys: [],
      alerts: [expect.stringContaining('composition')],
    });
  });
});

describe('text', () => {
  it('writes the plain CSV row', () => {
    expect(csv.write(listOf([{ index: 993, text: 'Hand pose drifts' }]))).toBe(
      '\ufeffMarker Name,Description,In,Out,Duration\r\nPin 1,Hand pose drifts,00:00:41:09,00:00:41:10,00:00:00:01\r\n',
    );
  });

  it.each(['=1+1', '=1+1\nx', '+x', '- fix hand', '@A1', '\t=1', '\u0000=1'])(
    'keeps %j from being a formula',
    (text) => {
      const [, row] = readCsv(playlistCsv([listOf([{ text }], { title: '=shot' })]));
      expect([row[1], row[5]]).toEqual([`'${text.replace('\u0000', '')}`, "'=shot"]);
    },
  );

  it('comes back the same from the formats that have line breaks', () => {
    const list = listOf([{ text: AWKWARD }], { title: AWKWARD });
    expect(readCsv(csv.write(list))[1][1]).toBe(CLEANED);
    expect(readXml(premiere.write(list))('comment')[0].text).toBe(CLEANED);
    expect(readXml(finalCut.write(list))('marker')[0].attributes.value).toBe(`Pin 1 (Red): ${CLEANED}`);
    expect(JSON.parse(otio.write(list)).tracks.markers[0].comment).toBe(CLEANED);
    expect(runInComp(afterEffects.write(list), { runs: 2 }).keys[0].comment).toBe(`Pin 1: ${CLEANED}`);
  });

  it('never changes a file’s structure', () => {
    const pieces = fc.constantFrom(...'\r\n\t\v\0\u0085\u2028\uffff\ud800|"\'\\<&;1*', '|C:x', '001 ');
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces }));
    const property = fc.property(text, text, (words, name) => {
      const replies = [{ noteId: 'n0', reviewer: name, text: words }];
      const list = listOf([{ text: words, reviewer: name }], { title: name, replies });
      const lines = (file: string) => file.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/).filter(Boolean);
      expect(lines(resolve.write(list)[0]).slice(3)).toEqual([
        expect.stringMatching(/^Pin 1[^|]* \|C:ResolveColorRed \|M:Pin 1 \|D:1$/),
      ]);
      expect(lines(locators.write(list))).toHaveLength(5);
      expect(lines(avid.write(list)).map((line) => line.split('\t').length)).toEqual([6]);
      expect(readCsv(csv.write(list)).map((row) => row.length)).toEqual([5, 5]);
      expect(readXml(premiere.write(list))('marker')).toHaveLength(2);
      expect(readXml(finalCut.write(list))('marker')).toHaveLength(1);
      expect(runInComp(afterEffects.write(list)).keys).toHaveLength(1);
    });
    fc.assert(property, { seed: 1 });
  });
});
