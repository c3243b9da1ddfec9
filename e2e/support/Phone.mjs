const SAFE_AREA_INSETS = {top: 47, bottom: 34};

/** One browser context that plays one phone. */
export class Phone {
  pageErrors = [];

  /** `contextOptions` are Playwright's, such as `colorScheme`, `locale` and `viewport`. */
  static async open(
    browser,
    preview,
    {insets = SAFE_AREA_INSETS, ...contextOptions} = {},
  ) {
    const phone = new Phone();
    phone.context = await browser.newContext({
      viewport: {width: 390, height: 844},
      // The app must show UTC+8 times whatever the phone's zone is.
      timezoneId: 'America/Los_Angeles',
      // Looping animations repaint in software on every frame, which starves parallel tests.
      reducedMotion: 'reduce',
      permissions: ['local-network-access'],
      ...contextOptions,
    });
    await preview.serveTo(phone.context);
    // Chromium's offline emulation resets navigator.onLine on a reload.
    await phone.context.addInitScript(() =>
      Object.defineProperty(navigator, 'onLine', {
        get: () => sessionStorage.getItem('isOffline') !== 'true',
      }),
    );
    phone.page = await phone.context.newPage();
    phone.page.on('pageerror', error => phone.pageErrors.push(error.stack));
    const session = await phone.context.newCDPSession(phone.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await phone.page.goto(preview.pageUrl);
    return phone;
  }

  /** Works in either language. */
  async signIn({email, password}) {
    await this.page.locator('input[autocomplete=email]').fill(email);
    const passwordField = this.page.locator(
      'input[autocomplete=current-password]',
    );
    await passwordField.fill(password);
    await passwordField.press('Enter');
    await passwordField.waitFor({state: 'detached'});
  }

  async setOffline(isOffline) {
    await this.page.evaluate(
      value => sessionStorage.setItem('isOffline', value),
      isOffline,
    );
    await this.context.setOffline(isOffline);
    await this.page.evaluate(
      name => window.dispatchEvent(new Event(name)),
      isOffline ? 'offline' : 'online',
    );
  }

  /** Starts the app again from what it has stored, offline too. */
  restart() {
    return this.page.reload();
  }

  openTab(name) {
    return this.page.getByRole('tab', {name, exact: true}).click();
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  tap(buttonName) {
    return this.getButton(buttonName).click();
  }

  selectOption(name) {
    return this.page.getByRole('radio', {name, exact: true}).click();
  }

  getField(label) {
    return this.page.getByRole('textbox', {name: label, exact: true});
  }

  /** Finds text on the screen in front; the screens behind it stay in the page. */
  getText(text) {
    const frontScreenText = this.page.locator(':not([aria-hidden=true] *)');
    return this.page
      .getByText(text, {exact: true})
      .and(frontScreenText)
      .filter({visible: true});
  }

  /** Taps a button that opens a picker, and picks `file`: a path or `{name, mimeType, buffer}`. */
  async pickFile(buttonName, file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tap(buttonName);
    await (await fileChooser).setFiles(file);
  }

  /** Resolves with the arguments that a stand-in has received, such as those of `shareText`. */
  listDeviceCalls(name) {
    return this.page.evaluate(
      callName => window.services.calls[callName],
      name,
    );
  }

  denyCamera() {
    return this.page.evaluate(() => {
      window.services.permissions.camera = false;
    });
  }

  /** Answers an open scanner with `code`. */
  async scanCode(code) {
    const field = this.getField('Code to scan');
    await field.fill(code);
    await field.press('Enter');
  }
}
