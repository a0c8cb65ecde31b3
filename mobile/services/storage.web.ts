// AsyncStorage's web build uses localStorage, which holds only 5 MB, so the web gets IndexedDB.
export { del as removeStored, get as readStored, set as writeStored } from 'idb-keyval';
