import { msg } from '@lingui/core/macro';

import { ApiError } from './ApiError';
import { applyErrorToForm, getErrorMessage } from './errorMessages';

function createForm() {
  return { getValues: jest.fn().mockReturnValue({ name: '', zips: [] }), setError: jest.fn() };
}

function createFieldError(field: string, code: string) {
  return new ApiError({ code: 'validation_failed', status: 422, errors: [{ field, code }] });
}

test('an offline error says that a connection is needed', () => {
  expect(getErrorMessage(new ApiError({ code: 'offline' }))).toMatch(/^Needs a connection/);
});

test('a feature’s message receives the error’s parameters', () => {
  const error = new ApiError({ code: 'too_many', status: 409, parameters: { limit: 10 } });

  expect(getErrorMessage(error, { too_many: ({ limit = 0 }) => msg`At most ${limit}` })).toBe(
    'At most 10',
  );
});

test('the server’s technical detail is never shown', () => {
  const error = new ApiError({ code: 'internal_server_error', status: 500, detail: 'KeyError' });

  expect(getErrorMessage(error)).toBe('Something went wrong on our side. Try again in a moment.');
});

test('an error in a list element is shown at the list’s field', () => {
  const form = createForm();

  applyErrorToForm(createFieldError('zips.2', 'unknown_zip'), form, {
    'zips.unknown_zip': msg`Unknown ZIP`,
  });

  expect(form.setError.mock.calls).toEqual([
    ['zips', { message: 'Unknown ZIP' }, { shouldFocus: true }],
  ]);
});

test('an error for a field that the form lacks is shown for the whole form', () => {
  const form = createForm();

  applyErrorToForm(createFieldError('propertyId', 'missing'), form);

  expect(form.setError.mock.calls).toEqual([
    ['root', { message: 'Check what you entered and try again.' }],
  ]);
});
