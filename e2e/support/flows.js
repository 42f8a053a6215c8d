export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Signs in from Welcome with the code that the server emails. */
export async function signIn(page, server, email) {
  await pressButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await codeField.waitFor();
  await codeField.fill(server.inbox.findLatestMessage(email).code);
}

export async function skipHealthPermission(page) {
  await pressButton(page, 'Skip');
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

/** Locates the visible class cards whose accessible name does not end in "locked". */
export function getPlayableClassButtons(page) {
  return page.getByRole('button', { name: /\d+ seconds, with [^,]+$/ });
}
