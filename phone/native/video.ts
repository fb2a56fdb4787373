// expo-video's player and thumbnails, after VideoThumbnailGenerator.swift and MediaMetadataRetriever.kt.
import { performance } from 'node:perf_hooks';
import { device, expoModule, later, pathOf, SharedObject } from './device';
import { movieAt, type Movie } from './ffmpeg';
import { ImageRef } from './imageManipulator';

/** `shift` is in frames: how far from the right picture it lands. It counts the requests that it refuses while `taken`. */
export const decoder = { shift: 0, taken: false, refusals: 0 };

function thumbnailAt({ starts, duration, png }: Movie, time: number, limit) {
  const ios = device.os === 'ios';
  const covering = starts.findLastIndex((start) => start <= time);
  const nearest = starts[covering + 1] - time < time - starts[covering] ? covering + 1 : covering;
  const index = Math.min(Math.max(0, ios ? covering : nearest) + decoder.shift, starts.length - 1);
  const whole = new ImageRef(png(index));
  const scale = Math.min(1, (limit?.maxWidth ?? Infinity) / whole.width, (limit?.maxHeight ?? Infinity) / whole.height);
  const average = duration / starts.length;
  return Object.assign(whole.resized({ width: whole.width * scale, height: whole.height * scale }), {
    requestedTime: time,
    // Android only echoes the request, rounded to the average rate.
    actualTime: ios ? starts[index] : Math.round(time / average) * average,
  });
}

class VideoPlayer extends SharedObject {
  status = 'loading';
  duration = 0;
  position = 0;
  rate = 1;
  playingSince: number | null = null;

  constructor({ uri }) {
    super();
    this.uri = uri;
    this.__expo_shared_object_id__ = 1;
    later(() => movieAt(pathOf(uri))).then(
      ({ duration }) => this.enter({ status: 'readyToPlay', duration }),
      ({ message }) => this.enter({ status: 'error' }, { message }),
    );
  }

  enter(state, error?) {
    Object.assign(this, state);
    if (!this.released) this.emit('statusChange', { status: this.status, error });
  }

  get playing() {
    return this.use().playingSince !== null;
  }

  get currentTime() {
    const played = this.playing ? ((performance.now() - this.playingSince) / 1000) * this.rate : 0;
    const time = Math.min(this.position + played, this.duration);
    return device.os === 'ios' ? time : Math.fround(Math.floor(time * 1000) / 1000);
  }

  set currentTime(time) {
    void later(() => Object.assign(this, { position: time, playingSince: this.playingSince && performance.now() }));
  }

  set playbackRate(rate) {
    this.use().rate = rate;
    if (device.os === 'ios') this.play();
  }

  play() {
    this.use().playingSince ??= performance.now();
  }

  pause() {
    Object.assign(this, { position: this.currentTime, playingSince: null });
  }

  generateThumbnailsAsync(times, limit) {
    const { uri, status } = this.use();
    return later(async () => {
      if (decoder.taken && ++decoder.refusals) throw new Error('Operation Interrupted');
      if (device.os === 'ios' && status !== 'readyToPlay') return [];
      // Android takes the text after the scheme as the path, without decoding it.
      const movie = await movieAt(device.os === 'ios' ? pathOf(uri) : uri.replace('file://', ''));
      return [times].flat().map((time) => thumbnailAt(movie, time, limit));
    });
  }
}

// The library wraps the prototype's methods as it loads, so each process gets a class of its own.
export const video = () => ({ ExpoVideo: expoModule({ VideoPlayer: class extends VideoPlayer {} }) });
