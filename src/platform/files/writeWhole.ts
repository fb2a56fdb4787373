import type { FileWriter } from './port';

/** Finishes the file once `fill` has run, or drops it if anything fails. */
export async function writeWhole<W extends FileWriter>(
  opening: W | Promise<W>,
  fill: (writer: W) => Promise<void>,
): Promise<void> {
  const writer = await opening;
  try {
    await fill(writer);
    await writer.finish();
  } catch (error) {
    await writer.abort();
    throw error;
  }
}
