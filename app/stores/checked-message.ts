import { create } from 'zustand';

/** In memory only, and outside the route: a URL would reach the navigation history and error reports. */
export const useCheckedMessage = create(() => ({ text: '' }));

export function setCheckedMessage(text: string): void {
  useCheckedMessage.setState({ text: text.trim() });
}
