import { normalizePairingCode, PAIRING_CODE_LENGTH } from '@regnal/core/warrants';
import { colors, fonts, radii } from '@regnal/ui';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';

/** The library's limit of one character a cell would truncate a pasted code. */
const MAX_PASTE_LENGTH = 64;

type KeyPress = TextInputKeyPressEvent['nativeEvent'] & { metaKey?: boolean; ctrlKey?: boolean };

interface CodeInputProps {
  label: string;
  /** The IDs of the elements that a screen reader speaks after `label`. */
  describedBy: string;
  code: string;
  isRefused: boolean;
  /** Receives the letters and digits that were typed or pasted, in upper case. */
  onInput(characters: string): void;
  onBackspace(): void;
  onSubmit(): void;
}

/** Shows `code` in cells. Input always goes to the end of the code, whichever cell has the focus. */
export function CodeInput({
  label,
  describedBy,
  code,
  isRefused,
  onInput,
  onBackspace,
  onSubmit,
}: CodeInputProps) {
  const cells = useRef<OTPTextView>(null);

  // A layout effect moves the focus before the next key arrives, which may be Tab.
  // It also runs after a refusal, when the submit button may have taken the focus.
  useLayoutEffect(() => {
    // `setValue` focuses the last character's cell, so a trailing space focuses the next free one.
    cells.current?.setValue(`${code} `.slice(0, PAIRING_CODE_LENGTH));
  }, [code, isRefused]);

  function handleKeyPress(event: TextInputKeyPressEvent) {
    const { key, metaKey, ctrlKey }: KeyPress = event.nativeEvent;
    const isCharacter = key.length === 1 && !metaKey && !ctrlKey;
    if (!isCharacter && key !== 'Backspace') return;
    event.preventDefault();
    if (isCharacter) onInput(normalizePairingCode(key));
    else onBackspace();
  }

  return (
    <OTPTextView
      ref={cells}
      aria-label={label}
      aria-describedby={describedBy}
      inputCount={PAIRING_CODE_LENGTH}
      maxLength={MAX_PASTE_LENGTH}
      keyboardType="default"
      autoComplete="off"
      caretHidden
      selectTextOnFocus
      blurOnSubmit={false}
      tintColor={colors.selected}
      offTintColor={colors.selected}
      textInputStyle={styles.cell}
      onKeyPress={handleKeyPress}
      onChangeText={(text) => onInput(normalizePairingCode(text))}
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    width: 58,
    height: 68,
    margin: 0,
    borderWidth: 1,
    borderBottomWidth: 1,
    borderRadius: radii.md,
    backgroundColor: colors.overlay,
    color: colors.primary,
    fontFamily: fonts.semibold,
    fontSize: 32,
  },
});
