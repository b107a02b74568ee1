import { screen, waitFor } from '@testing-library/react-native';

import { launchApp, pressControl } from '@/test/support/app';
import { saveContent } from '@/test/support/backend';
import { setDeviceClock } from '@/test/support/clock';
import { getAudioState } from '@/test/support/fakes/audioPlayer';
import { buildSlot, buildStation } from '@/test/support/fixtures/radio';

const station = buildStation();

beforeEach(async () => {
  await saveContent('stations', [station, buildStation({ id: 'youth', name: 'Youth station' })]);
  await saveContent('scheduleSlots', [
    buildSlot(),
    buildSlot({ id: 'liturgy', start: '10:00', end: '13:00', title: 'The Liturgy' }),
  ]);
  setDeviceClock('2027-01-09T11:00+02:00');
  await launchApp('/listen');
});

test('tapping a station starts its live stream', async () => {
  await pressControl(/^Hymns station/);

  await waitFor(() =>
    expect(getAudioState()).toMatchObject({ uri: station.streamUrl, isPlaying: true }),
  );
});

test('the opened station marks the slot that the schedule has on air', async () => {
  await pressControl(/^Hymns station/);

  expect(await screen.findByLabelText('10:00 · The Liturgy · On air now')).toBeOnTheScreen();
  expect(screen.getByLabelText('7:00 · Morning Praises · 3 h')).toBeOnTheScreen();
});
