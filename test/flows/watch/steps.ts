import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { launchApp } from '@/test/support/app';
import { getVideoState } from '@/test/support/fakes/video';

export function waitForVideo(expectedState) {
  return waitFor(() => expect(getVideoState()).toMatchObject(expectedState));
}

export async function startVideo(location) {
  await launchApp(location);
  await screen.findByRole('button', { name: 'Pause' });
}

/** With a screen reader the controls never hide, however long a test takes. */
export function keepControlsVisible() {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
}
