import { type ReactNode, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const [sentTo, setSentTo] = useState<string | null>(null);

  if (sentTo === null) return <EmailStep onSent={setSentTo} />;
  return <CodeStep email={sentTo} onOtherAddress={() => setSentTo(null)} />;
}
