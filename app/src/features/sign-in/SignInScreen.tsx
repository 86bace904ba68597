import { type ReactNode, useState } from 'react';

import { useAccount, useAccountStore } from '../../api/account';
import { useServices } from '../../services/services';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const { clock } = useServices();
  const account = useAccountStore();
  const { awaitedCode } = useAccount();
  // A code that lapses while its step is on screen does not take the step away: it can be sent again.
  const [openedAt] = useState(() => clock.now().toISOString());

  if (awaitedCode === null || awaitedCode.expiresAt <= openedAt) return <EmailStep />;
  return (
    <CodeStep
      email={awaitedCode.email}
      onOtherAddress={() => account.setState({ awaitedCode: null })}
    />
  );
}
