import { emailShape } from '@notebook/domain/api/account';
import {
  isPlainHttp,
  secureServerUrlShape,
  serverUrlShape,
} from '@notebook/domain/values/serverUrl';
import { type } from 'arktype';
import { type ReactNode, useRef } from 'react';
import { Image, type ScrollView, StyleSheet } from 'react-native';

import appIcon from '../../../assets/icon.png';
import { useAccount, useAccountStore } from '../../api/account';
import { useServerUrl } from '../../api/signedIn';
import { useShortForm } from '../../forms/useShortForm';
import { useWords } from '../../i18n/useWords';
import { useServices } from '../../services/services';
import { FieldScroller } from '../../ui/fields/FieldScroller';
import { TextField } from '../../ui/fields/TextField';
import { Column } from '../../ui/layout';
import { MoreDetails } from '../../ui/MoreDetails';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { radius, space } from '../../ui/theme';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { SignInFailure } from './SignInFailure';
import { SignInPage } from './SignInPage';
import { useRequestCode } from './useRequestCode';

const shape = type({ email: emailShape, serverUrl: serverUrlShape });
const secureShape = type({ email: emailShape, serverUrl: secureServerUrlShape });

export function EmailStep(): ReactNode {
  const { t } = useWords();
  const { defaultServerUrl } = useServices();
  const account = useAccountStore();
  const { user, revocation } = useAccount();
  const requestCode = useRequestCode();
  const isTextLarge = useIsTextLarge();
  const scrollRef = useRef<ScrollView>(null);
  const offeredUrl = useServerUrl();
  // Either this build is for a dev server, or such an address has already answered on this phone.
  const allowsPlainHttp = [defaultServerUrl, offeredUrl].some(isPlainHttp);

  const form = useShortForm({
    initial: { email: user?.email ?? '', serverUrl: offeredUrl },
    shape: allowsPlainHttp ? shape : secureShape,
    async send({ email, serverUrl }) {
      await requestCode(serverUrl, email);
      account.setState({ chosenServerUrl: serverUrl === defaultServerUrl ? null : serverUrl });
    },
  });

  return (
    <SignInPage
      scrollRef={scrollRef}
      main={{ label: t('account.signIn'), busy: form.isSending, onPress: form.submit }}
    >
      <FieldScroller scrollRef={scrollRef} refusals={form.refusals}>
        <Column gap="small">
          {revocation ? (
            <Notice tone="warning" text={t(`account.revocations.${revocation}`)} />
          ) : (
            !isTextLarge && <Image source={appIcon} aria-hidden style={styles.icon} />
          )}
          <Text kind="headline" role="heading">
            {t('account.promise')}
          </Text>
          {!isTextLarge && <Text tone="neutral">{t('account.howItWorks')}</Text>}
        </Column>
        <TextField
          label={t('account.email')}
          hint={isTextLarge ? t('account.howItWorks') : undefined}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...form.field('email')}
        />
        <SignInFailure failure={form.failure} />
        {/* An open notebook and its token belong to one server: changing it takes signing out. */}
        {user === null && (
          <MoreDetails
            title={t('account.server')}
            needed={defaultServerUrl === '' || form.hasErrorIn('serverUrl')}
          >
            <TextField
              label={t('account.serverAddress')}
              hint={t('account.serverHint')}
              keyboardType="url"
              autoCapitalize="none"
              autoCorrect={false}
              {...form.field('serverUrl')}
            />
          </MoreDetails>
        )}
      </FieldScroller>
    </SignInPage>
  );
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, marginVertical: space.small, borderRadius: radius.large },
});
