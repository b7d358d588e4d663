import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { createStylesHook, fonts, useTheme } from '../../theme';
import { Button } from '../Button';
import type { ChoiceProps } from '../Chip';
import { Sheet } from '../Sheet';
import { FieldFrame, useFieldBoxStyle, type FieldFrameProps } from './FieldFrame';
import { PressableInput } from './SelectInput';

export type PickerInputProps<Value> = FieldFrameProps & ChoiceProps<Value>;

/** One choice from a short list in the system's picker: a menu on Android, a wheel on iOS. */
export function PickerInput<Value>({ options, value, onChange, ...frameProps }: PickerInputProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(frameProps.error) });
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      accessibilityLabel={frameProps.label}
      mode="dropdown"
      selectedValue={String(value)}
      onValueChange={(pickedValue) => {
        const pickedOption = options.find((option) => String(option.value) === pickedValue);
        if (pickedOption) onChange(pickedOption.value);
      }}
      dropdownIconColor={colors.textSecondary}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.menu}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <FieldFrame {...frameProps}>
        <View style={boxStyle}>{picker}</View>
      </FieldFrame>
    );
  }
  const text = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <PressableInput {...frameProps} text={text} onPress={() => setIsWheelOpen(true)} />
      {isWheelOpen && (
        <Sheet title={frameProps.label} onClose={() => setIsWheelOpen(false)}>
          {picker}
          <Button label={t('common.done')} onPress={() => setIsWheelOpen(false)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  menu: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    borderWidth: 0,
    fontSize: 16,
    fontFamily: fonts.regular,
    color: colors.text,
    backgroundColor: colors.surface,
  },
  wheelItem: { color: colors.text },
}));
