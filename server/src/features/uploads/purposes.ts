import type { Area } from '@sro/domain/apiKeys/scopes';
import type { Side } from '@sro/domain/organizations/schemas';
import type { UploadPurpose } from '@sro/domain/uploads/schemas';
import type { Person } from '../../platform/context';
import { admit, member } from '../../platform/http/access';

interface Purpose {
  /** The side that may upload one. Left out, either may. */
  side?: Side;
  /** Whose scopes let an API key upload one, and see a private one. */
  area?: Area;
  /** Seen only by its uploader's organisation and those that it was shared with. */
  isPrivate?: true;
}

export const purposes: Record<UploadPurpose, Purpose> = {
  product: { side: 'supplier', area: 'products' },
  post: { side: 'supplier', area: 'posts' },
  program: { side: 'supplier', area: 'programs' },
  logo: {},
  shelf: { side: 'outlet', area: 'stock', isPrivate: true },
  survey: { side: 'outlet', area: 'surveys', isPrivate: true },
  chat: { area: 'issues', isPrivate: true },
};

export function assertMayUpload(caller: Person, purpose: UploadPurpose): void {
  // A logo is chosen during onboarding, before there is an organisation.
  if (purpose === 'logo' && !caller.scopes) return;
  const { side, area } = purposes[purpose];
  admit(member({ side, area }), 'POST', caller);
}
