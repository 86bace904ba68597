import { languages } from '@notebook/domain/values/language';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useAccount, useAccountStore } from '../../api/account';
import { useUser } from '../../api/signedIn';
import { useWords } from '../../i18n/useWords';
import { RowGroup } from '../../ui/Card';
import { ChoiceField } from '../../ui/fields/ChoiceField';
import { optionsOf } from '../../ui/fields/options';
import { Row } from '../../ui/Row';

const languageChoices = ['phone', ...languages] as const;

export function PersonalSettings(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const user = useUser();
  const account = useAccountStore();
  const { chosenLanguage } = useAccount();

  return (
    <>
      <RowGroup>
        <Row
          icon="account"
          title={user.displayName}
          subtitle={`${t(`terms.roles.${user.role ?? 'farmer'}`)} · ${user.email}`}
          onPress={() => navigation.navigate('Profile')}
        />
      </RowGroup>
      <ChoiceField
        label={t('account.language')}
        options={optionsOf(languageChoices, (choice) => t(`account.languages.${choice}`))}
        value={chosenLanguage ?? 'phone'}
        onChange={(choice) =>
          account.setState({ chosenLanguage: choice === 'phone' ? null : choice })
        }
      />
    </>
  );
}
