import type {
  Browser,
  BrowserContext,
  BrowserContextOptions,
  ConsoleMessage,
  Page,
} from '@playwright/test';
import {
  DEFAULT_PREFERENCES,
  PREFERENCES,
  type Language,
} from '../../domain/common/Preferences';
import type { User } from '../../domain/organisation/User';
import { getDocumentRef } from '../../functions/src/runtime/collections';
import type { Backend } from '../backend/startBackend';
import { findSignInCode } from '../servers/findSignInCode';
import { serveBuiltApp, startAppServer } from '../servers/startAppServer';
import { createStoredSession } from './createStoredSession';
import { ensureBuiltApp } from './ensureBuiltApp';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  tablet: { width: 1280, height: 800 },
};

export type Device = keyof typeof VIEWPORTS;

export interface OpenOptions {
  /** Defaults to `/`. */
  path?: string;
  /** Defaults to `tablet`. */
  device?: Device;
  theme?: 'light' | 'dark';
  /** Sets the browser's language and the user's preference. */
  language?: Language;
  /** Defaults to UTC. */
  timeZone?: string;
  contextOptions?: BrowserContextOptions;
  /** Runs before the first navigation, to add routes or init scripts. */
  preparePage?(page: Page): Promise<unknown>;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

/** Opens the built app against one backend. Each page has its own browser context, like a separate device. */
export class AppDriver {
  /** Console errors and uncaught exceptions of every page, oldest first. */
  readonly errors: string[] = [];
  private readonly contexts: BrowserContext[] = [];

  private constructor(
    private readonly browser: Browser,
    private readonly backend: Backend,
    readonly url: string,
  ) {}

  static async start(browser: Browser, backend: Backend): Promise<AppDriver> {
    const { url } = await startAppServer(
      backend,
      serveBuiltApp(await ensureBuiltApp()),
    );
    return new AppDriver(browser, backend, url);
  }

  /** Opens the app with a real session of `user` already in place, or signed out for null. */
  async openAs(user: User | null, options: OpenOptions = {}): Promise<Page> {
    const {
      path = '/',
      device = 'tablet',
      theme = 'light',
      language,
      timeZone = 'UTC',
    } = options;
    const localStorage = await this.prepareSession(user, language);
    const context = await this.browser.newContext({
      baseURL: this.url,
      viewport: VIEWPORTS[device],
      colorScheme: theme,
      locale: LOCALES[language ?? 'en'],
      timezoneId: timeZone,
      storageState: {
        cookies: [],
        origins: [{ origin: this.url, localStorage }],
      },
      ...options.contextOptions,
    });
    this.contexts.push(context);
    context.on('console', message => this.recordConsoleMessage(message));
    context.on('weberror', webError =>
      this.errors.push(webError.error().stack || String(webError.error())),
    );

    const page = await context.newPage();
    await options.preparePage?.(page);
    await page.goto(path);
    return page;
  }

  /**
   * As `openAs`, but in the page opened last, with its localStorage, routes and permissions reset. It is faster, because
   * Chromium keeps the compiled bundle. The page keeps its locale, time zone and `contextOptions`.
   */
  async reopenAs(
    user: User | null,
    options: Omit<OpenOptions, 'preparePage'> = {},
  ): Promise<Page> {
    const page = this.contexts.at(-1)?.pages()[0];
    if (!page) {
      return this.openAs(user, options);
    }
    const { path = '/', device = 'tablet', theme = 'light' } = options;
    // A document of the same origin in which the app doesn't run.
    await page.goto('/dev-config.json');
    const [sessionEntries] = await Promise.all([
      this.prepareSession(user, options.language),
      page.unrouteAll(),
      page.context().clearPermissions(),
      page.setViewportSize(VIEWPORTS[device]),
      page.emulateMedia({ colorScheme: theme }),
    ]);
    await page.evaluate(entries => {
      localStorage.clear();
      entries.forEach(({ name, value }) => localStorage.setItem(name, value));
    }, sessionEntries);
    await page.goto(path);
    return page;
  }

  /** Opens the app in English, and signs `user` in through the sign-in screen. */
  async signInWithCode(
    user: User,
    options: Omit<OpenOptions, 'language'> = {},
  ): Promise<Page> {
    const page = await this.openAs(null, options);
    const code = await this.requestCode(page, user.email);
    const codeField = page.getByLabel('Six-digit code');
    await codeField.fill(code);
    await codeField.waitFor({ state: 'detached' });
    return page;
  }

  /** Asks for a code on the English sign-in screen, and returns the one that is e-mailed to `email`. */
  async requestCode(page: Page, email: string): Promise<string> {
    const { smtp } = this.backend;
    const knownCount = smtp.listMessagesTo(email).length;
    await page.getByLabel('E-mail address').fill(email);
    await page.getByRole('button', { name: 'Send code' }).click();
    const code = findSignInCode(await smtp.waitForMessageTo(email, knownCount));
    if (!code) {
      throw new Error(
        `The newest e-mail holds no sign-in code: address=${email}`,
      );
    }
    return code;
  }

  async closePages(): Promise<void> {
    await Promise.all(this.contexts.splice(0).map(context => context.close()));
  }

  /** Saves the user's `language`, and returns the localStorage entries of their session. */
  private async prepareSession(user: User | null, language?: Language) {
    if (!user) {
      return [];
    }
    if (language) {
      await getDocumentRef(this.backend.firestore, PREFERENCES, user.id).set({
        ...DEFAULT_PREFERENCES,
        language,
      });
    }
    return [await createStoredSession(this.backend, user.id)];
  }

  /** Chromium itself logs each refused or unreachable backend request, even one that the app handles. */
  private recordConsoleMessage(message: ConsoleMessage): void {
    const { url } = message.location();
    const isBackendRequestLog =
      message.text().startsWith('Failed to load resource') &&
      !url.startsWith(this.url);
    if (message.type() === 'error' && !isBackendRequestLog) {
      this.errors.push(`${message.text()} (${url})`);
    }
  }
}
