import type { Tokens } from '@sro/domain/accounts/schemas';
import type { Page } from '@sro/domain/fields';

/** One person's calls to the public API. A refusal throws, with the server's explanation. */
export class ApiClient {
  private tokens?: Tokens;
  private refreshing?: Promise<void>;

  constructor(readonly url: string) {}

  get<Reply>(path: string): Promise<Reply> {
    return this.call('GET', path);
  }

  post<Reply>(path: string, body?: object): Promise<Reply> {
    return this.call('POST', path, body);
  }

  patch<Reply>(path: string, body: object): Promise<Reply> {
    return this.call('PATCH', path, body);
  }

  /** Makes a call that answers with tokens, and uses them from then on. */
  async authenticate<Reply>(path: string, body: object): Promise<Reply> {
    const reply = await this.post<Reply & Tokens>(path, body);
    this.tokens = reply;
    return reply;
  }

  /** Every item of a paged list. */
  async list<Item>(path: string, filters: Record<string, string> = {}): Promise<Item[]> {
    const items: Item[] = [];
    const query = new URLSearchParams({ ...filters, limit: '500' });
    for (;;) {
      const page = await this.get<Page<Item>>(`${path}?${query.toString()}`);
      items.push(...page.items);
      if (page.nextCursor === null) return items;
      query.set('cursor', page.nextCursor);
    }
  }

  /** Uploads an image and gives its address. */
  async upload(purpose: string, image: Uint8Array): Promise<string> {
    const form = new FormData();
    form.set('file', new Blob([new Uint8Array(image)]), 'image');
    return (await this.post<{ url: string }>(`/uploads?purpose=${purpose}`, form)).url;
  }

  private async call<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    let response = await this.send(method, path, body);
    if (response.status === 401 && this.tokens && !path.startsWith('/auth/')) {
      await response.body?.cancel();
      await this.refresh(this.tokens);
      response = await this.send(method, path, body);
    }
    if (response.headers.has('content-disposition')) return (await response.blob()) as Reply;
    const text = await response.text();
    if (response.status === 429) throw new Error('The server limits calls. Start it with RATE_LIMITS=off.');
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Reply;
  }

  private refresh({ refreshToken }: Tokens): Promise<void> {
    return (this.refreshing ??= this.authenticate<undefined>('/auth/refresh', { refreshToken }).finally(() => {
      this.refreshing = undefined;
    }));
  }

  private async send(method: string, path: string, body?: object): Promise<Response> {
    const headers = new Headers(this.tokens && { authorization: `Bearer ${this.tokens.accessToken}` });
    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers.set('content-type', 'application/json');
    try {
      return await fetch(this.url + path, { method, headers, body: isJson ? JSON.stringify(body) : body });
    } catch (cause) {
      throw new Error(`No server answers at ${this.url}.`, { cause });
    }
  }
}
