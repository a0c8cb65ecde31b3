export const links = {
  status: { pending: 'Invited', active: 'Linked', ended: 'Ended' },
  suppliers: {
    empty: 'No suppliers yet',
    enterCode: 'Enter an invite code',
    currency: 'Prices in',
    endedHint: 'Ask them for a new code to order again.',
  },
  redeem: {
    title: 'Link a supplier',
    message: 'Enter the invite code that your supplier gave you, to see their products and order.',
    confirm: 'Link supplier',
    done: 'Linked to {{name}}',
  },
  outlets: {
    one: 'Outlet',
    search: 'Search outlets',
    status: 'Status',
    empty: 'No outlets yet',
    addFirst: 'Add your first outlet',
    unclaimed: 'Has not entered a code',
    added: 'Added',
    none: 'None',
    adminsOnly: 'An admin or owner can add outlets and change their links.',
  },
  form: {
    add: 'Add an outlet',
    edit: 'Edit name and id',
    message: 'Each customer gets an invite code of their own. Once they enter it, they can order from you.',
    name: 'Customer name',
    externalId: 'Back-office id',
    externalIdHint: 'Optional. The number that your own system has for this customer.',
    create: 'Get code',
  },
  code: {
    title: 'Invite code',
    hint: 'Give this code to {{name}} only. It works once, until {{date}}.',
    message:
      '{{supplier}} invites you to order through Supplier Retail Ordering. In the app, open Menu, then Suppliers, and enter the code {{code}} by {{date}}.',
    renew: 'Make a new code',
    renewed: 'New code made. Earlier codes no longer work.',
    expired: 'The last code has expired.',
    revive: 'This link has ended. With a new code, the outlet can link again and order as before.',
  },
  share: {
    copy: 'Copy',
    copied: 'Copied',
    share: 'Share',
    failed: 'That did not work on this device. Select the text and copy it.',
  },
  end: {
    action: 'End link',
    actionFor: 'End link with {{name}}',
    title: 'End the link with {{name}}?',
    message: {
      outlet:
        'You will no longer see their products or place orders. Open orders can finish, and your history stays. To link again, you need a new code from them.',
      supplier:
        'They will no longer see your products or place orders. Open orders can finish, and the history stays. A new code lets them link again.',
    },
    done: 'Link ended',
  },
  release: {
    action: 'Release link',
    hint: 'If the wrong outlet entered the code',
    title: 'Release this link?',
    message: '{{outlet}} will be taken off the link for {{name}}, and you get a new code to give to the right outlet.',
    confirm: 'Release',
    done: 'Link released',
  },
};
