import { IconButton } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface ReignStepperProps {
  /** In ascending order. */
  reignNumbers: readonly number[];
  value: number;
  onChange(reignNumber: number): void;
}

/** Lies over the top corners of the preview. */
export function ReignStepper({ reignNumbers, value, onChange }: ReignStepperProps) {
  const { t } = useTranslation('shareCard');
  if (reignNumbers.length < 2) return null;

  const index = reignNumbers.indexOf(value);
  const steps = [
    { icon: 'chevron-left', label: t('previousReign'), reignNumber: reignNumbers[index - 1] },
    { icon: 'chevron-right', label: t('nextReign'), reignNumber: reignNumbers[index + 1] },
  ] as const;

  return (
    <View className="absolute left-2 right-2 top-2 flex-row justify-between">
      {steps.map(({ icon, label, reignNumber }) => (
        <IconButton
          key={icon}
          icon={icon}
          variant="filled"
          label={label}
          isDisabled={reignNumber === undefined}
          onPress={() => onChange(reignNumber ?? value)}
        />
      ))}
    </View>
  );
}
