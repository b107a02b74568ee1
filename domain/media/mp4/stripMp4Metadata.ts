import { isAudioOrVideoTrack, planBoxEdits, type Edit } from './boxEdits';
import {
  findBoxes,
  Mp4ParseError,
  requireBox,
  type ByteRange,
  type RandomAccessFile,
} from './boxes';
import { listChunkRanges } from './sampleTable';

const MAX_WRITE_BYTES = 64 * 1024;

/** The parts of `containers` that no chunk covers. Every chunk must lie in a container. */
function findUnusedRanges(containers: ByteRange[], chunks: ByteRange[]): ByteRange[] {
  const sortedChunks = [...chunks].sort((a, b) => a.start - b.start);
  const unusedRanges: ByteRange[] = [];
  let chunkIndex = 0;

  for (const { start, end } of containers) {
    let offset = start;
    let chunk = sortedChunks[chunkIndex];
    while (chunk && chunk.start >= start && chunk.end <= end) {
      if (chunk.start > offset) unusedRanges.push({ start: offset, end: chunk.start });
      offset = Math.max(offset, chunk.end);
      chunkIndex += 1;
      chunk = sortedChunks[chunkIndex];
    }
    unusedRanges.push({ start: offset, end });
  }

  const outsideChunk = sortedChunks[chunkIndex];
  if (outsideChunk) {
    throw new Mp4ParseError(`The chunk at offset ${outsideChunk.start} is outside every mdat box`);
  }
  return unusedRanges;
}

/** Blanks what mdat holds besides audio and video: timed metadata and unreferenced vendor data. */
function planMediaDataEdits(file: RandomAccessFile): Edit[] {
  const fileRange = { start: 0, end: file.size };
  const movie = requireBox(file, fileRange, 'moov');
  const tracks = findBoxes(file, movie, 'trak');
  const keptTracks = tracks.filter((track) => isAudioOrVideoTrack(file, track));
  if (keptTracks.length === 0) throw new Mp4ParseError('moov has no audio or video track');

  // The sample tables do not describe the samples of fragments, so mdat is kept whole.
  const isFragmented = findBoxes(file, movie, 'mvex').length > 0;
  if (isFragmented && keptTracks.length < tracks.length) {
    throw new Mp4ParseError('A fragmented file with a metadata track is unsupported');
  }
  if (isFragmented) return [];

  const chunks = keptTracks.flatMap((track) => listChunkRanges(file, track));
  return findUnusedRanges(findBoxes(file, fileRange, 'mdat'), chunks);
}

function applyEdit(file: RandomAccessFile, { start, end, bytes }: Edit): void {
  if (bytes) return file.write(start, bytes);
  for (let offset = start; offset < end; offset += MAX_WRITE_BYTES) {
    file.write(offset, new Uint8Array(Math.min(MAX_WRITE_BYTES, end - offset)));
  }
}

/**
 * Blanks the location, device, times and all other metadata of an MP4, M4A or MOV file in place.
 * It reads only headers and sample tables. A file that it cannot parse is left unchanged, and
 * `Mp4ParseError` is thrown.
 */
export function stripMp4Metadata(file: RandomAccessFile): void {
  const edits = [...planMediaDataEdits(file), ...planBoxEdits(file)];
  for (const edit of edits) applyEdit(file, edit);
}
