import { type ReactElement, startTransition, useState } from 'react';
import { SearchField } from '../../components/forms/SearchField';

type Props = {
  initialQuery: string;
  /** Called in a transition, so the list never delays the next keystroke. */
  onQueryChange: (query: string) => void;
};

/** Owns its text, so that showing a character renders only this field. */
export function ClientSearchField({
  initialQuery,
  onQueryChange,
}: Props): ReactElement {
  const [text, setText] = useState(initialQuery);

  function handleChangeText(newText: string): void {
    setText(newText);
    startTransition(() => onQueryChange(newText));
  }

  return (
    <SearchField
      label="Search clients"
      value={text}
      onChangeText={handleChangeText}
    />
  );
}
