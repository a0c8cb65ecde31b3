import { Category } from '@sro/domain/categories/schemas';
import { Delivery } from '@sro/domain/deliveries/schemas';
import { Problem } from '@sro/domain/errors';
import { eventTypes, kindOf, type FeedKind } from '@sro/domain/feed/eventTypes';
import { FeedEntry, FeedPage } from '@sro/domain/feed/schemas';
import { id, time } from '@sro/domain/fields';
import { FileLayout } from '@sro/domain/imports/schemas';
import { Issue, Message } from '@sro/domain/issues/schemas';
import { LedgerEntry } from '@sro/domain/ledger/schemas';
import { Link } from '@sro/domain/links/schemas';
import { Order } from '@sro/domain/orders/schemas';
import { Post } from '@sro/domain/posts/schemas';
import { Product } from '@sro/domain/products/schemas';
import { Program, ProgramRegistration } from '@sro/domain/programs/schemas';
import { CountRequest, StockReport } from '@sro/domain/stock/schemas';
import { Survey, SurveyResponse } from '@sro/domain/surveys/schemas';
import { z } from 'zod';
import { capitalised } from './capitalised';

// These say in full what the domain's schemas leave open, so that a generated client knows each member's type.

const records: Record<FeedKind, z.ZodType> = {
  order: Order,
  product: Product,
  category: Category,
  link: Link,
  program: Program,
  registration: ProgramRegistration,
  stockReport: StockReport,
  countRequest: CountRequest,
  delivery: Delivery,
  ledger: LedgerEntry,
  post: Post,
  survey: Survey,
  surveyResponse: SurveyResponse,
  issue: Issue,
  message: Message,
};

const DeletedRecord = z.object({ id });

function changeOf(kind: string, record: z.ZodType): z.ZodType {
  const types = eventTypes.filter((type) => kindOf(type) === kind);
  const mayBeGone = types.some((type) => type.endsWith('.deleted'));
  return FeedEntry.extend({ type: z.enum(types), data: mayBeGone ? z.union([record, DeletedRecord]) : record });
}

const changes = Object.fromEntries(
  Object.entries(records).map(([kind, record]) => [`${capitalised(kind)}Change`, changeOf(kind, record)]),
);

const Change = z.union(Object.values(changes));
const TestEvent = FeedEntry.extend({ type: z.literal('webhook.test'), data: z.looseObject({ id }) });

const requote = Order.pick({ lines: true, subtotal: true, discount: true, total: true });

export const publishedSchemas = {
  ...changes,
  Change,
  ChangePage: FeedPage.extend({ items: z.array(Change) }),
  DeletedRecord,
  TestEvent,
  WebhookEvent: z.intersection(z.union([Change, TestEvent]), z.object({ timestamp: time })),
  OrderProblem: Problem.extend(requote.extend({ archivedProductIds: z.array(id) }).partial().shape),
  ImportProblem: Problem.extend({ layout: FileLayout.optional() }),
};
