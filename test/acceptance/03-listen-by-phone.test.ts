import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { launchApp, pressControl } from '@/test/support/app';
import { saveContent } from '@/test/support/backend';
import { setDeviceLocale } from '@/test/support/fakes/localization';
import { buildStation } from '@/test/support/fixtures/radio';

const callNumbers = [
  { country: 'GB', number: '+44 20 7946 0123' },
  { country: 'US', number: '+1 201 555 0123' },
];

beforeEach(() => saveContent('stations', [buildStation({ callNumbers })]));

test('"Listen by phone" dials the number of the device region', async () => {
  setDeviceLocale({ regionCode: 'US' });
  await launchApp('/stations/hymns');

  await pressControl(/Listen by phone/);

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:+12015550123'));
});

test('"Listen by phone" is absent for an unlisted region', async () => {
  setDeviceLocale({ regionCode: 'EG' });

  await launchApp('/stations/hymns');

  await screen.findByRole('tab', { name: 'Schedule' });
  expect(screen.queryByText('Listen by phone')).not.toBeOnTheScreen();
});
