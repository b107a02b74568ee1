import type { Scene, SceneControls } from '../scene';

function getReminders() {
  return {
    reminders: {
      isDailyEnabled: true,
      dailyTime: '06:30',
      slotIds: ['hymns-6-2300', 'youth-5-1900'],
    },
  };
}

function setPermission({ page }: SceneControls, permission: NotificationPermission) {
  return page.evaluate(`
    Object.defineProperty(Notification, 'permission', { value: '${permission}' });
    void (Notification.requestPermission = async () => '${permission}');
  `);
}

async function openReminderSettings(controls: SceneControls, permission: NotificationPermission) {
  const { page, t, openRoute } = controls;
  await setPermission(controls, permission);
  await openRoute('/settings');
  // A browser cannot schedule notifications, and the app reports that in a toast.
  await page.getByText(t('reminders.scheduleFailed')).waitFor({ state: 'hidden' });
  await page.getByText(t('reminders.show.hint')).evaluate((element) => element.scrollIntoView());
}

export const scenes: Scene[] = [
  {
    name: 'reminders-settings',
    path: '/listen',
    getStores: getReminders,
    prepare: (controls) => openReminderSettings(controls, 'granted'),
  },
  {
    name: 'reminders-settings-blocked',
    path: '/listen',
    getStores: getReminders,
    prepare: (controls) => openReminderSettings(controls, 'denied'),
  },
  {
    name: 'reminders-permission-refused',
    path: '/stations/hymns',
    prepare: async (controls) => {
      await setPermission(controls, 'denied');
      const label = controls.t('reminders.show.add', { title: '' });
      await controls.page.getByLabel(label).first().click();
    },
  },
];
