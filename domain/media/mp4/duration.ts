import {
  getUint64,
  Mp4ParseError,
  readPayload,
  readTimeFieldBytes,
  requireBox,
  type RandomAccessFile,
} from './boxes';

/** The duration in the movie header. A fragmented file may state 0. */
export function readMp4DurationSec(file: RandomAccessFile): number {
  const box = requireBox(file, { start: 0, end: file.size }, 'moov', 'mvhd');
  const fieldBytes = readTimeFieldBytes(file, box);
  const timescaleOffset = 4 + 2 * fieldBytes;
  const durationOffset = timescaleOffset + 4;
  const header = readPayload(file, box, durationOffset + fieldBytes);

  const timescale = header.getUint32(timescaleOffset);
  if (timescale === 0) throw new Mp4ParseError('mvhd has timescale 0');
  const duration =
    fieldBytes === 8 ? getUint64(header, durationOffset) : header.getUint32(durationOffset);
  return duration / timescale;
}
