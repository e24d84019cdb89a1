import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/layout';

import { ScrollScreen } from './ScrollScreen';

function renderWithFooter(height: number) {
  render(<ScrollScreen footer={<Text>Submit</Text>}>{null}</ScrollScreen>);
  fireEvent(screen.getByText('Submit'), 'layout', { nativeEvent: { layout: { height } } });
}

function getPropsContaining(propName: string) {
  return screen.root.find(({ props }) => propName in props).props;
}

it('scrolls the focused input above the footer', () => {
  renderWithFooter(128);

  expect(getPropsContaining('bottomOffset').bottomOffset).toBe(128 + sizes.button);
});

it.each([
  [0.2, true],
  [0.3, false],
])('with a footer of %f window heights sets stickiness to %s', (heightFraction, isSticky) => {
  renderWithFooter(Dimensions.get('window').height * heightFraction);

  expect(getPropsContaining('offset').enabled).toBe(isSticky);
});
