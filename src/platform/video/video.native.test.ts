// Jest compiles for the web, which turns the imports from react-native into these.
jest.mock('react-native-web/dist/exports/Platform', () => ({ OS: 'ios' }));
jest.mock('react-native-web/dist/exports/AppState', () => ({ addEventListener() {} }));
jest.mock('expo-video', () => jest.requireActual('./testing/nativeModules').expoVideo);
jest.mock('expo-image-manipulator', () => jest.requireActual('./testing/nativeModules').expoImageManipulator);
jest.mock('expo-file-system', () => jest.requireActual('./testing/nativeModules').expoFileSystem);
// e2e/videoPage.spec.ts tries the real page. Here it lacks the codec, unless a test says otherwise.
jest.mock('../hiddenPage/videoPage.native', () => ({
  videoPage: {
    lend: () => ({}),
    takeBack() {},
    call: async (name, ...args) => name !== 'closeVideo' && mockPage(...args),
  },
}));
jest.mock('../pictures/pictures.native', () => ({
  pictures: { decode: async (bytes) => JSON.parse(String(bytes)) },
  base64Picture: (text) => JSON.parse(atob(text)),
}));

const mockPage = jest.fn();
beforeEach(() => mockPage.mockReset().mockRejectedValue(new Error('The browser lacks its codec.')));

const NTSC = Array.from({ length: 41 }, (_, i) => (i * 1001) / 30000);
const VARIABLE = [0, 0.01, 0.5, 0.52, 0.53, 2, 2.04];
const live = new AbortController().signal;
const turn = async () => {};
const settled = () => new Promise((resolve) => setTimeout(resolve, 20));

