import {
  assertPayloadLength,
  getFourCharacterCode,
  listBoxes,
  Mp4ParseError,
  readPayload,
  readTimeFieldBytes,
  requireBox,
  type Box,
  type ByteRange,
  type RandomAccessFile,
} from './boxes';

/** Overwrites a range with `bytes`, or with zeros when there are none. */
export interface Edit extends ByteRange {
  bytes?: Uint8Array;
}

// Vendors keep inventing boxes for metadata, so this lists what playback needs, by parent.
const KEPT_CHILD_TYPES: Record<string, string[]> = {
  file: ['ftyp', 'moov', 'mdat', 'moof', 'mfra', 'sidx', 'styp'],
  moov: ['mvhd', 'trak', 'mvex'],
  trak: ['tkhd', 'edts', 'tapt', 'mdia'],
  edts: ['elst'],
  mdia: ['mdhd', 'hdlr', 'minf'],
  minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
  stbl: 'stsd stts ctts cslg stss stps sdtp stsc stsz stco co64 sgpd sbgp'.split(' '),
  mvex: ['mehd', 'trex'],
  moof: ['mfhd', 'traf'],
  traf: ['tfhd', 'tfdt', 'trun', 'sdtp', 'sgpd', 'sbgp'],
};

// Still-image codecs are left out, because each of their frames can hold EXIF.
const VIDEO_CODECS = 'avc1 avc3 hvc1 hev1 dvh1 dvhe av01 vp09 mp4v s263'.split(' ');

const FREE_TYPE = Uint8Array.from('free', (character) => character.charCodeAt(0));
const UNDETERMINED_LANGUAGE = Uint8Array.of(0x55, 0xc4);

function readHandlerType(file: RandomAccessFile, track: Box): string {
  return getFourCharacterCode(readPayload(file, requireBox(file, track, 'mdia', 'hdlr'), 12), 8);
}

/** Other tracks hold timed metadata: positions, detected faces, time codes or subtitles. */
export function isAudioOrVideoTrack(file: RandomAccessFile, track: Box): boolean {
  return ['soun', 'vide'].includes(readHandlerType(file, track));
}

function getFieldRange(box: Box, offset: number, length: number): ByteRange {
  assertPayloadLength(box, offset + length);
  return { start: box.start + offset, end: box.start + offset + length };
}

/** Turns `box` into padding of the same size, so that every offset in the file stays valid. */
function planBoxRemoval({ headerOffset, start, end }: Box): Edit[] {
  return [
    { start: headerOffset + 4, end: headerOffset + 8, bytes: FREE_TYPE },
    { start, end },
  ];
}

/** Blanks the vendor code and the encoder's name in each sample description of `track`. */
function planSampleEntryEdits(file: RandomAccessFile, track: Box): Edit[] {
  const { start, end } = requireBox(file, track, 'mdia', 'minf', 'stbl', 'stsd');
  const isVideo = readHandlerType(file, track) === 'vide';

  return listBoxes(file, { start: start + 8, end }).flatMap((entry) => {
    const vendor = getFieldRange(entry, 12, 4);
    if (!isVideo) return [vendor];
    if (!VIDEO_CODECS.includes(entry.type)) {
      throw new Mp4ParseError(`The video codec ${entry.type} is unsupported`);
    }
    const compressorName = getFieldRange(entry, 42, 32);
    return [vendor, compressorName];
  });
}

/** Blanks the creation and modification times of mvhd, tkhd or mdhd, and mdhd's language. */
function planHeaderEdits(file: RandomAccessFile, box: Box): Edit[] {
  const fieldBytes = readTimeFieldBytes(file, box);
  const times = getFieldRange(box, 4, 2 * fieldBytes);
  if (box.type !== 'mdhd') return [times];
  const language = getFieldRange(box, 8 + 3 * fieldBytes, 2);
  return [times, { ...language, bytes: UNDETERMINED_LANGUAGE }];
}

function planKeptBoxEdits(file: RandomAccessFile, box: Box): Edit[] {
  switch (box.type) {
    case 'mvhd':
    case 'tkhd':
    case 'mdhd':
      return planHeaderEdits(file, box);
    case 'hdlr':
      // The manufacturer and the handler's name follow the first 12 bytes.
      return [{ start: box.start + 12, end: box.end }];
    case 'trak':
      if (!isAudioOrVideoTrack(file, box)) return planBoxRemoval(box);
      return [...planChildEdits(file, box), ...planSampleEntryEdits(file, box)];
    default:
      return planChildEdits(file, box);
  }
}

function planChildEdits(file: RandomAccessFile, parent: ByteRange & { type: string }): Edit[] {
  const keptTypes = KEPT_CHILD_TYPES[parent.type];
  if (!keptTypes) return [];
  return listBoxes(file, parent).flatMap((box) =>
    keptTypes.includes(box.type) ? planKeptBoxEdits(file, box) : planBoxRemoval(box),
  );
}

/** The edits that remove every box and field that playback does not need. */
export function planBoxEdits(file: RandomAccessFile): Edit[] {
  return planChildEdits(file, { type: 'file', start: 0, end: file.size });
}
