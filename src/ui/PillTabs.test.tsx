import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { PillTabs } from './PillTabs';

test('the selected tab is scrolled to the center of the screen', () => {
  const options = ['Matched', 'Letter'].map((label) => ({ value: label, label }));
  render(<PillTabs options={options} value="Letter" onChange={jest.fn()} />);

  fireEvent(screen.getByRole('tab', { name: 'Letter' }), 'layout', {
    nativeEvent: { layout: { x: 900, width: 100 } },
  });

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: 950 - Dimensions.get('window').width / 2 }),
  );
});
