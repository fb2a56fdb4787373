/** All that a PDF reader needs of a TrueType font, in the order of their tags. */
const KEPT_TABLES = ['cvt ', 'fpgm', 'glyf', 'head', 'hhea', 'hmtx', 'loca', 'maxp', 'prep'];

function tablesOf(font) {
  const tables = {};
  for (let at = 12; at < 12 + 16 * font.readUInt16BE(4); at += 16) {
    const start = font.readUInt32BE(at + 8);
    tables[font.toString('latin1', at, at + 4)] = font.subarray(start, start + font.readUInt32BE(at + 12));
  }
  return tables;
}

/** Each character of the Windows Unicode map (format 4), with its glyph. */
function* mappedCharacters(cmap) {
  let record = 4;
  while (cmap.readUInt32BE(record) !== 0x00030001) record += 8;
  const map = cmap.subarray(cmap.readUInt32BE(record + 4));
  const column = map.readUInt16BE(6);
  for (let at = 0; at < column; at += 2) {
    const last = map.readUInt16BE(14 + at);
    const [first, delta, offset] = [1, 2, 3].map((n) => map.readUInt16BE(16 + n * column + at));
    for (let code = first; code <= last && code < 0xffff; code++) {
      const listed = offset ? map.readUInt16BE(16 + 3 * column + at + offset + 2 * (code - first)) : code;
      if (listed) yield [String.fromCharCode(code), (listed + delta) & 0xffff];
    }
  }
}

/** The glyphs that a composite outline is built from. */
function* componentsOf(outline) {
  let more = outline.length > 0 && outline.readInt16BE(0) < 0;
  for (let at = 10; more;) {
    const flags = outline.readUInt16BE(at);
    yield outline.readUInt16BE(at + 2);
    const [placement, scale] = [flags & 0x01 ? 4 : 2, flags & 0x08 ? 2 : flags & 0x40 ? 4 : flags & 0x80 ? 8 : 0];
    at += 4 + placement + scale;
    more = Boolean(flags & 0x20);
  }
}

const padded = (bytes) => Buffer.concat([bytes, Buffer.alloc(-bytes.length & 3)]);

function assemble(tables) {
  const tags = KEPT_TABLES.filter((tag) => tables[tag]);
  const bodies = tags.map((tag) => padded(tables[tag]));
  const header = Buffer.alloc(12 + 16 * tags.length);
  const levels = Math.floor(Math.log2(tags.length));
  [1, 0, tags.length, 16 << levels, levels, 16 * tags.length - (16 << levels)].forEach((word, n) =>
    header.writeUInt16BE(word, 2 * n),
  );
  let start = header.length;
  bodies.forEach((body, n) => {
    let checksum = 0;
    for (let at = 0; at < body.length; at += 4) checksum = (checksum + body.readUInt32BE(at)) >>> 0;
    header.write(tags[n], 12 + 16 * n, 'latin1');
    [checksum, start, tables[tags[n]].length].forEach((word, w) => header.writeUInt32BE(word, 16 + 16 * n + 4 * w));
    start += body.length;
  });
  return Buffer.concat([header, ...bodies]);
}

/** Empties the outlines that no character matching `wanted` needs. Glyphs keep their numbers. Metrics are in 1/1000 em. */
export function subsetFont(font, wanted) {
  const tables = tablesOf(font);
  const { head, hhea, hmtx, loca, glyf, maxp, cmap } = tables;
  const em = (units) => Math.round((units * 1000) / head.readUInt16BE(18));
  const startOf = (glyph) => (head.readInt16BE(50) ? loca.readUInt32BE(4 * glyph) : 2 * loca.readUInt16BE(2 * glyph));
  const outlineOf = (glyph) => glyf.subarray(startOf(glyph), startOf(glyph + 1));
  const advanceOf = (glyph) => em(hmtx.readUInt16BE(4 * Math.min(glyph, hhea.readUInt16BE(34) - 1)));

  const characters = [...mappedCharacters(cmap)].filter(([character]) => wanted.test(character));
  const kept = new Set([0, ...characters.map(([, glyph]) => glyph)]);
  for (const glyph of kept) for (const component of componentsOf(outlineOf(glyph))) kept.add(component);

  const outlines = Array.from({ length: maxp.readUInt16BE(4) }, (_, glyph) =>
    kept.has(glyph) ? padded(outlineOf(glyph)) : Buffer.alloc(0),
  );
  const starts = Buffer.alloc(4 * (outlines.length + 1));
  outlines.forEach(({ length }, glyph) => starts.writeUInt32BE(starts.readUInt32BE(4 * glyph) + length, 4 * glyph + 4));
  const longHead = Buffer.from(head);
  longHead.writeUInt32BE(0, 8);
  longHead.writeInt16BE(1, 50);

  return {
    file: assemble({ ...tables, head: longHead, loca: starts, glyf: Buffer.concat(outlines) }),
    glyphs: Object.fromEntries(characters.map(([character, glyph]) => [character, [glyph, advanceOf(glyph)]])),
    box: [36, 38, 40, 42].map((at) => em(head.readInt16BE(at))),
    ascent: em(hhea.readInt16BE(4)),
    descent: em(hhea.readInt16BE(6)),
  };
}
