// Every business, person, address and product of the demo is invented.
import type { Shape } from './drawPicture';

type DemoProduct = [name: string, unit: string, price: string, shape: Shape, colour: string, multiple?: number];

export interface DemoSupplier {
  name: string;
  address: string;
  /** Starts its SKUs and its people's e-mail addresses. */
  code: string;
  colour: string;
  owner: string;
  clerk: string;
  minOrderTotal?: string;
  categories: Record<string, DemoProduct[]>;
}

export const suppliers: DemoSupplier[] = [
  {
    name: 'Harbour Drinks',
    address: 'Unit 4, Quay Road, Eastmere',
    code: 'harbour',
    colour: '#0369A1',
    owner: 'Priya Nair',
    clerk: 'Tom Okafor',
    categories: {
      'Soft drinks': [
        ['Cola 330 ml', 'case of 24', '11.40', 'can', '#B91C1C'],
        ['Cola, no sugar 330 ml', 'case of 24', '10.80', 'can', '#1F2937'],
        ['Cloudy lemonade 330 ml', 'case of 24', '9.95', 'can', '#EAB308'],
        ['Ginger beer 330 ml', 'case of 24', '12.60', 'can', '#C2410C'],
        ['Peach iced tea 500 ml', 'case of 12', '8.75', 'bottle', '#FB923C'],
      ],
      Water: [
        ['Still water 500 ml', 'case of 24', '5.20', 'bottle', '#38BDF8'],
        ['Sparkling water 500 ml', 'case of 24', '5.90', 'bottle', '#0D9488'],
        ['Still water 1.5 l', 'bottle', '0.48', 'bottle', '#2563EB', 6],
      ],
      Juice: [
        ['Orange juice 1 l', 'carton', '1.25', 'carton', '#F97316', 12],
        ['Pressed apple juice 1 l', 'carton', '1.35', 'carton', '#65A30D', 12],
        ['Cranberry drink 1 l', 'carton', '1.15', 'carton', '#BE123C', 12],
        ['Mango nectar 1 l', 'carton', '1.45', 'carton', '#F59E0B', 12],
      ],
    },
  },
  {
    name: 'Millbrook Foods',
    address: '18 Granary Way, Millbrook',
    code: 'millbrook',
    colour: '#B45309',
    owner: 'Elena Marsh',
    clerk: 'Minh Trần',
    minOrderTotal: '20.00',
    categories: {
      Snacks: [
        ['Sea salt crisps 40 g', 'box of 32', '13.50', 'bag', '#2563EB'],
        ['Cheese and onion crisps 40 g', 'box of 32', '13.50', 'bag', '#16A34A'],
        ['Chilli peanuts 80 g', 'box of 20', '11.20', 'bag', '#DC2626'],
        ['Oat biscuits 300 g', 'pack', '0.85', 'box', '#A16207', 12],
      ],
      Breakfast: [
        ['Porridge oats 1 kg', 'box', '1.30', 'box', '#0F766E', 6],
        ['Strawberry jam 340 g', 'jar', '1.45', 'jar', '#E11D48', 6],
        ['Wildflower honey 340 g', 'jar', '2.95', 'jar', '#F59E0B', 6],
        ['Café crème ground coffee 227 g', 'bag', '3.10', 'bag', '#78350F', 6],
        ['Breakfast tea, 80 bags', 'box', '1.80', 'box', '#7C3AED', 6],
      ],
      Cupboard: [
        ['Jasmine rice 2 kg', 'bag', '3.40', 'bag', '#4D7C0F'],
        ['Chopped tomatoes 400 g', 'tray of 12', '6.00', 'can', '#DC2626'],
        ['Sunflower oil 1 l', 'bottle', '1.75', 'bottle', '#EAB308', 6],
      ],
    },
  },
  {
    name: 'Brightwell Household',
    address: '2 Foundry Park, Northwold',
    code: 'brightwell',
    colour: '#0F766E',
    owner: 'Daniel Reyes',
    clerk: 'Aisha Bello',
    categories: {
      Cleaning: [
        ['Lemon washing-up liquid 450 ml', 'case of 10', '7.90', 'bottle', '#84CC16'],
        ['Thick bleach 750 ml', 'case of 12', '8.40', 'bottle', '#1D4ED8'],
        ['Beeswax polish 200 g', 'jar', '2.20', 'jar', '#B45309', 6],
      ],
      Laundry: [
        ['Washing powder 1.3 kg', 'box', '3.65', 'box', '#0284C7', 4],
        ['Lavender fabric softener 1 l', 'case of 8', '11.60', 'bottle', '#8B5CF6'],
      ],
      Paper: [
        ['Soft tissues, 72 sheets', 'case of 24', '14.40', 'box', '#EC4899'],
        ['Kitchen towel, 2 rolls', 'case of 12', '12.90', 'bag', '#14B8A6'],
      ],
    },
  },
];

/** `suppliers` is how many of them, from the first, the outlet is linked to. */
export const outlets = [
  { name: 'Corner Shop', kind: 'outlet', owner: 'Sam Carter', address: '12 Mill Lane, Eastmere', suppliers: 3 },
  {
    name: 'Valley Distribution',
    kind: 'agent',
    owner: 'Grace Mensah',
    address: '7 Depot Road, Northwold',
    suppliers: 3,
  },
  { name: 'Station Kiosk', kind: 'outlet', owner: 'Yusuf Demir', address: 'Platform 1, Eastmere', suppliers: 2 },
  {
    name: 'Lan’s Mini Market',
    kind: 'outlet',
    owner: 'Lan Nguyễn',
    address: '88 High Street, Millbrook',
    suppliers: 3,
  },
  { name: 'Greenway Stores', kind: 'outlet', owner: 'Marta Kowal', address: '3 The Green, Ashcombe', suppliers: 2 },
  { name: 'Seafront Café', kind: 'outlet', owner: 'Owen Price', address: '1 Marine Parade, Eastmere', suppliers: 1 },
  { name: 'Hilltop News', kind: 'outlet', owner: 'Ravi Shah', address: '41 Beacon Hill, Northwold', suppliers: 2 },
] as const;
