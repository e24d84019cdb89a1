import { Alert, Share } from 'react-native';

import { nativeDialogs } from './nativeDialogs';

it.each([
  ['the confirm button', ([, , buttons]) => buttons[1].onPress(), true],
  ['Cancel', ([, , buttons]) => buttons[0].onPress(), false],
  ['a tap outside', ([, , , options]) => options.onDismiss(), false],
])('resolves a confirmation after %s', async (_answer, answerAlert, expectedResult) => {
  jest.spyOn(Alert, 'alert').mockImplementation((...alertArguments) => answerAlert(alertArguments));

  const isConfirmed = await nativeDialogs.requestConfirmation({
    title: 'Delete?',
    message: '',
    confirmLabel: 'Delete',
  });

  expect(isConfirmed).toBe(expectedResult);
});

it('shares text through the system share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeDialogs.shareText('Join with ACD347');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Join with ACD347' });
});
