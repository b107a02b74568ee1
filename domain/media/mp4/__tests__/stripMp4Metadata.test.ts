import fc from 'fast-check';

import { readMediaFixture, TAGGED_LOCATION } from '@/test/support/fixtures/mediaFiles';

import { Mp4ParseError } from '../boxes';
import { readMp4DurationSec } from '../duration';
import { stripMp4Metadata } from '../stripMp4Metadata';

const VIDEO_FILES = ['android.mp4', 'apple.mov', 'timed-metadata.mp4', 'fragmented.mp4'];
const ALL_FILES = [...VIDEO_FILES, 'voice.m4a'];
const BOX_TYPES = 'ftyp mdat moov mvhd trak tkhd mdia mdhd hdlr minf stbl stsd stsc stsz stco udta';

function openBytes(bytes) {
  return {
    size: bytes.length,
    read: (offset, length) => bytes.subarray(offset, offset + length),
    write: (offset, newBytes) => bytes.set(newBytes, offset),
  };
}

function stripCopy(originalBytes) {
  const bytes = Buffer.from(originalBytes);
  stripMp4Metadata(openBytes(bytes));
  return bytes;
}

function encodeUint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function buildBox(type, payload) {
  return Buffer.concat([encodeUint32(8 + payload.length), Buffer.from(type + payload, 'latin1')]);
}

/** The audio and video packets of `bytes`, at the positions that ffprobe gave for the fixture. */
function slicePackets(fileName, bytes) {
  const rows = readMediaFixture('packets.csv').toString().trim().split('\n');
  return rows
    .map((row) => row.split(','))
    .filter(([rowFileName]) => rowFileName === fileName)
    .map(([, , size, offset]) =>
      bytes.toString('hex', Number(offset), Number(offset) + Number(size)),
    );
}

/** Damaged input may be refused or stripped, but is never half edited or passed with its location. */
function expectRefusedOrStripped(originalBytes) {
  const bytes = Buffer.from(originalBytes);
  try {
    stripMp4Metadata(openBytes(bytes));
  } catch (error) {
    expect(error).toBeInstanceOf(Mp4ParseError);
    expect(bytes.equals(originalBytes)).toBe(true);
    return;
  }
  expect(bytes.includes(TAGGED_LOCATION)).toBe(false);
}

test.each([
  ...VIDEO_FILES.map((fileName) => [fileName, TAGGED_LOCATION]),
  ['android.mp4', 'PhoneMaker'],
  ['apple.mov', 'PhoneModel'],
  ['apple.mov', 'PhoneHandler'],
  ['apple.mov', 'PhoneEncoder'],
  ['voice.m4a', 'PhoneModel'],
])('%s no longer holds %s', (fileName, text) => {
  const bytes = readMediaFixture(fileName);

  expect([bytes.includes(text), stripCopy(bytes).includes(text)]).toEqual([true, false]);
});

test.each(ALL_FILES)('%s no longer holds its creation time', (fileName) => {
  const bytes = readMediaFixture(fileName);
  const time = encodeUint32((Date.UTC(2026, 10, 18, 11) - Date.UTC(1904, 0, 1)) / 1000);

  expect([bytes.includes(time), stripCopy(bytes).includes(time)]).toEqual([true, false]);
});

test.each(ALL_FILES)('%s keeps every audio and video packet', (fileName) => {
  const bytes = readMediaFixture(fileName);
  const expectedPackets = slicePackets(fileName, bytes);

  expect(expectedPackets).not.toEqual([]);
  expect(slicePackets(fileName, stripCopy(bytes))).toEqual(expectedPackets);
});

test.each(['avcC', 'esds', 'elst', 'stts', 'stsc', 'stsz', 'stco'])(
  'the %s box, which a decoder needs, is unchanged',
  (type) => {
    const bytes = readMediaFixture('apple.mov');
    const start = bytes.indexOf(type) - 4;
    const end = start + bytes.readUInt32BE(start);

    expect(stripCopy(bytes).subarray(start, end)).toEqual(bytes.subarray(start, end));
  },
);

test('the language of a track becomes undetermined', () => {
  const bytes = stripCopy(readMediaFixture('timed-metadata.mp4'));
  const audioHeaderOffset = bytes.lastIndexOf('mdhd');

  expect(bytes.readUInt16BE(audioHeaderOffset + 24)).toBe(0x55c4);
});

