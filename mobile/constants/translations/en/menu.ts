export const menu = {
  business: 'Your business',
  account: 'Your account',
  profile: 'Profile of {{name}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'To sign in again you will need a connection, and your password or a code.',
};
