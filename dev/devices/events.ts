import {create} from 'zustand';

/** An event with this prefix is a picture, which the dev panel draws. */
export const PICTURE_EVENT_PREFIX = 'data:image/png;base64,';

/** Requests that would leave the app on a phone, oldest first. The dev panel lists them. */
export const useDeviceEvents = create<{events: string[]}>(() => ({events: []}));

/** Appends `event` to `useDeviceEvents`. */
export function recordDeviceEvent(event: string): void {
  useDeviceEvents.setState(({events}) => ({events: [...events, event]}));
}