test.each([
  ['XMP', buildBox('uuid', `0123456789abcdef<exif:GPS>${TAGGED_LOCATION}</exif:GPS>`)],
  ['padding', buildBox('free', TAGGED_LOCATION)],
  ['an unknown box', buildBox('sefd', TAGGED_LOCATION)],
  ['media data that no track uses', buildBox('mdat', TAGGED_LOCATION)],
  ['a box of size 0', Buffer.from(`\0\0\0\0udta${TAGGED_LOCATION}`)],
  ['a box with a 64-bit size', Buffer.from(`\0\0\0\x01udta\0\0\0\0\0\0\0\x22${TAGGED_LOCATION}`)],
])('a location in %s is removed', (_description, box) => {
  const bytes = Buffer.concat([readMediaFixture('android.mp4'), box]);

  expect(stripCopy(bytes).includes(TAGGED_LOCATION)).toBe(false);
});

test('stripping again changes nothing', () => {
  const bytes = stripCopy(readMediaFixture('timed-metadata.mp4'));

  expect(stripCopy(bytes)).toEqual(bytes);
});

test('a file is neither read nor written whole', () => {
  const largeBox = buildBox('mdat', 'x'.repeat(5_000_000));
  const file = openBytes(Buffer.concat([readMediaFixture('android.mp4'), largeBox]));
  const read = jest.spyOn(file, 'read');
  const write = jest.spyOn(file, 'write');

  stripMp4Metadata(file);

  expect(read.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(10_000);
  expect(Math.max(...write.mock.calls.map(([, bytes]) => bytes.length))).toBe(65_536);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a WebM file', Buffer.from('1a45dfa39f4286810142f7810142f2810442f38108', 'hex')],
  ['a file without a movie', buildBox('ftyp', 'isom')],
  ['a movie without a track', buildBox('moov', '')],
])('%s is refused', (_description, bytes) => {
  expect(() => stripCopy(bytes)).toThrow(Mp4ParseError);
});

test('a video whose frames are JPEG images is refused', () => {
  const bytes = readMediaFixture('android.mp4');
  bytes.write('jpeg', bytes.lastIndexOf('avc1'));

  expect(() => stripCopy(bytes)).toThrow('The video codec jpeg is unsupported');
});

test('the duration comes from the movie header', () => {
  expect(readMp4DurationSec(openBytes(readMediaFixture('android.mp4')))).toBe(1);
});

describe.each(VIDEO_FILES)('a damaged copy of %s is refused or stripped', (fileName) => {
  const originalBytes = readMediaFixture(fileName);
  const offsets = fc.nat(originalBytes.length - 4);
  const uint32s = fc.oneof(
    fc.nat(24),
    fc.nat(originalBytes.length),
    fc.integer({ min: 0, max: 2 ** 32 - 1 }),
  );

  function overwriteUint32(offset, value) {
    return Buffer.from(originalBytes).fill(encodeUint32(value), offset, offset + 4);
  }

  test('when it is truncated', () => {
    fc.assert(
      fc.property(offsets, (length) => expectRefusedOrStripped(originalBytes.subarray(0, length))),
    );
  });

  test('when a box has a nonsense size', () => {
    fc.assert(
      fc.property(fc.constantFrom(...BOX_TYPES.split(' ')), uint32s, (type, size) =>
        expectRefusedOrStripped(overwriteUint32(originalBytes.indexOf(type) - 4, size)),
      ),
      { numRuns: 400 },
    );
  });

  test('when a box is so large that it takes in the boxes after it', () => {
    const boxPattern = new RegExp(`${BOX_TYPES.replaceAll(' ', '|')}|mvex|moof|mfra`, 'g');
    const headerOffsets = [...originalBytes.toString('latin1').matchAll(boxPattern)].map(
      (match) => match.index - 4,
    );
    for (const start of headerOffsets) {
      for (const end of [...headerOffsets, originalBytes.length].filter(
        (offset) => offset > start,
      )) {
        expectRefusedOrStripped(overwriteUint32(start, end - start));
      }
    }
  });

  test('when any four bytes are overwritten', () => {
    fc.assert(
      fc.property(offsets, uint32s, (offset, value) =>
        expectRefusedOrStripped(overwriteUint32(offset, value)),
      ),
      { numRuns: 400 },
    );
  });
});
