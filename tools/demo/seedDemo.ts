import { createOwner, link, randomWord, type Member } from '../support/people';
import { outlets, suppliers } from './businesses';
import { planCatchingUp, planConversations } from './planConversations';
import { planCounts } from './planCounts';
import { DAY, HISTORY_DAYS, planOrders, type Step } from './planOrders';
import { seedBackOffice } from './seedBackOffice';
import { seedDisplays } from './seedDisplays';
import { seedLedger } from './seedLedger';
import { planPosts } from './seedPosts';
import { seedPrograms } from './seedPrograms';
import { seedSupplier, type SeededSupplier } from './seedSupplier';
import { seedSurveys } from './seedSurveys';

const signInLine = (label: string, { identifier, organization }: Member): string =>
  `  ${label.padEnd(16)}${identifier.padEnd(34)}${organization.name}`;

/** Reads the password back from the sign-ins that `seedDemo` gives. */
export const passwordIn = (signIns: string): string => /password (\S+)/.exec(signIns)?.[1] ?? '';

/** Fills an empty server through its public API, moving its clock through three months. Gives the sign-ins as text. */
export async function seedDemo(url: string, setTime: (time: number) => void): Promise<string> {
  const now = Date.now();
  const password = randomWord();
  setTime(now - HISTORY_DAYS * DAY);

  const sellers: SeededSupplier[] = await Promise.all(suppliers.map((each) => seedSupplier(url, each, password)));
  const signIns = sellers.flatMap(({ owner, clerk }) => [
    signInLine('Supplier owner', owner),
    signInLine('Supplier staff', clerk),
  ]);

  const steps: Step[] = [];
  steps.push(...sellers.flatMap((seller, index) => planPosts(seller, now - index * DAY)));
  steps.push(...sellers.flatMap(({ owner, clerk }) => [planCatchingUp(owner, now), planCatchingUp(clerk, now)]));
  const surveys = await Promise.all(sellers.map((seller) => seedSurveys(seller, now)));
  steps.push(...surveys.flatMap((survey) => survey.steps));
  const enrolments = await Promise.all(sellers.map((seller) => seedPrograms(seller, now)));
  const displays = await Promise.all(sellers.slice(0, 1).map((seller) => seedDisplays(seller, now)));
  for (const [index, { name, kind, address, owner, suppliers: linked }] of outlets.entries()) {
    const identifier = `${/^\w+/.exec(name.toLowerCase())?.[0]}@example.com`;
    const outlet = await createOwner(url, { kind, name, address }, { name: owner, identifier, password });
    signIns.push(signInLine(kind === 'agent' ? 'Agent' : 'Outlet', outlet));
    steps.push(planCatchingUp(outlet, now));
    for (const [rank, seller] of sellers.slice(0, linked).entries()) {
      const { id: linkId } = await link(seller.owner, outlet);
      steps.push(...(enrolments[rank]?.(outlet) ?? []));
      steps.push(...(surveys[rank]?.planAnswers(outlet, index) ?? []));
      steps.push(...planConversations(seller, outlet, index + rank, now));
      // The lags leave today's lists with orders in every open status.
      const orders = planOrders(seller, outlet, (index + rank) % 4, now);
      steps.push(...planCounts(seller, outlet, { linkId, orders, place: index, rank, now }));
      steps.push(...(displays[rank]?.(outlet, index) ?? []));
    }
  }

  for (const { at, run } of steps.sort((a, b) => a.at - b.at)) {
    setTime(at);
    await run();
  }
  for (const seller of sellers) await seedLedger(seller, now);
  for (const seller of sellers) await seedBackOffice(seller);
  return [`Sign in as any of these, with the password ${password}`, ...signIns].join('\n');
}
