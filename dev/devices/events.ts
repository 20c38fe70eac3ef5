import {create} from 'zustand';

/** Requests that would leave the app on a phone, oldest first. The dev panel lists them. */
export const useDeviceEvents = create<{events: string[]}>(() => ({events: []}));

/** Appends `event` to `useDeviceEvents`. */
export function recordDeviceEvent(event: string): void {
  useDeviceEvents.setState(({events}) => ({events: [...events, event]}));
}
