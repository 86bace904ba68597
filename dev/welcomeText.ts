import qrCode from 'qrcode';

import { demoAccounts } from './demoAccounts';
import { ports } from './ports';

export async function welcomeText(lan: string | null): Promise<string> {
  return `
${await phoneText(lan)}

Crop Field Notebook is running. Ctrl-C stops it.

  Browser preview   http://localhost:${ports.preview}  (the first load builds the app)
  Phone (Expo Go)   ${expoGoUrl(lan ?? '127.0.0.1')}
  Server            http://localhost:${ports.server}
  Mail and pushes   http://localhost:${ports.server}/dev/inbox

Sign in as ${demoAccounts.farmer} (a farmer), ${demoAccounts.advisor} (an advisor) or any new address.
No mail is sent: each sign-in code is printed here, and shown in the inbox page.
`;
}

async function phoneText(lan: string | null): Promise<string> {
  if (lan === null) return 'This computer is on no network, so there is no QR code for a phone.';

  const code = await qrCode.toString(expoGoUrl(lan), { type: 'terminal', small: true });
  return `Scan this to open the app in Expo Go, on a phone on the same Wi-Fi.
An iPhone needs "npx expo login" and "npm run dev -- --iphone": see docs/phone-builds.md.

${code}`;
}

function expoGoUrl(host: string): string {
  return `exp://${host}:${ports.metro}`;
}
