/** Makes react-native-web lay out and scale text as a phone does. */
import type { ReactNode, Ref } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

const PHONE_STYLES = `<style>
  /* On a phone, a multiline input starts at one line and grows with its text. */
  textarea { field-sizing: content }
  /* On a phone, text in a row wraps at the row's width and shrinks only if its style says so. */
  :where([dir='auto']) { flex-shrink: 0; min-width: 0; max-width: 100% }
  /* On a phone, a covered screen keeps its layout, and so its lists keep their position. */
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden }
  /* react-native-web ignores a Switch's thumbColor while it is on. */
  div:has(+ input[role='switch']) { background: #fff !important }
</style>`;

/** react-native-web's Text and TextInput are `forwardRef` objects. */
interface TextComponent {
  render(props: TextProps, ref: Ref<unknown>): ReactNode;
}

function getScaledStyle(props: TextProps, fontScale: number) {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    fontSize !== undefined && { fontSize: fontSize * multiplier },
    lineHeight !== undefined && { lineHeight: lineHeight * multiplier },
  ];
}

/** react-native-web always reports a `fontScale` of 1 and ignores the props that limit it. */
function applyFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  for (const component of [Text, TextInput] as unknown as TextComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: getScaledStyle(props, fontScale) }, ref);
  }
}

/** `localStorage['preview.fontScale']` stands for the phone's text size setting: 2 is 200%. */
export function emulatePhoneLayout(): void {
  document.head.insertAdjacentHTML('beforeend', PHONE_STYLES);
  const fontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);
  if (fontScale !== 1) applyFontScale(fontScale);
}
