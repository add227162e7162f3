import { render, screen } from '@testing-library/react-native';

import { NativeModal } from './NativeModal';
import { BarTextScale, Text } from './Text';

test('text in a bar grows less than body text', () => {
  render(
    <BarTextScale>
      <Text>Title</Text>
    </BarTextScale>,
  );

  expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', 1.35);
});

test('text in a modal that a bar opens grows to 200%', () => {
  render(
    <BarTextScale>
      <NativeModal onClose={jest.fn()}>
        <Text>Body</Text>
      </NativeModal>
    </BarTextScale>,
  );

  expect(screen.getByText('Body')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('nested text keeps the limit of its title', () => {
  render(
    <Text variant="display">
      A <Text color="accentText">word</Text>
    </Text>,
  );

  expect(screen.getByText('word').props.maxFontSizeMultiplier).toBeUndefined();
});
