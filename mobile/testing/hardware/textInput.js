import {act} from '@testing-library/react-native';
import {Component} from 'react';

/**
 * The native view under React Native's own TextInput, as its source has it:
 * RCTTextInputComponentView.mm and RCTBackedTextInputDelegateAdapter.mm for
 * iOS; ReactEditText.kt, ReactTextInputTextWatcher.kt and
 * ReactTextSelectionWatcher.kt for Android. What the systems do beneath those
 * (the length filter, the range of marked text) is modelled on their known
 * behaviour, and has not been compared with a phone.
 */
export class NativeTextInput extends Component {
  /** Whether events that come together are handled before one render, or one each. */
  static phone = {os: 'ios', isBatched: false};

  text = this.props.text;
  selection = {start: this.text.length, end: this.text.length};
  composing = null;
  eventCount = 0;
  events = [];
  /** How often JavaScript has replaced what was typed, which shows as a flicker. */
  rewrites = 0;

  get isIos() {
    return NativeTextInput.phone.os === 'ios';
  }

  render() {
    return null;
  }

  setTextAndSelection(eventCount, text, start, end) {
    if (eventCount !== this.eventCount) {
      return;
    }
    let {selection} = this;
    if (text !== null && text !== this.text) {
      // iOS keeps the cursor's distance from the end. Android keeps no place.
      const fromEnd = this.isIos ? this.text.length - selection.end : 0;
      const at = Math.max(0, text.length - fromEnd);
      selection = {start: at, end: at};
      this.text = text;
      this.composing = null;
      this.rewrites += 1;
    }
    // iOS is silent about what JavaScript did.
    this.moveTo(start < 0 ? selection : {start, end}, this.isIos);
  }

  moveTo(selection, isSilent) {
    const {start, end} = this.selection;
    this.selection = selection;
    if (!isSilent && (start !== selection.start || end !== selection.end)) {
      this.events.push(['onSelectionChange', {selection}]);
    }
  }

  deliver() {
    while (this.events.length > 0) {
      const count = NativeTextInput.phone.isBatched ? this.events.length : 1;
      act(() => {
        for (const [handler, nativeEvent] of this.events.splice(0, count)) {
          this.props[handler]({nativeEvent});
        }
      });
    }
  }

  roomFor({start, end}) {
    const {maxLength = Infinity} = this.props;
    return maxLength - this.text.length + (end - start);
  }

  replace(range, wanted) {
    const room = this.roomFor(range);
    if (this.isIos && room <= 0) {
      return;
    }
    const inserted = wanted.slice(0, Math.max(0, room));
    const text =
      this.text.slice(0, range.start) + inserted + this.text.slice(range.end);
    const cursor = range.start + inserted.length;
    const selection = {start: cursor, end: cursor};
    if (!this.isIos) {
      // Android collapses a selection before it replaces it.
      this.moveTo({start: range.end, end: range.end});
    }
    if (text !== this.text) {
      this.text = text;
      this.eventCount += this.isIos ? 1 : 2;
      const {eventCount} = this;
      this.events.push(['onChange', {text, selection, eventCount}]);
    }
    this.moveTo(selection);
    this.deliver();
  }

  /** A tap gives focus and places the cursor. iOS applies selectTextOnFocus only to `focus()`. */
  tap() {
    const end = this.text.length;
    const selectsAll = this.props.selectTextOnFocus && !this.isIos;
    this.events.push(['onFocus', {}]);
    this.moveTo({start: selectsAll ? 0 : end, end});
    this.deliver();
  }

  blur() {}

  select(start, end = start) {
    this.composing = null;
    this.moveTo({start, end});
    this.deliver();
  }

  paste(text) {
    this.replace(this.selection, text);
  }

  type(keys) {
    [...keys].forEach(key => this.paste(key));
  }

  backspace() {
    const {end} = this.selection;
    this.replace({start: end - 1, end}, '');
  }

  /** Each step is the whole of the text being composed, after one more key. */
  compose(...steps) {
    for (const step of steps) {
      // iOS asks about the key at the cursor, not about the marked text.
      if (!this.isIos || this.roomFor(this.selection) > 0) {
        const range = this.composing ?? this.selection;
        this.composing = {start: range.start, end: range.start + step.length};
        this.replace(range, step);
      }
    }
  }
}

/** In the shape of React Native's modules for its native text views. */
export const nativeModule = {
  __esModule: true,
  default: NativeTextInput,
  Commands: {
    setTextAndSelection: (view, ...update) =>
      view.setTextAndSelection(...update),
  },
};
