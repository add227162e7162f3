import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProblem } from './apiStub';

/** Enters each text into the field with that label. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

/** The server's refusal of one field's value. */
export function createFieldProblem(field: string, code: string, parameters: object = {}) {
  return createProblem(422, code, { errors: [{ field, code }], parameters });
}
