import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxProps {
  isChecked: boolean | 'mixed';
  isRound?: boolean;
}

/** The mark alone. The row that holds it is the touch target. */
function Checkbox({ isChecked, isRound = false }: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isRound && styles.round, isChecked && styles.checked]}>
      {isChecked && (
        <Icon name={isChecked === 'mixed' ? 'remove' : 'checkmark'} size={17} color="onBrand" />
      )}
    </View>
  );
}

interface CheckboxRowProps extends Omit<ListRowProps, 'leading' | 'onPress'> {
  isChecked: boolean | 'mixed';
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={<Checkbox isChecked={isChecked} />}
      onPress={() => onChange(isChecked !== true)}
    />
  );
}

interface RadioRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={<Checkbox isChecked={isSelected} isRound />}
    />
  );
}

const useStyles = createStyles(({ tones }) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: tones.neutral.solid,
  },
  round: { borderRadius: 12 },
  checked: { backgroundColor: tones.primary.solid, borderColor: tones.primary.solid },
}));
