import { useRef, type ComponentProps } from 'react';
import type { TextInput } from 'react-native';

import { useDismissHandler } from '@/hooks/useDismissHandler';
import { useShortcuts } from '@/hooks/useShortcuts';

import { SearchField } from './SearchField';

/** The search field of a list. The find shortcut focuses it; Escape and going back clear it. */
export function ListSearchField(props: ComponentProps<typeof SearchField>) {
  const inputRef = useRef<TextInput>(null);
  useShortcuts({ find: () => inputRef.current?.focus() });
  useDismissHandler(props.value !== '', () => props.onChangeText(''));

  return <SearchField {...props} ref={inputRef} />;
}
