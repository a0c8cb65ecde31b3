export const posts = {
  news: 'News',
  one: 'Post',
  add: 'New post',
  addHint: 'Share news with your outlets.',
  addFirst: 'Write a post',
  edit: 'Edit post',
  empty: 'No news yet',
  emptyHint: {
    outlet: 'What your suppliers post shows here.',
    supplier: 'A post shows on the Home screen of every linked outlet.',
  },
  form: { title: 'Title', body: 'Text', image: 'Image (optional)', publish: 'Publish' },
  published: 'Post published',
  remove: 'Remove post',
  removeTitle: 'Remove this post?',
  removeMessage: 'Your outlets will no longer see it.',
  removed: 'Post removed',
};
