import { checkName, checkTiming, draftOf, suggestTiming } from './forms';

const FILM = { num: 24, den: 1 };
const NTSC = { num: 30000, den: 1001 };
const draft = { rate: '24', startFrame: '0', startTimecode: '00:00:00:00', dropFrame: true };

test.each([
  [NTSC, null, true],
  [{ num: 60000, den: 1001 }, null, true],
  [NTSC, { count: 1740, dropFrame: false }, false],
  [NTSC, { count: 107832, dropFrame: true }, true],
  [{ num: 24000, den: 1001 }, null, false],
  [null, null, false],
])('at %j with timecode %j, drop-frame is %j, and the form gives the suggestion back', (rate, timecode, dropFrame) => {
  const facts = { detectedRate: rate, embeddedTimecode: timecode };
  const timing = suggestTiming(facts, FILM);
  expect(timing).toEqual({ rate: rate ?? FILM, dropFrame, startFrame: 0, startTimecode: timecode?.count ?? 0 });
  expect(checkTiming(draftOf(timing, facts))).toEqual({ value: timing, errors: {} });
});

test('the start timecode keeps its label when the rate changes', () => {
  const at = (rate) => checkTiming({ ...draft, rate, startTimecode: '01:00:00:00' }).value.startTimecode;
  expect(['24', '25', '29.97'].map(at)).toEqual([86400, 90000, 107892]);
});

test.each([
  [{ rate: '0' }, ['rate']],
  [{ rate: '', startFrame: '' }, ['rate', 'startFrame']],
  [{ startFrame: '1.5' }, ['startFrame']],
  [{ startFrame: '1e3' }, ['startFrame']],
  [{ startFrame: '100000000' }, ['startFrame']],
  [{ startTimecode: '00:00:00:24' }, ['startTimecode']],
  [{ rate: '29.97', startTimecode: '00:01:00;00' }, ['startTimecode']],
])('%j is refused at %j', (fields, wrong) => {
  const { value, errors } = checkTiming({ ...draft, ...fields });
  expect(value).toBeNull();
  expect(errors).toEqual(Object.fromEntries(wrong.map((field) => [field, expect.stringMatching(/^Type /)])));
});

test('a name is trimmed, and neither empty nor endless', () => {
  expect(checkName('  sh010 ').value).toBe('sh010');
  expect(checkName('🎬'.repeat(120)).value).not.toBeNull();
  expect(checkName(' ').errors).toEqual({ '': 'Type a name.' });
  expect(checkName('x'.repeat(121)).errors['']).toMatch('120');
});
