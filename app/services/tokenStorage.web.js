const KEY = 'hena.sign-in';

export const readSignIn = async () => JSON.parse(sessionStorage.getItem(KEY) ?? localStorage.getItem(KEY));

/** `perTab` lets two tabs of a demo be two people. */
export async function saveSignIn(signIn, { perTab }) {
  await forgetSignIn();
  (perTab ? sessionStorage : localStorage).setItem(KEY, JSON.stringify(signIn));
}

export async function forgetSignIn() {
  sessionStorage.removeItem(KEY);
  localStorage.removeItem(KEY);
}
