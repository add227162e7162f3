import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

function getText(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

/** FlashList recycles its cells and positions them by `top`, so tree order is not screen order. */
function getCellOffset(node: ReactTestInstance | null): number {
  return node ? (StyleSheet.flatten(node.props.style)?.top ?? getCellOffset(node.parent)) : 0;
}

/** The visible texts that match `pattern`, from the top of the screen down. */
export function listTexts(pattern: RegExp): string[] {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellOffset(first) - getCellOffset(second))
    .map(getText);
}
