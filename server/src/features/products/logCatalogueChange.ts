import type { FieldChange } from '@sro/domain/audit/schemas';
import type { ChangeAction } from '@sro/domain/changes';
import type { Context } from '../../platform/context';
import { logChange } from '../../platform/logChange';

/** Tells the caller's staff and all of its linked outlets. */
export function logCatalogueChange(
  ctx: Context,
  kind: 'product' | 'category',
  action: ChangeAction,
  ids: string[],
  editsOf?: (id: string) => FieldChange[] | undefined,
): Promise<void> {
  const supplierId = ctx.caller.orgId;
  return logChange(
    ctx,
    ids.map((recordId) => ({ kind, action, recordId, supplierId, broadcast: true, edits: editsOf?.(recordId) })),
  );
}
