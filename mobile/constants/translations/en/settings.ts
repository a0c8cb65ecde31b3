export const settings = {
  account: 'Account',
  profile: 'Profile',
  name: 'Your name',
  identifier: 'You sign in with',
  language: { title: 'Language', current: 'Language: {{name}}' },
  password: {
    title: 'Change password',
    message: 'This signs you out on your other devices.',
    current: 'Current password',
    done: 'Password changed',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This cannot be undone. You are signed out everywhere, and unsent work is lost. Orders, ledgers and messages stay with the businesses, with your name on what you did.',
    soleOwner: 'You are the only owner, so {{name}} closes too. Its links end and its staff lose access.',
    closeToo: 'Delete and close business',
    done: 'Your account was deleted',
  },
  business: 'Business',
  details: 'Business details',
  minOrderTotal: 'Minimum order',
  minOrderHint: 'The lowest total that an outlet can order, after discount. Leave it blank for none.',
  linked: { suppliers: 'Linked suppliers', outlets: 'Linked outlets' },
};
