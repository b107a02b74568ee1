import { Platform, Share } from 'react-native';

import { launchApp, pressControl } from '@/test/support/app';
import { createMember } from '@/test/support/backend';
import { createPublishedReport, fetchAsGuest } from '@/test/support/fixtures/reports';

test("Share opens the share sheet with the link of the report's public page", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const report = await createPublishedReport(await createMember());
  const { publicBaseUrl } = await launchApp(`/reports/${report.id}`);

  await pressControl('Share');

  const [{ message, url }] = share.mock.calls[0];
  const sharedUrl = Platform.OS === 'android' ? message.split('\n').at(-1) : url;
  expect(sharedUrl).toBe(`${publicBaseUrl}/reports/${report.id}`);
  expect(await (await fetchAsGuest(sharedUrl)).text()).toContain(report.title);
});
