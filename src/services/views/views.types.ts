import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  /** From top left to bottom right. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A modal day picker, open while mounted. Days are `YYYY-MM-DD`. */
export interface DayPickerProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  day: string;
  minDay?: string;
  maxDay?: string;
  onPick(day: string): void;
  onCancel(): void;
}

export interface WebPageProps {
  url: string;
  /** The page failed to load. */
  onError(): void;
  /** No installed app handles a link in the page. */
  onAppMissing(): void;
  /** The user typed in the page's main frame. */
  onInput(): void;
}

/** Components that wrap native views. */
export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  DayPicker: ComponentType<DayPickerProps>;
  WebPage: ComponentType<WebPageProps>;
}
