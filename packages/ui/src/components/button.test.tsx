import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './button';

test('a button calls onPress', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" icon="check" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await render(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});