describe.each(['ios', 'android'])('on %s', (os) => {
  let video, phone, onInterruption;
  beforeEach(() => {
    jest.resetModules();
    jest.requireMock('react-native-web/dist/exports/Platform').OS = os;
    ({ video } = jest.requireActual('./video.native'));
    ({ phone } = jest.requireActual('./testing/nativeModules'));
    ({ onInterruption } = jest.requireActual('../audio/interruptions'));
  });

  const open = (starts = NTSC, traits = {}) => {
    phone.reset({ os, starts, ...traits });
    const file = { location: 'file:///data/My%20Clip%20%2350.mov' };
    return video.open(file, { starts: Float64Array.from(starts), packetTimes: starts }, { width: 1920, height: 1080 });
  };
  const previews = async (source, first, last, longestSide) =>
    (await source.previews({ range: { first, last }, longestSide, turn }, live)).map((jpeg) =>
      JSON.parse(String(Buffer.from(jpeg))),
    );
  const expectNothingLeft = async (source) => {
    source?.close();
    await settled();
    expect([phone.objects.size, phone.files.size]).toEqual([0, 0]);
  };

  test.each([
    ['constant', NTSC],
    ['variable', VARIABLE],
  ])('each index of a %s rate gives its own picture, without loss', async (_, starts) => {
    const source = await open(starts);
    for (let index = 0; index < starts.length - 1; index++) {
      expect(await source.picture(index, live)).toMatchObject({ index, format: 'png' });
    }
    await expectNothingLeft(source);
  });

  test('previews come in order, from small sorted batches', async () => {
    const source = await open();
    const jpegs = await previews(source, 3, 39, 960);
    expect(jpegs).toEqual(NTSC.slice(3, 40).map((_, i) => ({ index: 3 + i, format: 'jpeg', width: 960, height: 540 })));
    expect(phone.batches.flat()).toEqual(phone.batches.flat().sort((a, b) => a - b));
    expect(phone.batches.map((times) => times.length)).toEqual([8, 8, 8, 8, 5]);
    await expectNothingLeft(source);
  });

  test('an anamorphic preview is unsqueezed, and none is enlarged', async () => {
    const source = await open(NTSC, { pixels: { width: 1440, height: 1080 } });
    expect(await previews(source, 0, 0, 960)).toMatchObject([{ width: 960, height: 540 }]);
    expect(await previews(source, 0, 0, 4000)).toMatchObject([{ width: 1920, height: 1080 }]);
  });

  if (os === 'android') {
    const fromPage = async (_, { times }) =>
      times.map((time) => ({ jpeg: btoa(JSON.stringify({ index: NTSC.indexOf(time), format: 'page' })) }));

    test('the hidden page makes the previews, and the system fills in for a batch that it loses', async () => {
      mockPage.mockImplementation(fromPage).mockImplementationOnce(fromPage).mockRejectedValueOnce(new Error('Gone.'));
      const source = await open();
      const jpegs = await previews(source, 0, 23, 960);
      expect(jpegs.map(({ index }) => index)).toEqual([...Array(24).keys()]);
      expect([0, 8, 16].map((index) => jpegs[index].format)).toEqual(['page', 'jpeg', 'page']);
      expect(phone.batches).toHaveLength(1);
      await expectNothingLeft(source);
    });

    test('the hidden page gives full pictures too, so a system decoder that is out shows no wrong frame', async () => {
      mockPage.mockImplementation(async (_, { time }) => btoa(JSON.stringify({ index: NTSC.indexOf(time) })));
      const source = await open(NTSC, { shift: 1 });
      for (const index of [7, 6, 39, 0]) expect(await source.picture(index, live)).toEqual({ index });
      expect(phone.batches).toEqual([]);
      await expectNothingLeft(source);
    });

    test('the system stands in only once it is proved', async () => {
      video.standby.requireProof(() => Promise.reject(new Error('Unproved.')));
      const source = await open();
      await expect(source.picture(3, live)).rejects.toThrow('Unproved.');
      await expect(previews(source, 0, 7, 960)).rejects.toThrow('Unproved.');
      expect(phone.batches).toEqual([]);
      await expectNothingLeft(source);
    });

    test('a codec that only the hidden page has is still refused at import', async () => {
      mockPage.mockImplementation(fromPage);
      await expect(previews(await open(NTSC, { undecodable: true }), 0, 0, 960)).rejects.toThrow('Failed to generate');
    });

    test('a page that hangs is given up', async () => {
      const source = await open();
      mockPage.mockImplementation(() => new Promise(() => {}));
      jest.useFakeTimers();
      const making = previews(source, 0, 39, 960);
      await jest.advanceTimersByTimeAsync(120_000);
      jest.useRealTimers();
      expect(await making).toHaveLength(40);
      expect(mockPage).toHaveBeenCalledTimes(2);
      await expectNothingLeft(source);
    });
  }

  if (os === 'ios') {
    test('a load that ends with no word from the system is an error', async () => {
      jest.useFakeTimers();
      const refused = expect(open(NTSC)).rejects.toThrow('did not open');
      for (const player of phone.objects) Object.defineProperty(player, 'duration', { get: () => 0, set() {} });
      await jest.advanceTimersByTimeAsync(60_000);
      jest.useRealTimers();
      await refused;
      await expectNothingLeft();
    });
  }

  test('a scrub decodes only the frame under way and the newest', async () => {
    const source = await open();
    for (const index of [1, 2, 3]) {
      const request = new AbortController();
      const picture = source.picture(index, request.signal);
      await new Promise((resolve) => process.nextTick(resolve));
      request.abort();
      await expect(picture).rejects.toBeDefined();
    }
    expect(await source.picture(4, live)).toMatchObject({ index: 4 });
    expect(phone.batches).toHaveLength(2);
    await expectNothingLeft(source);
  });

  test('a full disk fails the request, and leaks nothing', async () => {
    const source = await open(NTSC, { diskFull: true });
    await expect(previews(source, 0, 7, 960)).rejects.toThrow('No space');
    await expectNothingLeft(source);
  });

  test('a codec that the device lacks fails by the first picture', async () => {
    let source;
    const first = async () => (source = await open(NTSC, { undecodable: true })).picture(0, live);
    await expect(first()).rejects.toThrow(/Cannot Decode|Failed to generate/);
    await expectNothingLeft(source);
  });

  if (os === 'ios') {
    test.each([-1, 1])('a picture that is %d frames out is refused', async (shift) => {
      const source = await open(NTSC, { shift });
      await expect(source.picture(10, live)).rejects.toThrow('a different frame');
      await expectNothingLeft(source);
    });
  }

  test('the system player starts from the frame, at the speed, and names what it shows', async () => {
    const source = await open();
    await source.systemPlayer.play(15, 2);
    const player = source.systemPlayer.handle;
    expect(player).toMatchObject({ playing: true, playbackRate: 2 });
    expect(player.playedFrom).toBeCloseTo(NTSC[15], 2);
    source.systemPlayer.pause();
    for (let index = 0; index < 40; index++) {
      player.position = NTSC[index];
      expect(source.systemPlayer.index()).toBe(index);
    }
    player.position = NTSC[40];
    expect(source.systemPlayer.index()).toBe(39);
    await expectNothingLeft(source);
  });

  test('a stop that the app did not ask for is an interruption, unless the clip has ended', async () => {
    const { systemPlayer } = await open();
    const heard = jest.fn();
    const stopHearing = onInterruption(heard);
    const stopsAt = (position) => {
      Object.assign(systemPlayer.handle, { playing: false, position });
      for (const listener of systemPlayer.handle.listeners) listener({ isPlaying: false });
    };
    await systemPlayer.play(15, 1);
    stopsAt(NTSC[40]);
    systemPlayer.pause();
    stopsAt(NTSC[20]);
    expect(heard).not.toHaveBeenCalled();
    await systemPlayer.play(15, 1);
    stopsAt(NTSC[20]);
    expect(heard).toHaveBeenCalledTimes(1);
    stopHearing();
  });

  test('a player that has failed loads its file again', async () => {
    const { systemPlayer } = await open();
    const player = systemPlayer.handle;
    await settled();
    Object.assign(player, { status: 'error', replaceAsync: async () => (player.status = 'readyToPlay') });
    await systemPlayer.play(15, 1);
    expect(player.playing).toBe(true);
  });

  test('a pause overtakes a start', async () => {
    const { systemPlayer } = await open();
    const start = systemPlayer.play(15, 1);
    systemPlayer.pause();
    await start;
    await settled();
    expect(systemPlayer.handle.playing).toBe(false);
  });

  test('closing during a start leaves no player behind', async () => {
    const source = await open();
    const start = source.systemPlayer.play(15, 1);
    await expectNothingLeft(source);
    await start;
  });
});
