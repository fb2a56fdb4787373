import type { StoreApi } from 'zustand/vanilla';
import type { Samples } from '@/platform/audio/port';
import type { FilesPort } from '@/platform/files/port';
import { giveWay } from '../foreground';
import type { Waveform } from './clipSound';
import { createPacer, type Pacer } from './pacer';
import type { SoundTrack } from './soundTrack';
import { encodeWaveform, storedPeaks } from './waveformFile';

const PEAKS_PER_SECOND = 200;
const SAMPLE_RATE = 16_000;
const SAMPLES_PER_PEAK = SAMPLE_RATE / PEAKS_PER_SECOND;
const PEAKS_PER_STRETCH = 10 * PEAKS_PER_SECOND;
/** Each report redraws the scrub bar. */
const REPORT_EVERY_MS = 500;
/** This many bad stretches in a row mean a missing decoder or a lost file, and not a damaged packet. */
const FAILURE_LIMIT = 3;

export function emptyWaveform(durationSeconds: number): Waveform {
  const peaks = new Uint8Array(Math.ceil(durationSeconds * PEAKS_PER_SECOND));
  return { peaks, peaksPerSecond: PEAKS_PER_SECOND, filled: 0 };
}

async function measure(samples: Samples, peaks: Uint8Array, pace: Pacer): Promise<void> {
  for (let peak = 0; peak < peaks.length; peak++) {
    let highest = 0;
    for (const levels of samples) {
      for (let i = peak * SAMPLES_PER_PEAK, end = i + SAMPLES_PER_PEAK; i < end; i++) {
        const level = levels[i] < 0 ? -levels[i] : levels[i];
        if (level > highest) highest = level;
      }
    }
    peaks[peak] = Math.round(Math.min(1, highest) * 255);
    if (peak % PEAKS_PER_SECOND === 0) await pace();
  }
}

interface WaveformJob {
  waveform: StoreApi<Waveform>;
  track: SoundTrack;
  files: FilesPort;
  path: string;
  signal: AbortSignal;
}

/** Fills the waveform from its file, then from the track. What is known is stored at the end, also after an abort. */
export async function takeWaveform({ waveform, track, files, path, signal }: WaveformJob): Promise<void> {
  const { peaks } = waveform.getState();
  const file = await files.open(path);
  const stored = storedPeaks(file ? await file.read(0, file.size) : new Uint8Array(), waveform.getState());
  peaks.set(stored);
  let filled = stored.length;
  waveform.setState({ filled });

  const slice = createPacer(signal);
  const pace: Pacer = () => giveWay()?.then(slice) ?? slice();
  let [failures, reportedAt] = [0, 0];
  for (let next = filled; next < peaks.length && failures < FAILURE_LIMIT && !signal.aborted;) {
    const part = peaks.subarray(next, next + PEAKS_PER_STRETCH);
    const stretch = {
      start: next / PEAKS_PER_SECOND,
      duration: part.length / PEAKS_PER_SECOND,
      sampleRate: SAMPLE_RATE,
    };
    next += part.length;
    try {
      await measure(await track.read(stretch, pace), part, pace);
      [filled, failures] = [next, 0];
    } catch {
      // The stretch stays flat. Unless a later one succeeds, it is tried again when the clip next opens.
      failures++;
    }
    if (Date.now() - reportedAt < REPORT_EVERY_MS) continue;
    waveform.setState({ filled });
    reportedAt = Date.now();
  }
  waveform.setState({ filled });
  if (filled > stored.length) await files.write(path, encodeWaveform(waveform.getState()));
}
