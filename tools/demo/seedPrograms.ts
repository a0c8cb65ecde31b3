import type { NewProgram, Program, ProgramRegistration } from '@sro/domain/programs/schemas';
import type { Member } from '../support/people';
import { dateOf, DAY, type Step } from './planOrders';
import { roll } from './roll';
import type { SeededSupplier } from './seedSupplier';

type Offer = Omit<NewProgram, 'start' | 'end' | 'status'> & { days: [from: number, to: number] };

/** `days` count from today. The last offer is over, so nobody can register for it any more. */
function offersOf({ products }: SeededSupplier): Offer[] {
  const range = (from: number, to: number): string[] => products.slice(from, to).map(({ id }) => id);
  return [
    {
      type: 'promotion',
      title: 'Best-seller savings',
      body: 'Register once, and the discount comes off every order until the offer ends.',
      discountPct: 10,
      productIds: range(0, 3),
      days: [-20, 40],
    },
    {
      type: 'accumulation',
      title: 'Reach 150 units this season',
      body: 'Every delivered unit of these products counts towards the target.',
      targetQty: 150,
      rewardText: 'A credit of £50 on your account',
      productIds: range(0, 5),
      days: [-60, 30],
    },
    {
      type: 'display',
      title: 'Front-of-shop display',
      body: 'Keep one full shelf of these products at eye level, near the till.',
      rewardText: 'A free display stand',
      productIds: range(2, 5),
      days: [-45, 45],
    },
    {
      type: 'reward',
      title: 'Thank-you hamper',
      body: 'For outlets that order from us every week for a month.',
      rewardText: 'A hamper for your team',
      productIds: [],
      days: [-80, -50],
    },
  ];
}

/** Publishes one program of each type, and gives a function that plans an outlet's registrations for them. */
export async function seedPrograms(supplier: SeededSupplier, now: number): Promise<(outlet: Member) => Step[]> {
  const { api } = supplier.owner;
  const programs: Program[] = [];
  for (const { days, ...offer } of offersOf(supplier)) {
    const dates = { start: dateOf(now + days[0] * DAY), end: dateOf(now + days[1] * DAY) };
    programs.push(await api.post<Program>('/programs', { ...offer, ...dates, status: 'active' }));
  }

  return (outlet) =>
    programs
      .filter(({ type }) => type !== 'reward' && (type !== 'display' || roll(`${outlet.name} joins`, 2) === 0))
      .map(({ id, type, start }) => ({
        at: Date.parse(start) + DAY,
        async run(): Promise<void> {
          const registration = await outlet.api.post<ProgramRegistration>(`/programs/${id}/registrations`, {});
          // Displays are left for the supplier to decide on.
          if (type !== 'display') await api.patch(`/registrations/${registration.id}`, { status: 'approved' });
        },
      }));
}
