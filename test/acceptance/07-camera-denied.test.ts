import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressControl } from '@/test/support/app';
import { denyPermission } from '@/test/support/fakes/permissions';
import { attachRecording, startReport, submitDraft } from '@/test/support/fixtures/reportComposer';

test('a member who denied the camera gets a settings message for a photo and can still record audio', async () => {
  denyPermission('camera');
  await startReport();

  await pressControl('Photo');
  expect(await screen.findByText(/Allow it in your phone's settings/)).toBeOnTheScreen();
  await pressControl('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await attachRecording(12);
  expect(await submitDraft()).toMatchObject({ mediaType: 'audio', durationSec: 12 });
});
