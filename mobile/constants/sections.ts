import type Ionicons from '@expo/vector-icons/Ionicons';
import type { Side } from '@sro/domain/organizations/schemas';
import { colors } from './theme';

interface Section {
  route: string;
  icon: keyof typeof Ionicons.glyphMap;
  color: string;
  /** Where the section is offered, and to whom. */
  place: 'tab' | 'business' | 'account';
  sides: readonly Side[];
  adminOnly?: boolean;
}

const both = ['supplier', 'outlet'] as const;

/** Feeds the tabs, the menu and the headers, in this order. A section's label is `sections.<name>`. */
export const sections = {
  home: { route: '/', icon: 'home-outline', color: colors.primary, place: 'tab', sides: both },
  catalogue: { route: '/catalogue', icon: 'grid-outline', color: colors.green, place: 'tab', sides: ['outlet'] },
  orders: { route: '/orders', icon: 'receipt-outline', color: colors.orange, place: 'tab', sides: both },
  stock: { route: '/stock', icon: 'clipboard-outline', color: colors.indigo, place: 'tab', sides: both },
  products: { route: '/products', icon: 'cube-outline', color: colors.green, place: 'tab', sides: ['supplier'] },
  menu: { route: '/menu', icon: 'menu-outline', color: colors.green, place: 'tab', sides: both },
  analytics: {
    route: '/analytics',
    icon: 'trending-up-outline',
    color: colors.green,
    place: 'business',
    sides: ['supplier'],
  },
  programs: { route: '/programs', icon: 'gift-outline', color: colors.amber, place: 'business', sides: both },
  posts: { route: '/posts', icon: 'newspaper-outline', color: colors.primary, place: 'business', sides: ['supplier'] },
  surveys: { route: '/surveys', icon: 'checkbox-outline', color: colors.amber, place: 'business', sides: both },
  debt: { route: '/debt', icon: 'wallet-outline', color: colors.grey, place: 'business', sides: ['outlet'] },
  ledger: { route: '/ledger', icon: 'wallet-outline', color: colors.grey, place: 'business', sides: ['supplier'] },
  issues: { route: '/issues', icon: 'chatbubbles-outline', color: colors.violet, place: 'business', sides: both },
  suppliers: {
    route: '/suppliers',
    icon: 'business-outline',
    color: colors.primary,
    place: 'business',
    sides: ['outlet'],
  },
  outlets: {
    route: '/outlets',
    icon: 'storefront-outline',
    color: colors.primary,
    place: 'business',
    sides: ['supplier'],
  },
  categories: {
    route: '/categories',
    icon: 'pricetags-outline',
    color: colors.green,
    place: 'business',
    sides: ['supplier'],
  },
  spreadsheets: {
    route: '/spreadsheets',
    icon: 'documents-outline',
    color: colors.green,
    place: 'business',
    sides: ['supplier'],
  },
  staff: { route: '/staff', icon: 'people-outline', color: colors.violet, place: 'business', sides: ['supplier'] },
  backOffice: {
    route: '/back-office',
    icon: 'git-network-outline',
    color: colors.indigo,
    place: 'business',
    sides: ['supplier'],
    adminOnly: true,
  },
  settings: { route: '/settings', icon: 'settings-outline', color: colors.grey, place: 'account', sides: both },
} as const satisfies Record<string, Section>;

export type SectionName = keyof typeof sections;

export function sectionsAt(place: Section['place'], side?: Side, isAdmin = false): SectionName[] {
  return (Object.keys(sections) as SectionName[]).filter((name) => {
    const section: Section = sections[name];
    return section.place === place && (!side || section.sides.includes(side)) && (isAdmin || !section.adminOnly);
  });
}
