export { refreshCurrentUser, setCurrentUser, signIn, signOut } from './lifecycle';
export { useCurrentUser, useSession, type User } from './store';
