import { CloseButton, Kbd, TextInput } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

/** A page's search box. The "/" key focuses it. */
export function SearchInput({ label, value, onChange }: SearchInputProps) {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  useHotkeys([['/', () => inputRef.current?.focus()]]);

  function handleClear() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <TextInput
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      aria-keyshortcuts="/"
      placeholder={label}
      autoComplete="off"
      value={value}
      onChange={event => onChange(event.currentTarget.value)}
      leftSection={<Search size={18} />}
      rightSection={
        value ? (
          <CloseButton aria-label={t('common.clear')} onClick={handleClear} />
        ) : (
          <Kbd size="xs" aria-hidden>
            /
          </Kbd>
        )
      }
    />
  );
}
