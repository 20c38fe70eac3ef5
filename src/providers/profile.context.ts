import {createContext, useContext} from 'react';

import type {UserProfile} from '@contract';

export const ProfileContext = createContext<UserProfile | null>(null);

/** The signed-in user's live profile. */
export function useProfile(): UserProfile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside ProfileContext');
  return profile;
}
