import {prepareFinger, tapOnce} from './finger.js';

const PHONE = {width: 390, height: 844};

/** A user with a phone-sized browser, who finds each control by its role and name. */
export const openApp = async (browser, url, options) => {
  const context = await browser.newContext({
    viewport: PHONE,
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    ...options,
  });
  context.setDefaultTimeout(20000);
  const page = await context.newPage();
  const errors = [];
  const origins = new Set();
  page.on(
    'console',
    message => message.type() === 'error' && errors.push(message.text()),
  );
  page.on('pageerror', error => errors.push(error.message));
  context.on('request', request => origins.add(new URL(request.url()).origin));
  await prepareFinger(page);
  await page.goto(url);

  const control = (role, name) =>
    page.getByRole(role, {name, exact: true}).last();
  // Covered screens stay in the page, hidden from assistive technology.
  const text = words =>
    page
      .getByText(words)
      .and(page.locator(':visible:not([aria-hidden="true"] *)'));

  const user = {
    page,
    context,
    errors,
    origins,
    control,
    text,
    field: name => control('textbox', name),
    tap: (name, role = 'button') => tapOnce(control(role, name)),
    fill: (name, value) => user.field(name).fill(value),
    choose: (name, label) => control('combobox', name).selectOption({label}),
    sees: words => text(words).first().waitFor(),
    paste: async clipboard => {
      await page.evaluate(
        value => navigator.clipboard.writeText(value),
        clipboard,
      );
      await page.keyboard.press('ControlOrMeta+V');
    },
    goHome: async () => {
      const home = control('button', 'Menu');
      const back = control('button', 'Back');
      await home.or(back).first().waitFor();
      while (!(await home.isVisible())) {
        const shown = await back.elementHandle();
        await tapOnce(shown);
        await shown.waitForElementState('hidden');
      }
    },
    submitLogin: async (username, password = 'paddock', serial = 'DEMO1') => {
      await user.fill('Serial number', serial);
      await user.fill('Username', username);
      await user.fill('Password', password);
      await user.tap('Login');
    },
    signIn: async username => {
      await user.submitLogin(username);
      await user.sees(`Hello, ${username}`);
    },
    /** Goes to Home and taps each name in turn. */
    visit: async (...names) => {
      await user.goHome();
      for (const name of names) {
        await user.tap(name);
      }
    },
    signOut: () => user.visit('Menu', 'Sign out'),
    runImport: async () => {
      await user.visit('Import', 'Import now');
      await user.sees('Import complete');
    },
    runExport: async () => {
      await user.visit('Export', 'Send');
      await user.sees('Export complete');
    },
    row: title =>
      page
        .getByRole('button')
        .filter({has: page.getByText(title, {exact: true})})
        .first(),
    tapRow: title => tapOnce(user.row(title)),
    open: async (tile, name) => {
      await user.visit(tile);
      await user.fill('Search by name', name);
      await user.tapRow(name);
    },
    addShare: async (owner, share) => {
      await user.tap('Add owner');
      await user.fill('Find or name an owner', owner);
      await tapOnce(page.getByRole('dialog').getByText(owner, {exact: true}));
      await user.fill(`Share of ${owner}`, share);
    },
  };
  return user;
};
