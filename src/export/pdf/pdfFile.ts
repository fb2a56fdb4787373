import { strToU8, zlibSync } from 'fflate';
import type { Output } from '../report/output';

/** A number as PDF takes it: no exponent. */
export function num(value: number): string {
  return String(Math.round(value * 1000) / 1000);
}

export function hex16(value: number): string {
  return value.toString(16).padStart(4, '0');
}

export function utf16Hex(text: string): string {
  return Array.from({ length: text.length }, (_, at) => hex16(text.charCodeAt(at))).join('');
}

/** In hexadecimal, no character of a user's text can mean anything to the reader. */
export function textString(text: string): string {
  return `<feff${utf16Hex(text)}>`;
}

export function ref(id: number): string {
  return `${id} 0 R`;
}

/** Writes a PDF's objects as they come, and keeps only where each began. */
export class PdfFile {
  private readonly offsets: number[] = [];

  constructor(private readonly output: Output) {
    // Bytes above 127 tell transfer programs that the file is binary.
    output.add('%PDF-1.7\n%éè\n');
  }

  /** An id to refer to now, for an object that is written later. */
  reserve(): number {
    return this.offsets.push(0);
  }

  object(body: string, id = this.reserve()): number {
    this.offsets[id - 1] = this.output.position;
    this.output.add(`${id} 0 obj\n${body}\nendobj\n`);
    return id;
  }

  stream(entries: string, bytes: Uint8Array, id = this.reserve()): number {
    this.offsets[id - 1] = this.output.position;
    this.output.add(`${id} 0 obj\n<< ${entries} /Length ${bytes.length} >>\nstream\n`);
    this.output.add(bytes);
    this.output.add('\nendstream\nendobj\n');
    return id;
  }

  textStream(ascii: string, id?: number): number {
    return this.stream('/Filter /FlateDecode', zlibSync(strToU8(ascii, true), { level: 1 }), id);
  }

  close(catalog: number, info: number): Promise<void> {
    const start = this.output.position;
    const size = this.offsets.length + 1;
    const rows = this.offsets.map((offset) => `${String(offset).padStart(10, '0')} 00000 n \n`);
    this.output.add(`xref\n0 ${size}\n0000000000 65535 f \n${rows.join('')}`);
    this.output.add(
      `trailer\n<< /Size ${size} /Root ${ref(catalog)} /Info ${ref(info)} >>\nstartxref\n${start}\n%%EOF\n`,
    );
    return this.output.flush();
  }
}
