import { buildPublicCopy } from '../buildPublicCopy';

const REPORT = {
  title: 'A new bell',
  body: '',
  mediaType: 'photo',
  mediaUrl: 'https://naqous.example/a.jpg',
};

test.each([
  ['A new bell', 'en'],
  ['2027: جرس جديد', 'ar'],
])('a report titled "%s" has language %s', (title, expectedLanguage) => {
  expect(buildPublicCopy({ ...REPORT, title }).lang).toBe(expectedLanguage);
});

test('the summary of a long text ends after a whole word', () => {
  const { summary } = buildPublicCopy({
    ...REPORT,
    body: 'liturgies\n'.repeat(19) + 'of the congregation',
  });

  expect(summary).toBe(`${'liturgies '.repeat(19)}of the…`);
});

test('only a photo becomes the image of the news item', () => {
  expect(buildPublicCopy(REPORT).imageUrl).toBe(REPORT.mediaUrl);
  expect(buildPublicCopy({ ...REPORT, mediaType: 'video' }).imageUrl).toBeUndefined();
});

test('a recording keeps its duration and waveform', () => {
  const recording = { mediaType: 'audio', durationSec: 42, levels: [0.2, 0.9] };

  expect(buildPublicCopy({ ...REPORT, ...recording })).toMatchObject(recording);
});
