import type {CSSProperties} from 'react';
import {useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Modal, View} from 'react-native';

import type {
  DayPickerProps,
  GradientProps,
  NativeViews,
  WebPageProps,
} from '@services/views/views.types';
import {colors, fontFamilies} from '@theme/tokens';

const font = `16px ${fontFamilies.latin.regular}, ${fontFamilies.devanagari.regular}, sans-serif`;
const control = {
  font,
  minHeight: 48,
  padding: '0 16px',
  borderRadius: 12,
  border: `1px solid ${colors.border}`,
  background: colors.surface,
  color: colors.ink,
};

const styles = {
  backdrop: {
    flex: 1,
    display: 'grid',
    placeItems: 'center',
    background: 'rgba(15, 23, 42, 0.4)',
  },
  form: {
    font,
    display: 'grid',
    gap: 16,
    width: 280,
    padding: 20,
    borderRadius: 24,
    background: colors.surface,
    color: colors.ink,
  },
  label: {display: 'grid', gap: 12},
  input: control,
  buttonRow: {display: 'grid', gridTemplateColumns: '1fr 1fr', gap: 8},
  cancelButton: control,
  confirmButton: {
    ...control,
    background: colors.primary.DEFAULT,
    color: colors.surface,
  },
  webPage: {
    font,
    margin: 'auto',
    padding: 20,
    textAlign: 'center',
    overflowWrap: 'anywhere',
    color: colors.label,
  },
} satisfies Record<string, CSSProperties>;

function Gradient({colors: stops, style, children}: GradientProps) {
  const background = {
    backgroundImage: `linear-gradient(to bottom right, ${stops.join(', ')})`,
  };
  return <View style={[style, background as ViewStyle]}>{children}</View>;
}

function DayPicker(props: DayPickerProps) {
  const [day, setDay] = useState(props.day);
  return (
    <Modal transparent aria-label={props.title} onRequestClose={props.onCancel}>
      <div style={styles.backdrop}>
        <form
          style={styles.form}
          onSubmit={event => {
            event.preventDefault();
            props.onPick(day);
          }}>
          <label style={styles.label}>
            {props.title}
            <input
              required
              type="date"
              style={styles.input}
              value={day}
              min={props.minDay}
              max={props.maxDay}
              onChange={event => setDay(event.target.value)}
            />
          </label>
          <div style={styles.buttonRow}>
            <button
              type="button"
              style={styles.cancelButton}
              onClick={() => props.onCancel()}>
              {props.cancelLabel}
            </button>
            <button type="submit" style={styles.confirmButton}>
              {props.confirmLabel}
            </button>
          </div>
        </form>
      </div>
    </Modal>
  );
}

function WebPage({url}: WebPageProps) {
  return (
    <div style={styles.webPage}>
      <p>On a phone, this page opens here:</p>
      <p>{url}</p>
    </div>
  );
}

/** DOM stand-ins for the native views. `WebPage` loads nothing. */
export const browserViews: NativeViews = {Gradient, DayPicker, WebPage};
