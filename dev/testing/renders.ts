import { screen } from '@testing-library/react-native';

/** Returns a function that tells whether `text` has rendered since. Each render of `Text` builds a new style array. */
export function trackRenders(text: string): () => boolean {
  const initialStyle: unknown = screen.getByText(text).props.style;
  return () => screen.getByText(text).props.style !== initialStyle;
}
