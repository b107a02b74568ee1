export interface RandomAccessFile {
  size: number;
  read(offset: number, length: number): Uint8Array;
  write(offset: number, bytes: Uint8Array): void;
}

/** `end` is exclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** A box of ISO/IEC 14496-12, which QuickTime calls an atom. Its range is that of its payload. */
export interface Box extends ByteRange {
  type: string;
  headerOffset: number;
}

export class Mp4ParseError extends Error {}

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;

// Both limits are far above what three minutes of video need, and bound memory for any input.
const MAX_SIBLING_COUNT = 50_000;
const MAX_PAYLOAD_BYTES = 4_000_000;

function readView(file: RandomAccessFile, offset: number, length: number): DataView {
  const bytes = file.read(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);
}

export function getFourCharacterCode(view: DataView, offset: number): string {
  return String.fromCharCode(...[0, 1, 2, 3].map((index) => view.getUint8(offset + index)));
}

function readBox(file: RandomAccessFile, headerOffset: number, parentEnd: number): Box {
  const availableBytes = parentEnd - headerOffset;
  if (availableBytes < HEADER_BYTES) {
    throw new Mp4ParseError(`The box header at offset ${headerOffset} is truncated`);
  }
  const header = readView(file, headerOffset, Math.min(availableBytes, LARGE_HEADER_BYTES));

  // Size 0 extends a box to the end of its parent. Size 1 is followed by a 64-bit size.
  const isLarge = header.getUint32(0) === 1 && availableBytes >= LARGE_HEADER_BYTES;
  const headerBytes = isLarge ? LARGE_HEADER_BYTES : HEADER_BYTES;
  const size = isLarge ? getUint64(header, HEADER_BYTES) : header.getUint32(0) || availableBytes;
  if (size < headerBytes || size > availableBytes) {
    throw new Mp4ParseError(
      `The box at offset ${headerOffset} has size ${size}, expected ${headerBytes} to ${availableBytes}`,
    );
  }
  const type = getFourCharacterCode(header, 4);
  return { type, headerOffset, start: headerOffset + headerBytes, end: headerOffset + size };
}

/** Reads the headers of the boxes that fill `parent`. */
export function listBoxes(file: RandomAccessFile, parent: ByteRange): Box[] {
  const boxes: Box[] = [];
  for (let offset = parent.start; offset < parent.end;) {
    if (boxes.length === MAX_SIBLING_COUNT) {
      throw new Mp4ParseError(`More than ${MAX_SIBLING_COUNT} boxes follow offset ${parent.start}`);
    }
    const box = readBox(file, offset, parent.end);
    boxes.push(box);
    offset = box.end;
  }
  return boxes;
}

export function findBoxes(file: RandomAccessFile, parent: ByteRange, type: string): Box[] {
  return listBoxes(file, parent).filter((box) => box.type === type);
}

/** Descends from `parent` through `path`, each type of which must occur exactly once. */
export function requireBox(
  file: RandomAccessFile,
  parent: ByteRange,
  ...path: [string, ...string[]]
): Box {
  const [type, childType, ...descendantTypes] = path;
  const boxes = findBoxes(file, parent, type);
  const [box] = boxes;
  if (!box || boxes.length > 1) {
    throw new Mp4ParseError(`Expected one ${type} box, found ${boxes.length}`);
  }
  return childType ? requireBox(file, box, childType, ...descendantTypes) : box;
}

export function assertPayloadLength(box: Box, minByteCount: number): void {
  const byteCount = box.end - box.start;
  if (byteCount < minByteCount) {
    throw new Mp4ParseError(`${box.type} has ${byteCount} bytes, expected ${minByteCount}`);
  }
}

export function readPayload(file: RandomAccessFile, box: Box, minByteCount: number): DataView {
  assertPayloadLength(box, minByteCount);
  if (box.end - box.start > MAX_PAYLOAD_BYTES) {
    throw new Mp4ParseError(`${box.type} has more than ${MAX_PAYLOAD_BYTES} bytes`);
  }
  return readView(file, box.start, box.end - box.start);
}

/** The width of the times and the duration in mvhd, tkhd and mdhd, which their version sets. */
export function readTimeFieldBytes(file: RandomAccessFile, box: Box): number {
  return readPayload(file, box, 1).getUint8(0) === 1 ? 8 : 4;
}
