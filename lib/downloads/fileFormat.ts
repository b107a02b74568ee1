export const HEADER_BYTE_COUNT = 512;

const AUDIO_SIGNATURES = {
  mp3: /^ID3/,
  aac: /^\xFF[\xF0\xF1\xF8\xF9]/,
  m4a: /^[^]{4}ftyp/,
  wav: /^RIFF[^]{4}WAVE/,
  ogg: /^OggS/,
  flac: /^fLaC/,
};

const MAP_SIGNATURES = {
  pdf: /%PDF-/,
  png: /^\x89PNG/,
  jpg: /^\xFF\xD8\xFF/,
  gif: /^GIF8/,
  webp: /^RIFF[^]{4}WEBP/,
  avif: /^[^]{4}ftypavif/,
  svg: /^\s*(<\?xml[^>]*>\s*)?<(svg|!DOCTYPE svg)/,
};

// UTF-8 text has neither these control characters nor the byte 0xFF, which starts each MP3 frame.
const BINARY_BYTE = /[\x00-\x08\xFF]/;

/**
 * The extension for a file that starts with `header`, or `undefined` if it is not of the expected
 * type, such as the login page of a Wi-Fi network. iOS picks the decoder by a file's extension.
 */
export function detectExtension(header: Uint8Array, expectedType: 'audio' | 'map') {
  const text = String.fromCharCode(...header);
  const signatures = expectedType === 'audio' ? AUDIO_SIGNATURES : MAP_SIGNATURES;
  const match = Object.entries(signatures).find(([, signature]) => signature.test(text));
  if (match) return match[0];
  // An MP3 file may start with padding or in the middle of a frame.
  return expectedType === 'audio' && BINARY_BYTE.test(text) ? 'mp3' : undefined;
}
