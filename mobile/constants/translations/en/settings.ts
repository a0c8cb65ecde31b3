export const settings = {
  account: 'Account',
  profile: 'Profile',
  name: 'Your name',
  identifier: 'You sign in with',
  password: {
    title: 'Change password',
    message: 'This signs you out on your other devices.',
    current: 'Current password',
    done: 'Password changed',
  },
  business: 'Business',
  details: 'Business details',
  minOrderTotal: 'Minimum order',
  minOrderHint: 'The lowest total that an outlet can order, after discount. Leave it blank for none.',
  linked: { suppliers: 'Linked suppliers', outlets: 'Linked outlets' },
};
