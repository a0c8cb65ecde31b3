import type { Locator, Page, Request } from '@playwright/test';
import type { Stage } from './openStage';
import type { Step, Stop } from './Stop';
import type { Walker } from './stops';

const CONTROLS = 'button, [role=button], [role=radio], [role=checkbox], [role=link]';

/** Takes one browser page from stop to stop, without reloading it. */
export class Guide {
  private readonly pending = new Set<Request>();
  private readonly log: string[] = [];
  private visits = 0;

  /** `words` is the translation that the app is showing. */
  constructor(
    readonly page: Page,
    private readonly stage: Stage,
    private readonly words: object,
  ) {
    page.on('request', (request) => this.pending.add(request));
    page.on('requestfinished', (request) => this.pending.delete(request));
    page.on('requestfailed', (request) => this.pending.delete(request));
    page.on('console', (message) => {
      // Chromium's own hints, which its console hides by default, come as "verbose".
      if (String(message.type()) !== 'verbose') this.log.push(`console: ${message.text()} ${message.location().url}`);
    });
    page.on('pageerror', (error) => this.log.push(`uncaught: ${error.message}`));
  }

  /** What the page has written to its console since the last call. */
  takeLog(): string[] {
    return this.log.splice(0);
  }

  async signIn(walker: Walker): Promise<void> {
    await this.page.goto(`${this.stage.url}/app/sign-in`);
    await this.field('auth.identifier').waitFor();
    if (walker === 'visitor') return;
    const { identifier, password } = this.stage.people[walker === 'desk' ? 'supplier' : walker];
    await this.field('auth.identifier').fill(identifier);
    if (walker === 'forgetful') {
      await this.take('auth.useCode');
      await this.field('auth.code').fill(await this.stage.codeFor(identifier));
    } else await this.field('auth.password').fill(password);
    await this.take('auth.signIn');
    await this.page.waitForURL((url) => !url.pathname.endsWith('/sign-in'));
    await this.settle();
  }

  async visit({ path, steps }: Stop): Promise<void> {
    const address = path.replace(/{(\w+)}/g, (_, name: string) => this.stage.records[name] ?? name);
    await this.goTo(address);
    await this.settle();
    const shown = new URL(this.page.url()).pathname.replace(/^\/app\/?/, '/');
    if (shown !== address.split('?')[0]) throw new Error(`${path} led to ${shown}.`);
    for (const step of steps) {
      await this.take(step);
      await this.settle();
    }
  }

  async showsLoadError(): Promise<boolean> {
    return (await this.page.getByText(this.text('common.loadFailed')).count()) > 0;
  }

  /** Waits until nothing is loading or moving. */
  async settle(): Promise<void> {
    do await this.page.waitForFunction(isStill, undefined, { polling: 40 });
    while (this.pending.size > 0);
  }

  /** The router meets an address that it has not seen by mounting every screen afresh, which closes any dialog. */
  private async goTo(path: string): Promise<void> {
    const address = new URL(`/app${path}`, this.stage.url);
    address.searchParams.set('visit', String(++this.visits));
    const old = await this.page.locator('[role=heading]').first().elementHandle();
    await this.page.evaluate((href) => {
      history.replaceState(null, '', href);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address.href);
    await this.page.waitForFunction((node) => !node?.isConnected && document.querySelector('[role=heading]'), old);
  }

  private field(key: string): Locator {
    return this.page.getByLabel(this.text(key), { exact: true }).filter({ visible: true });
  }

  private async take(step: Step): Promise<void> {
    if (typeof step === 'function') return void (await step(this.page));
    const name = typeof step === 'string' ? this.pattern(step) : step;
    const dialog = this.page.getByRole('dialog').last();
    const within = (await dialog.count()) > 0 ? dialog : this.page;
    const named = within.locator(CONTROLS).and(within.getByLabel(name));
    const control = named.or(within.locator(CONTROLS).filter({ has: this.page.getByText(name) }));
    await control.filter({ visible: true }).first().click();
  }

  private text(key: string): string {
    const text = key.split('.').reduce<unknown>((node, part) => Reflect.get(Object(node), part), this.words);
    if (typeof text !== 'string') throw new Error(`No translation has the key ${key}.`);
    return text;
  }

  private pattern(key: string): RegExp {
    const parts = this.text(key).split(/{{.*?}}/);
    return new RegExp(`^${parts.map((part) => part.replace(/[^\p{L}\d\s]/gu, '\\$&')).join('.+')}($|[:,] )`);
  }
}

/** Runs in the page. True once it has stayed the same between two calls, with no spinner and every picture in. */
function isStill(): boolean {
  const now = document.body.innerHTML;
  const before: unknown = Reflect.get(window, 'lastSeen');
  const spinning = [...document.querySelectorAll('[role=progressbar]:not([aria-valuenow])')].some((node) =>
    node.checkVisibility(),
  );
  const loading = [...document.images].some((image) => !image.complete && image.loading !== 'lazy');
  const still = now === before && !spinning && !loading;
  Reflect.set(window, 'lastSeen', still ? undefined : now);
  return still;
}
