import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '@/locales';
import { radii, sizes, spacing } from '@/theme';

import { BaseInput } from './BaseInput';
import { IconButton } from '../buttons/IconButton';
import { Panel } from '../panels/Panel';
import { Icon } from '../primitives/Icon';
import { useHasLargeText } from '../primitives/largeText';

const DEBOUNCE_DELAY = 250;
const MAX_SEARCH_LENGTH = 100;

export interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  /** Called with the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
  initialText?: string;
}

export function SearchField({ label, onSearch, initialText = '' }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const [text, setText] = useState(initialText);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timer.current), []);

  function updateText(nextText: string): void {
    setText(nextText);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => onSearch(nextText.trim()), nextText ? DEBOUNCE_DELAY : 0);
  }

  return (
    <Panel style={styles.field}>
      <Icon name="magnify" />
      <BaseInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? t('common.search') : label}
        value={text}
        onChangeText={updateText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.field.clearSearch')}
          variant="plain"
          onPress={() => updateText('')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
