import { fromBase64 } from '@/notes/base64';
import { hex16, ref, utf16Hex, type PdfFile } from './pdfFile';

/** A TrueType font as scripts/prepare/reportFonts.mjs leaves it. Metrics are in thousandths of the font size. */
export interface FontData {
  name: string;
  glyphs: Record<string, [glyph: number, advance: number] | undefined>;
  box: number[];
  ascent: number;
  descent: number;
  fileLength: number;
  /** Base64 of zlib. */
  deflatedFile: string;
}

export type FontName = 'regular' | 'bold' | 'mono';
export type Fonts = Record<FontName, FontData>;

/** Of a character that the font lacks, which is set as a blank. */
const BLANK_ADVANCE = 600;
/** The most that one block of a CMap may hold. */
const BLOCK = 100;
const LAST_CODE = 0xffff;

export function advanceOf({ glyphs }: FontData, text: string): number {
  let sum = 0;
  for (const character of text) sum += glyphs[character]?.[1] ?? BLANK_ADVANCE;
  return sum / 1000;
}

function unicodeMap(characters: readonly string[]): string {
  const pairs = characters.map((character, at) => `<${hex16(at + 1)}> <${utf16Hex(character)}>`);
  const blocks = Array.from({ length: Math.ceil(pairs.length / BLOCK) }, (_, n) => {
    const block = pairs.slice(n * BLOCK, (n + 1) * BLOCK);
    return `${block.length} beginbfchar\n${block.join('\n')}\nendbfchar`;
  });
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...blocks,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** Gives each character that a document uses a code that reads back as that character, with a glyph or without. */
export class PdfFont {
  private readonly codes = new Map<string, string>();

  constructor(private readonly data: FontData) {}

  encode(text: string): string {
    const { codes } = this;
    let hex = '';
    for (const character of text) {
      if (!codes.has(character) && codes.size < LAST_CODE) codes.set(character, hex16(codes.size + 1));
      hex += codes.get(character) ?? hex16(0);
    }
    return `<${hex}>`;
  }

  /** Call it once all the text is set. Returns the font's id. */
  write(file: PdfFile): number {
    const { name, glyphs, box, ascent, descent, fileLength, deflatedFile } = this.data;
    const characters = [...this.codes.keys()];
    const glyphMap = new DataView(new ArrayBuffer(2 * (characters.length + 1)));
    characters.forEach((character, at) => glyphMap.setUint16(2 * (at + 1), (glyphs[character] ?? glyphs[' ']!)[0]));
    const widths = characters.map((character) => glyphs[character]?.[1] ?? BLANK_ADVANCE);
    const outlines = file.stream(`/Filter /FlateDecode /Length1 ${fileLength}`, fromBase64(deflatedFile));
    const descriptor = file.object(
      `<< /Type /FontDescriptor /FontName /${name} /Flags 4 /FontBBox [${box.join(' ')}] /ItalicAngle 0 /StemV 80
/Ascent ${ascent} /Descent ${descent} /CapHeight 730 /FontFile2 ${ref(outlines)} >>`,
    );
    const glyphMapId = file.stream('', new Uint8Array(glyphMap.buffer));
    const descendant = file.object(
      `<< /Type /Font /Subtype /CIDFontType2 /BaseFont /${name} /FontDescriptor ${ref(descriptor)}
/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >>
/CIDToGIDMap ${ref(glyphMapId)} /W [0 [0 ${widths.join(' ')}]] >>`,
    );
    const toUnicode = file.textStream(unicodeMap(characters));
    return file.object(
      `<< /Type /Font /Subtype /Type0 /BaseFont /${name} /Encoding /Identity-H
/DescendantFonts [${ref(descendant)}] /ToUnicode ${ref(toUnicode)} >>`,
    );
  }
}
