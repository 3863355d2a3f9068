/** Opens the preview against `server`. `storedValues` are written to the browser's storage before each load. */
export async function openApp(page, server, path = '/', storedValues = {}) {
  await page.addInitScript(
    (values) => Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value)),
    { apiUrl: server.url, ...storedValues },
  );
  await page.goto(path);
}

/** Earlier screens of the stack stay in the document, so these helpers match visible elements only. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Completes the sign-in form that is on screen. `phone` is in E.164. */
export async function completeSignIn(page, server, phone) {
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await fillField(page, '6-digit code', server.context.gateways.sms.getLastCode(phone));
  await pressButton(page, 'Sign in');
}
