import NativeSlider from '@react-native-community/slider';

import { useTheme } from '@/theme';

interface SliderProps {
  /** The name that a screen reader announces, followed by `valueText`. */
  label: string;
  valueText: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

/** Chooses a whole number. */
export function Slider({ label, valueText, value, onChange, min, max }: SliderProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      onValueChange={onChange}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.borderStrong}
      thumbTintColor={colors.accent}
      style={{ height: 44 }}
    />
  );
}
