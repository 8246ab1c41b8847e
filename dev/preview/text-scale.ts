import { Dimensions } from 'react-native';

let currentTextScale = 1;

// react-native-web reports a fontScale of 1 after every resize. This listener precedes the app's.
Dimensions.addEventListener('change', () => {
  Dimensions.get('window').fontScale = currentTextScale;
});

/** Acts as a change of the system's text size: app.css enlarges the text, and layouts read `fontScale`. */
export function setTextScale(textScale: number): void {
  currentTextScale = textScale;
  document.documentElement.style.setProperty('--text-scale', String(textScale));
  visualViewport?.dispatchEvent(new Event('resize'));
}
