/**
 * Stand-ins for expo-video, expo-image-manipulator and expo-file-system, written from their Swift and Kotlin. They show
 * that the adapter keeps to that source, and nothing about what a device's decoder does. An image file is JSON here.
 */
export const phone = {
  reset(traits) {
    const defaults = { pixels: { width: 1920, height: 1080 }, shift: 0, diskFull: false, undecodable: false };
    Object.assign(phone, defaults, { objects: new Set(), files: new Map(), batches: [] }, traits);
  },
};

const PATH = '/data/My Clip #50.mov';
const later = () => new Promise((resolve) => setTimeout(resolve, 1));

/** Like Expo's shared objects, it throws when it is used after its release. */
function shared(object) {
  const { proxy, revoke } = Proxy.revocable(object, {});
  phone.objects.add(object);
  object.release = () => {
    phone.objects.delete(object);
    revoke();
  };
  return proxy;
}

function thumbnailAt(time, limit) {
  const starts = phone.starts.slice(0, -1);
  const distances = starts.map((start) => Math.abs(start - time));
  const ios = phone.os === 'ios';
  const index =
    phone.shift + (ios ? starts.findLastIndex((s) => s <= time) : distances.indexOf(Math.min(...distances)));
  const average = phone.starts.at(-1) / starts.length;
  const { width, height } = phone.pixels;
  const scale = limit ? Math.min(1, limit.maxWidth / width, limit.maxHeight / height) : 1;
  return shared({
    index,
    width: Math.round(width * scale),
    height: Math.round(height * scale),
    requestedTime: time,
    actualTime: ios ? starts[index] : Math.round(time / average) * average,
  });
}

class Player {
  status = 'loading';
  duration = 0;
  playing = false;
  position = 0;
  listeners = new Set();

  constructor(uri) {
    this.uri = uri;
    void later().then(() => {
      this.status = phone.undecodable ? 'error' : 'readyToPlay';
      this.duration = phone.starts.at(-1);
      const error = phone.undecodable ? { message: 'Cannot Decode' } : undefined;
      for (const listener of this.listeners) listener({ status: this.status, error });
    });
  }

  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  get currentTime() {
    if (this.playing) this.position += 0.004;
    return phone.os === 'ios' ? this.position : Math.fround(Math.floor(this.position * 1000) / 1000);
  }

  set currentTime(time) {
    void later().then(() => (this.position = phone.os === 'ios' ? time : Math.floor(time * 1000) / 1000));
  }

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate) {
    this.rate = rate;
    if (phone.os === 'ios') this.play();
  }

  play() {
    if (!this.playing) this.playedFrom = this.position;
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  async generateThumbnailsAsync(times, limit) {
    if (phone.os === 'ios' && this.status === 'loading') return [];
    const path = this.uri.replace('file://', '');
    if ((phone.os === 'ios' ? decodeURIComponent(path) : path) !== PATH) throw new Error('No such file');
    phone.batches.push(times);
    await later();
    if (phone.undecodable) throw new Error('Failed to generate thumbnail');
    return times.map((time) => thumbnailAt(time, limit));
  }
}

export const expoVideo = {
  createVideoPlayer(uri) {
    const player = new Player(uri);
    phone.objects.add(player);
    player.release = () => {
      phone.objects.delete(player);
      player.play = player.pause = player.generateThumbnailsAsync = undefined;
    };
    return player;
  },
};

let savedCount = 0;

export const expoImageManipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate({ index, width, height }) {
      const picture = { index, width, height };
      const saveAsync = async ({ format }) => {
        if (phone.diskFull) throw new Error('No space left on device');
        const uri = `file:///cache/${savedCount++}`;
        phone.files.set(uri, Buffer.from(JSON.stringify({ ...picture, format })));
        return { uri };
      };
      return shared({ resize: (size) => Object.assign(picture, size), renderAsync: async () => shared({ saveAsync }) });
    },
  },
};

export const expoFileSystem = {
  File: class {
    constructor(uri) {
      this.bytes = async () => phone.files.get(uri);
      this.delete = () => phone.files.delete(uri);
    }
  },
};
