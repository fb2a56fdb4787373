import fc from 'fast-check';
import { Timeline } from '@/time/timeline';
import { decodeRecording, encodeRecording, Take } from './recording';
import { remarksOf } from './remarks';
import { keptRanges, landingAfter, silenceCuts } from './silences';
import { laidOnClip, soundStartOf } from './soundTime';
import { keySentences } from './summary';
import {
  advanceTranscript,
  captionOn,
  captionsOf,
  framesOf,
  newTranscript,
  searchCaptions,
  transcriptOf,
} from './transcript';

const span = (startSec, endSec, text = '') => ({ startSec, endSec, text });
const timeline = new Timeline({ rate: { num: 24, den: 1 }, dropFrame: false, startFrame: 0, startTimecode: 0 }, 2400);

test('captions move by exactly the sound’s offset, and end where the clip does', () => {
  const laid = (spans, offsetFrames) =>
    laidOnClip(spans, soundStartOf({ audio: { offsetFrames }, timing: timeline.timing }), 100);
  for (let offset = -180; offset < 2000; offset++)
    expect(framesOf(laid([span(7.5, 9)], offset)[0], timeline)).toEqual({ first: 180 + offset, last: 215 + offset });
  expect(laid([span(0, 2), span(1, 3), span(101, 103), span(102, 104)], -48)).toEqual([span(0, 1), span(99, 100)]);
});

describe('silences', () => {
  test('a gap of 0.7 s is none, and a longer one is', () => {
    expect(silenceCuts([span(0, 1.1), span(1.8, 2)], timeline)).toEqual([]);
    expect(silenceCuts([span(0, 1), span(1.701, 2), span(5, 6)], timeline)).toEqual([
      { first: 26, last: 37 },
      { first: 50, last: 117 },
    ]);
  });

  test('every frame is kept or cut, and no frame with speech is cut', () => {
    const length = fc.integer({ min: 1, max: 3000 });
    fc.assert(
      fc.property(fc.array(fc.tuple(length, length), { maxLength: 15 }), (lengths) => {
        let ms = 0;
        const segments = lengths.map(([gap, speech]) => span((ms += gap) / 1000, (ms += speech) / 1000));
        const cuts = silenceCuts(segments, timeline);
        const frames = (ranges) =>
          ranges.flatMap(({ first, last }) => Array.from({ length: last - first + 1 }, (_, i) => first + i));
        expect(frames([...cuts, ...keptRanges(cuts, 2400)]).sort((a, b) => a - b)).toEqual([...Array(2400).keys()]);
        expect(frames(cuts).filter((index) => captionOn(segments, index, timeline))).toEqual([]);
      }),
      { seed: 5, numRuns: 30 },
    );
  });

  test('playback leaps a cut from the frame beside it, or from inside it, either way', () => {
    const cuts = [{ first: 10, last: 20 }];
    expect([9, 10, 20, 21].map((index) => landingAfter(cuts, index, 1))).toEqual([null, 21, 21, null]);
    expect([21, 20, 10, 9].map((index) => landingAfter(cuts, index, -1))).toEqual([null, 9, 9, null]);
  });
});

describe('remarks', () => {
  const sightings = [
    [0, 10],
    [1, 11],
    [5, 40],
    [9, 41],
    [9.5, 42],
  ];

  test('each lands on the frame where it began, and the first on the frame where recording began', () => {
    const phrases = [
      span(1.5, 3, 'Too fast.'),
      span(6, 8, 'Hold this,'),
      span(8.2, 9.6, 'and this.'),
      span(9.9, 11, 'Good.'),
    ];
    expect(remarksOf(phrases, sightings)).toEqual([
      { index: 10, text: 'Too fast.' },
      { index: 40, text: 'Hold this, and this.' },
      { index: 42, text: 'Good.' },
    ]);
  });

  test('a first remark that comes late belongs to the frame shown by then', () => {
    expect(remarksOf([span(6, 7, 'Here.')], sightings)).toEqual([{ index: 40, text: 'Here.' }]);
  });

  test('talk about one frame is one note, until a note is full', () => {
    const phrases = Array.from({ length: 40 }, (_, i) => span(3 * i, 3 * i + 1, `${'x'.repeat(79)}.`));
    expect(remarksOf(phrases, [[0, 7]]).map(({ index, text }) => [index, text.length])).toEqual([
      [7, 1943],
      [7, 1295],
    ]);
  });

  test('a stored recording reads back whole', () => {
    const take = new Take(3);
    take.hear(new Int16Array(8000).fill(-5));
    [3, 4, 4].forEach((index) => take.see(index));
    take.hear(Int16Array.of(32767));
    const recording = decodeRecording(encodeRecording(take.finish(2)));
    expect(recording).toMatchObject({
      label: 2,
      sightings: [
        [0, 3],
        [0.5, 4],
      ],
    });
    expect([...recording.samples.subarray(7999)]).toEqual([-5, 32767]);
  });
});

test('a summary quotes whole sentences in order, prefers the subject to small talk, and does not repeat itself', () => {
  const lines = [
    'Okay.',
    'The dragon lands too early on the bridge.',
    'Yes.',
    'The dragon lands too early on the bridge.',
    'Right, so.',
    'The lighting on the bridge',
    'should match the lighting of the tower.',
    'Hm.',
    'Give the dragon more weight near the tower.',
    'Bye.',
  ];
  expect(keySentences(lines.map((text, i) => span(2 * i, 2 * i + 1.5, text)))).toEqual([
    span(2, 3.5, 'The dragon lands too early on the bridge.'),
    span(10, 13.5, 'The lighting on the bridge should match the lighting of the tower.'),
    span(16, 17.5, 'Give the dragon more weight near the tower.'),
  ]);
});

test('search takes words in any order, case and accent', () => {
  const captions = [span(0, 1, 'Le café est fermé'), span(1, 2, 'A cafe (open)')];
  expect(searchCaptions(captions, 'FERME café')).toEqual([captions[0]]);
  expect(searchCaptions(captions, '(open')).toEqual([captions[1]]);
});

test('a new transcript replaces only its own version’s', () => {
  let ids = 0;
  const author = { newId: () => `id${++ids}`, now: () => '' };
  let speech = [];
  function transcribe(assetId, text) {
    const transcript = newTranscript({ projectId: 'p', assetId }, author, 'auto');
    const { put, remove } = advanceTranscript(speech, transcript, author, {
      phrases: [span(0, 1, text)],
      resumeSec: null,
      language: 'en',
    });
    speech = [...speech.filter(({ id }) => !remove.includes(id)), ...put];
  }
  [
    ['a', 'old'],
    ['b', 'other'],
    ['a', 'new'],
  ].forEach((call) => transcribe(...call));
  expect(speech).toHaveLength(4);
  expect(['a', 'b'].map((id) => captionsOf(speech, transcriptOf(speech, id)).map(({ text }) => text))).toEqual([
    ['new'],
    ['other'],
  ]);
});
