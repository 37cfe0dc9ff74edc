import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { CARD_PADDING, RADIUS, SIZE, SPACING } from '@/constants/spacing';
import { useColors } from '@/hooks/useColors';
import { useHaptics } from '@/hooks/useHaptics';

const MIN_DESCRIPTION_WIDTH = 80;

interface ThresholdRowProps {
  description: string;
  /** Completes the buttons' accessible names, as in "Raise budget threshold". */
  name: string;
  value: number;
  valueText: string;
  /** In ascending order. `value` need not be one of them. */
  steps: readonly number[];
  onChange: (value: number) => void;
}

export function ThresholdRow({
  description,
  name,
  value,
  valueText,
  steps,
  onChange,
}: ThresholdRowProps): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const haptics = useHaptics();
  const lowerStep = steps.filter((step) => step < value).pop();
  const higherStep = steps.find((step) => step > value);

  function renderStepButton(icon: 'minus' | 'plus', verb: string, step: number | undefined): ReactElement {
    return (
      <IconButton
        icon={icon}
        size={16}
        label={`${verb} ${name}, now ${valueText}`}
        isDisabled={step === undefined}
        onPress={() => {
          haptics.playSelection();
          onChange(step ?? value);
        }}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Text
        variant="secondary"
        color="textSecondary"
        style={{ flexGrow: 1, flexBasis: MIN_DESCRIPTION_WIDTH * fontScale }}
      >
        {description}
      </Text>
      <View style={[styles.stepper, { borderColor: colors.border }]}>
        {renderStepButton('minus', 'Lower', lowerStep)}
        <Text variant="bodyStrong" align="center" style={styles.value}>
          {valueText}
        </Text>
        {renderStepButton('plus', 'Raise', higherStep)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
  },
  stepper: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.pill },
  value: { minWidth: SIZE.touchTarget, flexShrink: 0 },
});
