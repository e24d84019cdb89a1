import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

let firstTapAt = 0;

beforeEach(() => {
  firstTapAt += 10_000;
});

function tapButton(name, { delayMs = 0, pageX = 100 } = {}) {
  const button = screen.getByRole('button', { name });
  const nativeEvent = { changedTouches: [{ pageX, pageY: 700 }], timestamp: firstTapAt + delayMs };
  fireEvent(button, 'touchStart', { nativeEvent });
  fireEvent.press(button);
}

it.each([
  ['ignores a double tap’s second tap on another control', 'Approve', { delayMs: 250 }, 1],
  ['accepts a later tap at the same position', 'Approve', { delayMs: 400 }, 2],
  ['accepts a quick tap on an adjacent control', 'Approve', { delayMs: 250, pageX: 144 }, 2],
  ['accepts a quick second tap on the same control', 'Done', { delayMs: 250 }, 2],
])('%s', (_description, secondButtonName, secondTap, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="Done" onPress={onPress} />
      <Touchable aria-label="Approve" onPress={onPress} />
    </>,
  );

  tapButton('Done');
  tapButton(secondButtonName, secondTap);

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
