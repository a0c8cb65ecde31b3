import { fieldRules } from '@sro/domain/validation';
import { analytics } from './analytics';
import { auth } from './auth';
import { backOffice } from './backOffice';
import { cart } from './cart';
import { catalogue } from './catalogue';
import { common } from './common';
import { coverage } from './coverage';
import { errors } from './errors';
import { home } from './home';
import { imports } from './imports';
import { ledger } from './ledger';
import { issues } from './issues';
import { links } from './links';
import { menu } from './menu';
import { monitor } from './monitor';
import { notifications } from './notifications';
import { onboarding } from './onboarding';
import { orders } from './orders';
import { papers } from './papers';
import { phonedOrder } from './phonedOrder';
import { outbox } from './outbox';
import { photos } from './photos';
import { posts } from './posts';
import { products } from './products';
import { reorder } from './reorder';
import { programs } from './programs';
import { review } from './review';
import { scanning } from './scanning';
import { sections } from './sections';
import { settings } from './settings';
import { staff } from './staff';
import { surveys } from './surveys';
import { stock } from './stock';

export const en = {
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
  ledger,
  issues,
  links,
  menu,
  monitor,
  notifications,
  onboarding,
  orders,
  papers,
  phonedOrder,
  outbox,
  photos,
  posts,
  products,
  reorder,
  programs,
  review,
  scanning,
  sections,
  settings,
  staff,
  surveys,
  stock,
};
