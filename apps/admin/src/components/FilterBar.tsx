// Underlined tabs and a search box, both kept in the address.
import { searchOutline } from 'ionicons/icons';
import { useEffect, useRef, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { LIMITS } from '@ohtli/contract';
import { Ionicon } from './Ionicon';

interface FilterBarProps<Choice> {
  choices: readonly Choice[];
  chosen: Choice;
  choose: (choice: NoInfer<Choice>) => void;
  labelOf: (choice: Choice) => string;
  children?: ReactNode;
}

export function FilterBar<Choice extends string>({
  choices,
  chosen,
  choose,
  labelOf,
  children,
}: FilterBarProps<Choice>) {
  return (
    <div className="flex flex-wrap-reverse items-start justify-between gap-x-6 border-b border-line">
      <div role="tablist" className="-mb-px flex overflow-x-auto">
        {choices.map((choice) => (
          <button
            key={choice}
            role="tab"
            aria-selected={choice === chosen}
            onClick={() => choose(choice)}
            className="whitespace-nowrap border-b-2 border-transparent px-4 py-3 font-semibold text-muted -outline-offset-2 hover:text-ink aria-selected:border-brand aria-selected:text-ink"
          >
            {labelOf(choice)}
          </button>
        ))}
      </div>
      {children}
    </div>
  );
}

interface FinderProps {
  label: string;
  text: string;
  onSearch: (text: string) => void;
}

export function Finder({ label, text, onSearch }: FinderProps) {
  const search = useDebouncedCallback(onSearch, 250);
  const box = useRef<HTMLInputElement>(null);
  // A link may change the address, but nothing overwrites what is being typed.
  useEffect(() => {
    if (box.current && box.current !== document.activeElement)
      box.current.value = text;
  }, [text]);

  return (
    <div className="relative mb-2 w-full text-muted sm:w-72">
      <Ionicon icon={searchOutline} className="absolute left-3 top-3 size-4" />
      <input
        ref={box}
        type="search"
        defaultValue={text}
        aria-label={label}
        placeholder={label}
        maxLength={LIMITS.searchLength}
        onChange={({ target }) => search(target.value)}
        className="control w-full pl-9"
      />
    </div>
  );
}
