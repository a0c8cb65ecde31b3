import type { Spanish } from '../languages';
import { analytics } from './analytics';
import { auth } from './auth';
import { backOffice } from './backOffice';
import { cart } from './cart';
import { catalogue } from './catalogue';
import { common } from './common';
import { coverage } from './coverage';
import { errors } from './errors';
import { fieldRules } from './fieldRules';
import { home } from './home';
import { imports } from './imports';
import { issues } from './issues';
import { ledger } from './ledger';
import { links } from './links';
import { menu } from './menu';
import { monitor } from './monitor';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { orders } from './orders';
import { outbox } from './outbox';
import { papers } from './papers';
import { phonedOrder } from './phonedOrder';
import { photos } from './photos';
import { posts } from './posts';
import { products } from './products';
import { programs } from './programs';
import { reorder } from './reorder';
import { review } from './review';
import { scanning } from './scanning';
import { sections } from './sections';
import { settings } from './settings';
import { staff } from './staff';
import { stock } from './stock';
import { surveys } from './surveys';

export const es: Spanish = {
  analytics,
  auth,
  backOffice,
  cart,
  catalogue,
  common,
  coverage,
  errors,
  fieldRules,
  home,
  imports,
  issues,
  ledger,
  links,
  menu,
  monitor,
  notifications,
  onboarding,
  orders,
  outbox,
  papers,
  phonedOrder,
  photos,
  posts,
  products,
  programs,
  reorder,
  review,
  scanning,
  sections,
  settings,
  staff,
  stock,
  surveys,
};
