import { create } from 'zustand';
import { api } from '../services/api';

/** What the server says about itself. */
export const useConfig = create(() => ({ loaded: false, demo: false, contactEmail: null }));

export async function loadConfig() {
  if (useConfig.getState().loaded) return;
  const { demo, contact_email } = await api.get('/config');
  useConfig.setState({ loaded: true, demo, contactEmail: contact_email });
}
