import { locales } from '@notebook/domain/values/language';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../i18n/useWords';
import type { DatePicker } from '../services/nativeViews';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { space, useColors } from '../ui/theme';

/** On iOS the picker is a plain view, with no dialog and no buttons of its own. */
export const IosDatePicker: DatePicker = ({ mode, value, onPick, onCancel }) => {
  const { t, language } = useWords();
  const colors = useColors();
  const [chosen, setChosen] = useState(value);

  return (
    <Sheet title={t(`common.${mode}`)} onClose={onCancel}>
      <View style={styles.content}>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={chosen}
          onValueChange={(_event, picked) => setChosen(picked)}
          locale={locales[language]}
          accentColor={colors.primary}
          style={styles.picker}
        />
        <Button kind="main" label={t('common.done')} onPress={() => onPick(chosen)} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  content: { gap: space.small, padding: space.large, paddingTop: 0 },
  picker: { alignSelf: 'center' },
});
