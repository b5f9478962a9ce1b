import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Button, DateField, FieldMessage, TextField } from '@/components';
import { spacing } from '@/theme';

import { toLeapYearDate } from './form/coverage';
import type { SeasonValues } from './form/formValues';

const DAY_FIELDS = ['from', 'to'] as const;

interface SeasonSheetProps {
  visible: boolean;
  season: SeasonValues;
  placeholderName: string;
  maxNameLength: number;
  onChange: (changes: Partial<SeasonValues>) => void;
  /** Undefined for the only season. */
  onRemove: (() => void) | undefined;
  onClose: () => void;
  /** Messages about the dates. */
  children: ReactNode;
}

export function SeasonSheet({ visible, ...formProps }: SeasonSheetProps): ReactElement {
  const { t } = useTranslation('tariffs');
  return (
    <BottomSheet visible={visible} title={t('seasons.edit')} onClose={formProps.onClose}>
      <SeasonForm {...formProps} />
    </BottomSheet>
  );
}

function SeasonForm(props: Omit<SeasonSheetProps, 'visible'>): ReactElement {
  const { season, placeholderName, maxNameLength, onChange, onRemove, onClose, children } = props;
  const { t } = useTranslation(['tariffs', 'common']);
  // Props reach the sheet's portal one render late, which would move the caret of a controlled input.
  const [name, setName] = useState(season.name);

  function changeName(nextName: string): void {
    setName(nextName);
    onChange({ name: nextName });
  }

  return (
    <>
      <TextField
        label={t('seasons.name')}
        placeholder={placeholderName}
        maxLength={maxNameLength}
        value={name}
        onChangeText={changeName}
      />
      <View style={styles.dates}>
        {DAY_FIELDS.map((field) => (
          <DateField
            key={field}
            hideYear
            label={t(`seasons.${field}`)}
            value={toLeapYearDate(season[field])}
            onChange={(date) => onChange({ [field]: date.slice('YYYY-'.length) })}
            style={styles.date}
          />
        ))}
      </View>
      <FieldMessage hint={t('seasons.repeats')} />
      {children}
      <Button label={t('common:actions.done')} onPress={onClose} />
      {onRemove && <Button variant="destructiveText" label={t('seasons.remove')} onPress={onRemove} />}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', gap: spacing.md },
  date: { flex: 1 },
});
