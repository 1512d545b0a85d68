import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { appSwitcher } from './appSwitcher';

jest.mock('expo-screen-capture');

const [hideContent, showContent] =
  Platform.OS === 'ios'
    ? [
        ScreenCapture.enableAppSwitcherProtectionAsync,
        ScreenCapture.disableAppSwitcherProtectionAsync,
      ]
    : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];

it("hides the content with the platform's own mechanism", async () => {
  await appSwitcher.setContentHidden(true);

  expect(hideContent).toHaveBeenCalledTimes(1);
});

it("shows the content with the platform's own mechanism", async () => {
  await appSwitcher.setContentHidden(false);

  expect(showContent).toHaveBeenCalledTimes(1);
});
