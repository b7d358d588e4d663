import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../i18n';
import { RowGroup } from '../Card';
import type { ChoiceProps, Option } from '../Chip';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchField } from '../SearchField';
import { ListSheet, Sheet } from '../Sheet';
import { EmptyState } from '../states';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldFrame, useFieldBoxStyle, type FieldFrameProps } from './FieldFrame';

const MIN_OPTIONS_FOR_SEARCH = 14;

interface PressableInputProps extends FieldFrameProps {
  /** The current choice, or '' to show `placeholder`. */
  text: string;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function PressableInput({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...frameProps
}: PressableInputProps) {
  const { t } = useTranslation();
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(frameProps.error) });
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={frameProps.label}
        aria-valuetext={text}
        onPress={() => onPress()}
        style={boxStyle}
      >
        <Text color={text ? 'text' : 'textSecondary'} numberOfLines={2} style={styles.text}>
          {text || placeholder || t('common.select')}
        </Text>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, keywords = '' }) =>
    `${label} ${keywords}`.toLowerCase().includes(search.trim().toLowerCase()),
  );

  const getRowProps = (option: Option<Value>) => ({
    title: option.label,
    trailing: option.value === value && <Icon name="checkmark-circle" color="primary" />,
  });

  function pickOption(option: Option<Value>) {
    onClose();
    onChange(option.value);
  }

  if (options.length < MIN_OPTIONS_FOR_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <RowGroup>
          {options.map((option) => (
            <ListRow key={String(option.value)} {...getRowProps(option)} onPress={() => pickOption(option)} />
          ))}
        </RowGroup>
      </Sheet>
    );
  }
  return (
    <ListSheet
      title={title}
      onClose={onClose}
      header={
        <SearchField isMuted value={search} onChangeText={setSearch} placeholder={t('common.search')} />
      }
      rows={matches}
      getKey={(option) => String(option.value)}
      renderRow={(option) => <ListRow {...getRowProps(option)} />}
      onPick={pickOption}
      empty={<EmptyState icon="search" message={t('common.noResults', { search })} />}
    />
  );
}

export type SelectInputProps<Value> = FieldFrameProps & ChoiceProps<Value> & { placeholder?: string };

/** One choice from a long list, in a searchable sheet. */
export function SelectInput<Value>({ options, value, onChange, ...inputProps }: SelectInputProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? '';
  return (
    <>
      <PressableInput {...inputProps} text={text} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={inputProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
