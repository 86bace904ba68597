import { type Card, cardLevels, cardShape } from '@notebook/domain/farms/person';
import { type ReactNode, useState } from 'react';

import { SheetForm } from '../../forms/SheetForm';
import type { BoundField } from '../../forms/values';
import { useWords } from '../../i18n/useWords';
import { Button, IconButton } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { DayField } from '../../ui/fields/DayField';
import { FieldFrame } from '../../ui/fields/FieldFrame';
import { optionsOf, toggled } from '../../ui/fields/options';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

export function CardsField({ value: cards, onChange, ...frame }: BoundField<Card[]>): ReactNode {
  const { t, format } = useWords();
  const [isAdding, setAdding] = useState(false);
  const levelName = (level: Card['level']) => t(`crew.cardLevels.${level}`);

  function add(card: Card): void {
    setAdding(false);
    onChange([...cards, card]);
  }

  return (
    <FieldFrame label={t('crew.cards')} {...frame}>
      <RowGroup>
        {cards.map((card, index) => (
          <Row
            key={index}
            title={levelName(card.level)}
            subtitle={t('crew.validUntil', { day: format.day(card.expiry) })}
            end={
              <IconButton
                icon="close"
                label={t('common.remove', { label: levelName(card.level) })}
                onPress={() => onChange(toggled(cards, card))}
              />
            }
          />
        ))}
      </RowGroup>
      <Button icon="plus" label={t('crew.addCard')} onPress={() => setAdding(true)} />
      {isAdding && (
        <Sheet title={t('crew.addCard')} onClose={() => setAdding(false)}>
          <SheetForm initial={{ level: 'basic', expiry: '' }} shape={cardShape} onValid={add}>
            {(form) => (
              <>
                <ChoiceField
                  label={t('crew.cardLevel')}
                  options={optionsOf(cardLevels, levelName)}
                  {...form.field('level')}
                />
                <DayField label={t('crew.cardExpiry')} {...form.field('expiry')} />
              </>
            )}
          </SheetForm>
        </Sheet>
      )}
    </FieldFrame>
  );
}
