import { PROJECT_ID, PUBLISHER_EMAIL } from '@/dev/backend/address';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/seed/accounts';
import { exportApp } from '@/test/support/productionBuild';

const MAX_EXPORT_BYTES = 10_250_000;
const SEED_TEXTS = ['bishop-eusebius', 'gospel-of-john'];
const DEV_TEXTS = [
  PROJECT_ID,
  PUBLISHER_EMAIL,
  TEST_PASSWORD,
  TEST_LOGINS.editor.email,
  'seed-member',
  ':9099',
  ...SEED_TEXTS,
];

describe.each(['android', 'ios'])('the %s export', (platform) => {
  let exported;
  beforeAll(() => {
    exported = exportApp(platform);
  });

  test("holds the app's own text", () => {
    expect(exported.bundle.includes('No readings for this day')).toBe(true);
  });

  test('holds no test login, seed text or emulator address', () => {
    expect(DEV_TEXTS.filter((text) => exported.bundle.includes(text))).toEqual([]);
  });

  test('is at most 10.25 MB', () => {
    expect(exported.bundle.length + exported.assetByteCount).toBeLessThanOrEqual(MAX_EXPORT_BYTES);
  });
});
