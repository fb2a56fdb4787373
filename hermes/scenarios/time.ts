import { COMMON_RATES, canDropFrame, formatRate, parseRate } from '@/time/rate';
import { formatTimecode, framesPerDay, parseTimecode } from '@/time/timecode';
import { Timeline } from '@/time/timeline';
import { expectSame } from '../checks';
import { TIMING } from '../samples';

export const time = {
  'timecode reads back at every common rate': () =>
    COMMON_RATES.flatMap((rate) =>
      [false, canDropFrame(rate)].flatMap((dropFrame) =>
        [0, 1799, 1800, 17982, 107892, framesPerDay({ rate, dropFrame }) - 1].map((count) => {
          const text = formatTimecode(count, { rate, dropFrame });
          expectSame(parseTimecode(text, { rate, dropFrame }), count);
          return text;
        }),
      ),
    ),

  'rates as people type them': () =>
    ['23.976', '29,97', '24000/1001', ' 25 ', '12.5', '0', 'fast']
      .map(parseRate)
      .map((rate) => rate && [rate, formatRate(rate)]),

  'a timeline skips the dropped numbers'() {
    const timeline = new Timeline(TIMING, 200_000);
    expectSame(timeline.timecodeOf(1800), '01:01:00;02');
    return [0, 1, 1800, 199_999].map((index) => [timeline.numberOf(index), timeline.secondsOf(index)]);
  },
};
