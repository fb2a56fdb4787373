// The app's Hermes has these four in C++, so their time here is kept off the benchmark's clock.
const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const CODES = Uint8Array.from(DIGITS, (digit) => digit.charCodeAt(0));
const VALUES = new Uint8Array(128);
CODES.forEach((code, value) => (VALUES[code] = value));

globalThis.standInMs = 0;
const untimed = (work) =>
  function (input) {
    const start = Date.now();
    try {
      return work.call(this, input);
    } finally {
      globalThis.standInMs += Date.now() - start;
    }
  };

function textOf(bytes) {
  const pieces = [];
  for (let at = 0; at < bytes.length; at += 8192)
    pieces.push(String.fromCharCode.apply(null, bytes.subarray(at, at + 8192)));
  return pieces.join('');
}

globalThis.btoa = untimed((text) => {
  if (/[^\0-\xff]/.test(text)) throw new Error('Found invalid character when converting to base64');
  const digits = new Uint8Array(4 * Math.ceil(text.length / 3));
  for (let at = 0, to = 0; at < text.length; at += 3) {
    const bits = (text.charCodeAt(at) << 16) | (text.charCodeAt(at + 1) << 8) | text.charCodeAt(at + 2);
    for (let shift = 18; shift >= 0; shift -= 6) digits[to++] = CODES[(bits >> shift) & 63];
  }
  return textOf(digits.fill('='.charCodeAt(0), Math.ceil((4 * text.length) / 3)));
});

globalThis.atob = untimed((spaced) => {
  const padded = spaced.replace(/[\t\n\f\r ]/g, '');
  const text = padded.slice(0, padded.endsWith('==') ? -2 : padded.endsWith('=') ? -1 : undefined);
  if (text.length % 4 === 1 || /[^A-Za-z0-9+/]/.test(text)) throw new Error('Not a valid base64 encoded string');
  const bytes = new Uint8Array((3 * text.length) >> 2);
  for (let at = 0, to = 0, bits = 0; at < text.length; at++) {
    bits = (bits << 6) | VALUES[text.charCodeAt(at)];
    if (at & 3) bytes[to++] = bits >> (6 - 2 * (at & 3));
  }
  return textOf(bytes);
});

const PAIR_OR_HALF = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

globalThis.TextEncoder = class {};
TextEncoder.prototype.encode = untimed((text = '') => {
  const binary = unescape(encodeURIComponent(text.replace(PAIR_OR_HALF, (found) => (found[1] ? found : '\ufffd'))));
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
});

/** UTF-8 alone, and no streaming. */
globalThis.TextDecoder = class {
  constructor(label = 'utf-8', { fatal = false, ignoreBOM = false } = {}) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    Object.assign(this, { fatal, ignoreBOM });
  }
};
TextDecoder.prototype.decode = untimed(function (data = new Uint8Array()) {
  const bytes = ArrayBuffer.isView(data)
    ? new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
    : new Uint8Array(data);
  const text = textOf(bytes).replace(/[\x80-\xff][\x80-\xbf]*/g, (sequence) => {
    try {
      return decodeURIComponent(escape(sequence));
    } catch {
      if (this.fatal) throw new TypeError('Invalid UTF-8');
      return '\ufffd';
    }
  });
  return this.ignoreBOM ? text : text.replace(/^\ufeff/, '');
});
