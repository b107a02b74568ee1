import { readDocument, saveContent } from '@/test/support/backend';
import { buildSlot } from '@/test/support/fixtures/radio';

async function readScheduleSlots(stationId) {
  return (await readDocument(`stationSchedules/${stationId}`)).slots;
}

test("concurrent saves of different slots all reach the station's schedule", async () => {
  const slots = [0, 1, 2].map((weekday) => buildSlot({ id: `slot-${weekday}`, weekday }));

  await Promise.all(slots.map((slot) => saveContent('scheduleSlots', [slot])));

  expect(await readScheduleSlots('hymns')).toEqual(
    Object.fromEntries(slots.map((slot) => [slot.id, slot])),
  );
});

test('a translation removed from a slot leaves the schedule', async () => {
  await saveContent('scheduleSlots', [buildSlot({ titleAr: 'تسبحة باكر' })]);

  await saveContent('scheduleSlots', [buildSlot()]);

  expect(await readScheduleSlots('hymns')).toEqual({ morning: buildSlot() });
});

test("a slot moved to another station leaves the first station's schedule", async () => {
  await saveContent('scheduleSlots', [buildSlot()]);

  await saveContent('scheduleSlots', [buildSlot({ stationId: 'youth' })]);

  expect(await readScheduleSlots('hymns')).toEqual({});
  expect(await readScheduleSlots('youth')).toHaveProperty('morning');
});
