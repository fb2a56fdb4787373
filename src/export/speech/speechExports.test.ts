import { Timeline } from '@/time/timeline';
import { cutEdls } from './cutEdl';
import { srt, webVtt } from './subtitles';

const CAPTIONS = [
  { startSec: 41.4164, endSec: 43, text: 'a <b> & c\r\n\r\n--> {\\an8}\u0007' },
  { startSec: 3661.5, endSec: 3665, text: 'The shadow under the ball should be a good deal softer.' },
];

test('WebVTT escapes what would end a cue or open a tag', () => {
  expect(webVtt(CAPTIONS)).toBe(
    'WEBVTT\n\n1\n00:00:41.416 --> 00:00:43.000\na &lt;b&gt; &amp; c\n--&gt; {\\an8}\n\n' +
      '2\n01:01:01.500 --> 01:01:05.000\nThe shadow under the ball\nshould be a good deal softer.\n\n',
  );
});

test('SRT shows the same text, with no tag and no second arrow', () => {
  const [first, second] = srt(CAPTIONS).split('\n\n');
  expect(first.replaceAll('\u2060', '')).toBe('1\n00:00:41,416 --> 00:00:43,000\na <b> & c\n--> {\\an8}');
  expect(first.match(/-->|<b|\{\\/g)).toEqual(['-->']);
  expect(second).toMatch(/^2\n01:01:01,500 --> 01:01:05,000\n/);
});

const timing = { rate: { num: 30000, den: 1001 }, dropFrame: true, startFrame: 1001, startTimecode: 107892 };
const eventsOf = (edl) =>
  edl
    .split('\r\n')
    .filter((line) => /^\d/.test(line))
    .map((line) => line.trim().split(/ +/));

test('the cut EDL butts the kept ranges together, in the clip’s timecode', () => {
  const [edl] = cutEdls(
    'Kite',
    'kite\n2.mov',
    [
      { first: 0, last: 29 },
      { first: 1800, last: 1859 },
    ],
    new Timeline(timing, 1860),
  );
  expect(edl).toContain('FCM: DROP FRAME');
  expect(edl).toContain('* FROM CLIP NAME: kite 2.mov');
  expect(eventsOf(edl)).toEqual([
    ['001', 'AX', 'AA/V', 'C', '01:00:00;00', '01:00:01;00', '01:00:00;00', '01:00:01;00'],
    ['002', 'AX', 'AA/V', 'C', '01:01:00;02', '01:01:02;02', '01:00:01;00', '01:00:03;00'],
  ]);
});

test('past 999 events, a second list goes on where the first ends', () => {
  const kept = Array.from({ length: 1200 }, (_, i) => ({ first: 50 * i, last: 50 * i + 19 }));
  const [first, second] = cutEdls('Film', 'film.mov', kept, new Timeline(timing, 60000)).map(eventsOf);
  expect([first.length, second.length, second[0][0]]).toEqual([999, 201, '001']);
  expect(second[0][6]).toBe(first[998][7]);
});
