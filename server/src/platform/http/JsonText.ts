import type { Page } from '@sro/domain/fields';

/** An answer that the database has written as JSON, which goes out without being parsed and written again. */
export class JsonText<Answer> {
  constructor(readonly text: string) {}

  parse(): Answer {
    return JSON.parse(this.text) as Answer;
  }

  static ofPage<Item>({ items, nextCursor }: Page<string>): JsonText<Page<Item>> {
    return new JsonText(`{"items":[${items.join(',')}],"nextCursor":${JSON.stringify(nextCursor)}}`);
  }
}

export const toJson = (answer: unknown): string => (answer instanceof JsonText ? answer.text : JSON.stringify(answer));
