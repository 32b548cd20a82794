import {
  type Auth,
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';

import { callFirebase } from './callFirebase';
import { AppError } from '../model/errors';
import type { AccountApi } from '../ports/cloud';

export function createAccountApi(auth: Auth): AccountApi {
  function requireUser(): User {
    if (!auth.currentUser) throw new AppError('signInRequired');
    return auth.currentUser;
  }

  return {
    onAccountChange: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user && { uid: user.uid, email: user.email ?? '' }),
      ),

    async signUp(email, password) {
      await callFirebase(createUserWithEmailAndPassword(auth, email.trim(), password));
    },

    async signIn(email, password) {
      await callFirebase(signInWithEmailAndPassword(auth, email.trim(), password));
    },

    signOut: () => signOut(auth),

    sendPasswordReset: (email) => callFirebase(sendPasswordResetEmail(auth, email.trim())),

    async confirmPassword(password) {
      const user = requireUser();
      await callFirebase(
        reauthenticateWithCredential(
          user,
          EmailAuthProvider.credential(user.email ?? '', password),
        ),
      );
    },

    deleteAccount: () => callFirebase(deleteUser(requireUser())),
  };
}
