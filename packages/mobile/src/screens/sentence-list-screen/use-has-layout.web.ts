import { useIsFocused } from '@react-navigation/native';

/** In a browser, an unfocused screen has `display: none`, so all of its views measure 0. */
export function useHasLayout(): boolean {
  return useIsFocused();
}
