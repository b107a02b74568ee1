import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteContent } from '@/functions/src/content/writeContent';
import { closeApp, launchApp, openRoute, pressControl, restartApp } from '@/test/support/app';
import { admin, saveContent } from '@/test/support/backend';
import { setDeviceClock } from '@/test/support/clock';
import { storedTexts } from '@/test/support/fakes/asyncStorage';
import { getAudioState } from '@/test/support/fakes/audioPlayer';
import { pickDateTime } from '@/test/support/fakes/dateTimePicker';
import { setDeviceLocale } from '@/test/support/fakes/localization';
import {
  getPendingNotifications,
  notificationSystem,
  tapNotification,
} from '@/test/support/fakes/notifications';
import { buildSlot, buildStation } from '@/test/support/fixtures/radio';
import { goOffline } from '@/test/support/network';

function waitForNotification(expectedRequest) {
  return waitFor(() => expect(getPendingNotifications()[0]).toMatchObject(expectedRequest));
}

function waitForNoNotifications() {
  return waitFor(() => expect(getPendingNotifications()).toEqual([]));
}

describe('the daily reminder', () => {
  const toggleReminder = () => pressControl(/Daily reminder/, 'switch');

  async function enableReminder() {
    await toggleReminder();
    await waitForNotification({ trigger: { type: 'daily', hour: 7, minute: 0 } });
  }

  beforeEach(() => launchApp('/settings'));

  test('asks for permission only when it is switched on', async () => {
    const promptCountAtLaunch = notificationSystem.promptCount;

    await enableReminder();

    expect([promptCountAtLaunch, notificationSystem.promptCount]).toEqual([0, 1]);
  });

  test('moves to the chosen time', async () => {
    await enableReminder();

    await pressControl(/Reminder time/);
    await pickDateTime('21:30');

    await waitForNotification({ trigger: { hour: 21, minute: 30 } });
    expect(getPendingNotifications()).toHaveLength(1);
  });

  test('is cancelled when it is switched off', async () => {
    await enableReminder();

    await toggleReminder();

    await waitForNoNotifications();
  });

  test('follows a change of language', async () => {
    await enableReminder();

    await pressControl('عربي', 'tab');

    await waitForNotification({ content: { title: 'قراءات اليوم' } });
  });

  test.each(['/watch', '/settings'])(
    'opens today in Daily when it is tapped on %s',
    async (location) => {
      await enableReminder();
      await restartApp('/?date=2026-01-05');
      await screen.findByText(/5 January 2026/);
      openRoute(location);

      act(() => tapNotification(getPendingNotifications()[0]));

      await screen.findByRole('tab', { name: 'Daily', selected: true });
      expect(screen.queryByText(/5 January 2026/)).not.toBeOnTheScreen();
    },
  );

  test('stays off and offers the settings when permission is refused', async () => {
    notificationSystem.promptAnswer = 'denied';

    await toggleReminder();

    await pressControl('Open settings');
    expect(await screen.findByRole('switch', { name: /Daily reminder/ })).not.toBeChecked();
  });

  test('warns when permission was withdrawn later', async () => {
    await enableReminder();
    notificationSystem.permission = 'denied';

    await restartApp('/settings');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('says so when the phone refuses to schedule it', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    notificationSystem.scheduleError = new Error('Failed to schedule the notification');

    await toggleReminder();

    expect(await screen.findByText(/couldn't set your reminders/)).toBeOnTheScreen();
  });
});

describe("the reminder of Saturday's 7:00 show", () => {
  async function restartAnHourLater() {
    setDeviceClock('2027-01-09T06:00+02:00');
    await restartApp('/settings');
  }

  beforeEach(async () => {
    await saveContent('stations', [buildStation()]);
    await saveContent('scheduleSlots', [buildSlot()]);
    setDeviceClock('2027-01-09T05:00+02:00');
    await launchApp('/stations/hymns');
    await pressControl('Remind me of Morning Praises');
    await waitFor(() => expect(getPendingNotifications()).toHaveLength(26));
  });

  test('names the show five minutes before it starts', () => {
    expect(getPendingNotifications()[0]).toMatchObject({
      content: {
        title: 'Morning Praises',
        body: 'Starts at 7:00 on Hymns station. Tap to listen.',
      },
      trigger: { date: new Date('2027-01-09T06:55+02:00') },
    });
  });

  test('starts the station when it launches the app', async () => {
    await closeApp();
    tapNotification(getPendingNotifications()[0]);

    await launchApp();

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeOnTheScreen();
    await waitFor(() => expect(getAudioState().isPlaying).toBe(true));
  });

  test('can be removed in the settings', async () => {
    openRoute('/settings');
    await screen.findByText('Every Saturday at 7:00 · Hymns station');

    await pressControl('Remove the reminder for Morning Praises');

    await waitForNoNotifications();
  });

  test('states the local time after the phone changes time zone', async () => {
    setDeviceLocale({ timeZone: 'Europe/London' });

    await restartAnHourLater();

    await waitForNotification({ content: { body: expect.stringContaining('Starts at 5:00') } });
  });

  test('moves when an editor moves the show', async () => {
    await saveContent('scheduleSlots', [buildSlot({ start: '08:00' })]);

    await restartAnHourLater();

    await waitForNotification({ trigger: { date: new Date('2027-01-09T07:55+02:00') } });
  });

  test('is cancelled when an editor deletes the show', async () => {
    await deleteContent(admin.firestore, 'scheduleSlots', ['morning']);

    await restartAnHourLater();

    await waitForNoNotifications();
  });

  test('stays scheduled when the schedule is neither saved nor reachable', async () => {
    for (const key of storedTexts.keys()) if (key.startsWith('query:')) storedTexts.delete(key);
    goOffline();

    await restartAnHourLater();

    await screen.findByText('Not available offline');
    expect(getPendingNotifications()).toHaveLength(26);
  });
});
