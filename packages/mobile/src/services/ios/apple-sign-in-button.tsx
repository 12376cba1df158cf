import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';

const BUTTON_HEIGHT = 52;

/** The system draws the button, localizes its title and gives it its accessibility label. */
export function AppleSignInButton({ onPress }: { onPress(): void }) {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={BUTTON_HEIGHT / 2}
      style={{ height: BUTTON_HEIGHT, width: '100%' }}
      onPress={onPress}
    />
  );
}
