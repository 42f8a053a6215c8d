import qrcode from 'qrcode-terminal';

import { TEST_LOGINS } from './testLogins.js';

const DEVELOPMENT_BUILD_URL = 'exp+leeway://expo-development-client/';
const EMAIL_COLUMN_WIDTH = 25;

export function printMessage({ email, subject, code }) {
  console.log(`\nMail to ${email}: ${subject}: ${code}\n`);
}

export function printTestLogins() {
  console.log('\nSign in with any address, and its code appears here. Test logins:');
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(EMAIL_COLUMN_WIDTH)}${description}`);
  }
  console.log();
}

export function printQrCode(metroUrl) {
  console.log(`\nScan to open ${metroUrl} in a development build:`);
  qrcode.generate(`${DEVELOPMENT_BUILD_URL}?url=${encodeURIComponent(metroUrl)}`, { small: true });
}
