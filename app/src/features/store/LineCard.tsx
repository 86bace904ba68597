import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeGoods } from '../../describe/storeWords';
import type { FieldErrors } from '../../forms/fieldErrors';
import { bindFields, type Fields } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { NumberField } from '../../ui/fields/NumberField';
import { optionsOf } from '../../ui/fields/options';
import { SwitchField } from '../../ui/fields/SwitchField';
import { CodeField } from '../../ui/fields/TextField';
import { Text } from '../../ui/Text';
import { lineUnits, type LineValues, unitOfLine, unitsOfKind } from './lineValues';
import { RegisterMark } from './RegisterMark';

type Props = {
  line: LineValues;
  amountLabel: string;
  errors: FieldErrors;
  autoFocus: boolean;
  onChange(changes: Partial<LineValues>): void;
  onRemove(): void;
  children?(fields: Fields<LineValues>): ReactNode;
};

/** A picked item, with its amount and measure. */
export function LineCard(props: Props): ReactNode {
  const { line, amountLabel, errors, autoFocus, onChange, onRemove, children } = props;
  const words = useWords();
  const { t } = words;
  const fields = bindFields(line, onChange, errors);
  const detail = line.isTyped ? '' : describeGoods(line, words);
  const unit = unitOfLine(line);
  const symbols = { l: 'l', kg: 'kg', t: 't', m3: 'm³', units: t('catalogue.units') };

  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.name}>
          <Text kind="strong" role="heading">
            {line.name}
          </Text>
          {detail !== '' && (
            <Text kind="small" tone="neutral">
              {detail}
            </Text>
          )}
        </View>
        <IconButton
          icon="close"
          label={t('common.remove', { label: line.name })}
          onPress={onRemove}
        />
      </View>
      {line.kind === 'product' && <RegisterMark regNo={line.code} />}
      <NumberField
        autoFocus={autoFocus}
        label={amountLabel}
        unit={unit ? symbols[unit] : undefined}
        {...fields.field('amount')}
      />
      <ChoiceField
        label={t('store.measure')}
        options={optionsOf(unitsOfKind[line.kind], (one) => t(`store.measures.${one}`))}
        error={errors.measure}
        value={unit}
        onChange={(chosen) => onChange(lineUnits[chosen])}
      />
      {line.isTyped && line.kind === 'product' && (
        <CodeField label={t('store.regNo')} hint={t('store.regNoHint')} {...fields.field('code')} />
      )}
      {line.isTyped && line.code === '' && line.measure !== 'units' && (
        <SwitchField
          label={t('store.isBasicSubstance')}
          value={line.kind === 'basic-substance'}
          onChange={(isBasic) => onChange({ kind: isBasic ? 'basic-substance' : 'product' })}
        />
      )}
      {children?.(fields)}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
