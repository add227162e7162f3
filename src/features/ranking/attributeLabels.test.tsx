import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { renderHook } from '@testing-library/react-native';

import config from '../../../server/dormer/fit/model/tokenizer.json';
import { attributeLabels, useAttributeLabel } from './attributeLabels';

function renderAttributeLabel() {
  return renderHook(useAttributeLabel, {
    wrapper: ({ children }) => <I18nProvider i18n={i18n}>{children}</I18nProvider>,
  }).result.current;
}

test('every attribute of the model has a label', () => {
  expect(Object.keys(attributeLabels)).toEqual(config.attributeKeys);
});

test('a negative sign gives the label of the opposite', () => {
  expect(renderAttributeLabel()('hoa', -1)).toBe('No HOA');
});

test('an attribute newer than the app takes the label from the server', () => {
  expect(renderAttributeLabel()('treehouse', 1, 'Treehouse')).toBe('Treehouse');
});
