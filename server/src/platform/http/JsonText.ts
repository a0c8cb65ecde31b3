import type { Page } from '@sro/domain/fields';

/** An answer that the database has written as JSON, which goes out without being parsed and written again. */
export class JsonText<Answer> {
  constructor(readonly text: string) {}

  parse(): Answer {
    return JSON.parse(this.text) as Answer;
  }

  /** `plain`, which must have a field, followed by the fields in `written`, whose values are JSON already. */
  static of<Answer>(plain: Partial<Answer>, written: Partial<Record<keyof Answer, string>> = {}): JsonText<Answer> {
    const more = Object.entries<string | undefined>(written).map(([key, json]) => `,"${key}":${json}`);
    return new JsonText(`${JSON.stringify(plain).slice(0, -1)}${more.join('')}}`);
  }

  static ofPage<Answer extends Page<unknown>>({ items, nextCursor }: Page<string>): JsonText<Answer> {
    return new JsonText(`{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`);
  }
}

export const toJson = (answer: unknown): string => (answer instanceof JsonText ? answer.text : JSON.stringify(answer));
