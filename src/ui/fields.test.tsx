import Ionicons from '@expo/vector-icons/Ionicons';
import { I18nProvider } from '@lingui/react';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { i18n } from '@/i18n';

import '../../test';
import { DateField, MoneyField, Stepper, TextField } from '.';

// An icon renders again, outside the test, unless its font is already loaded.
beforeAll(() => Ionicons.loadFont());

function renderField(field: ReactElement) {
  render(<I18nProvider i18n={i18n}>{field}</I18nProvider>);
}

describe('MoneyField', () => {
  function typePrice(text: string) {
    const onChange = jest.fn();
    function PriceField() {
      const [value, setValue] = useState<number | null>(300_000);
      onChange.mockImplementation(setValue);
      return <MoneyField label="Price" value={value} onChange={onChange} />;
    }
    renderField(<PriceField />);
    fireEvent.changeText(screen.getByLabelText('Price'), text);
    return onChange;
  }

  test.each([
    ['$450k', 450_000],
    ['450,000', 450_000],
    ['450000', 450_000],
    ['450,0000', 4_500_000],
    ['', null],
    ['a lot', NaN],
  ])('typing %j reports %p', (text, expected) => {
    expect(typePrice(text)).toHaveBeenLastCalledWith(expected);
  });

  test('leaving the field shows the grouped amount', () => {
    typePrice('450k');

    fireEvent(screen.getByLabelText('Price'), 'blur');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('450,000');
  });

  test('leaving the field keeps text that is not an amount', () => {
    typePrice('45o000');

    fireEvent(screen.getByLabelText('Price'), 'blur');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('45o000');
  });
});

describe('DateField', () => {
  test('a day picked late in the evening stays that day', () => {
    const onChange = jest.fn();
    renderField(<DateField label="Closing" value="2027-06-01" onChange={onChange} />);

    fireEvent.press(screen.getByRole('button', { name: 'Closing' }));
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2027, 5, 30, 23, 30));

    expect(onChange).toHaveBeenLastCalledWith('2027-06-30');
  });

  test('a change leaves the iOS calendar open, and ends the Android dialog', () => {
    renderField(<DateField label="Closing" value="2027-06-01" onChange={jest.fn()} />);

    fireEvent.press(screen.getByRole('button', { name: 'Closing' }));
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date(2027, 6, 1));

    expect(screen.queryAllByTestId('date-picker')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('an empty field opens on its minimum when that is in the future', () => {
    renderField(
      <DateField label="Closing" value={null} minimumDate="2999-01-05" onChange={jest.fn()} />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Closing' }));

    expect(screen.getByTestId('date-picker')).toHaveProp('value', new Date(2999, 0, 5));
  });
});

test('a note near its limit shows a counter', () => {
  renderField(<TextField label="Note" multiline maxLength={100} value={'x'.repeat(80)} />);

  expect(screen.getByText('80/100')).toBeOnTheScreen();
});

test('a stepper at its maximum cannot increase', () => {
  renderField(<Stepper label="Beds" value={5} max={5} onChange={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Increase Beds' })).toBeDisabled();
});

test('a field’s error is announced with the field’s name', () => {
  renderField(<TextField label="Email" error="Fill this in." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Email: Fill this in.');
});
