import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/theme/styles';
import { DateFace, type DateInputProps } from './DateFace';

const COVER = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  border: 0,
  padding: 12,
  font: '16px system-ui',
  cursor: 'pointer',
} as const;

/** The browser's date input ignores the app's language, so it is visible only while the member types in it. */
export function DateInput({ mode, label, value, onChange }: DateInputProps): ReactElement {
  const palette = usePalette();
  const [isTyping, setTyping] = useState(false);
  return (
    <View>
      <DateFace mode={mode} label={label} value={value} />
      <input
        type={mode}
        aria-label={label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => setTyping(false)}
        style={{ ...COVER, opacity: isTyping ? 1 : 0, background: palette.card, color: palette.text }}
      />
    </View>
  );
}
