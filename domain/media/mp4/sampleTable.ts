import {
  assertPayloadLength,
  findBoxes,
  getUint64,
  Mp4ParseError,
  readPayload,
  requireBox,
  type Box,
  type ByteRange,
  type RandomAccessFile,
} from './boxes';

/** Reads a table whose entry count stands at `countOffset`, directly before its entries. */
function readEntries<Entry>(
  file: RandomAccessFile,
  box: Box,
  { countOffset = 4, entryBytes }: { countOffset?: number; entryBytes: number },
  getEntry: (view: DataView, offset: number) => Entry,
): Entry[] {
  const firstOffset = countOffset + 4;
  const view = readPayload(file, box, firstOffset);
  const length = view.getUint32(countOffset);
  assertPayloadLength(box, firstOffset + length * entryBytes);
  return Array.from({ length }, (_, index) => getEntry(view, firstOffset + index * entryBytes));
}

function getUint32(view: DataView, offset: number): number {
  return view.getUint32(offset);
}

function readChunkOffsets(file: RandomAccessFile, sampleTable: Box): number[] {
  const [largeOffsets] = findBoxes(file, sampleTable, 'co64');
  return largeOffsets
    ? readEntries(file, largeOffsets, { entryBytes: 8 }, getUint64)
    : readEntries(file, requireBox(file, sampleTable, 'stco'), { entryBytes: 4 }, getUint32);
}

/** Maps the index of each chunk at which the number of samples per chunk changes to that number. */
function readSampleCountChanges(file: RandomAccessFile, sampleTable: Box): Map<number, number> {
  const box = requireBox(file, sampleTable, 'stsc');
  return new Map(
    readEntries<[number, number]>(file, box, { entryBytes: 12 }, (view, offset) => [
      view.getUint32(offset) - 1,
      view.getUint32(offset + 4),
    ]),
  );
}

/** Returns a function that gives the size of the next `sampleCount` samples. */
function createSampleSizeReader(file: RandomAccessFile, sampleTable: Box) {
  const box = requireBox(file, sampleTable, 'stsz');
  const constantSize = readPayload(file, box, 8).getUint32(4);
  // Early QuickTime audio states size 1 and leaves the real size to the codec.
  if (constantSize === 1) throw new Mp4ParseError('stsz has the unsupported sample size 1');
  if (constantSize > 0) return (sampleCount: number) => sampleCount * constantSize;

  const sizes = readEntries(file, box, { countOffset: 8, entryBytes: 4 }, getUint32);
  let endIndex = 0;
  return (sampleCount: number) => {
    endIndex += sampleCount;
    if (endIndex > sizes.length) {
      throw new Mp4ParseError(`stsc needs ${endIndex} samples, stsz has ${sizes.length}`);
    }
    return sizes.slice(endIndex - sampleCount, endIndex).reduce((sum, size) => sum + size, 0);
  };
}

/** The ranges of the file that hold the samples of `track`. */
export function listChunkRanges(file: RandomAccessFile, track: Box): ByteRange[] {
  const sampleTable = requireBox(file, track, 'mdia', 'minf', 'stbl');
  const sampleCountChanges = readSampleCountChanges(file, sampleTable);
  const readNextSize = createSampleSizeReader(file, sampleTable);

  let sampleCount = 0;
  return readChunkOffsets(file, sampleTable).map((start, chunkIndex) => {
    sampleCount = sampleCountChanges.get(chunkIndex) ?? sampleCount;
    return { start, end: start + readNextSize(sampleCount) };
  });
}
