// The team clones share their libraries.
