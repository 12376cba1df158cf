import { IconButton, Text, TextField } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface SearchBarProps {
  query: string;
  /** Receives null when the listener closes the search. */
  onChange(query: string | null): void;
}

/** Replaces the screen header at the same height, so that the list does not shift. */
export function SearchBar({ query, onChange }: SearchBarProps) {
  const { t } = useTranslation('sentenceList');

  return (
    <View className="flex-row items-center gap-2 pb-3 pt-2 wide:pt-9">
      <Text role="heading" aria-level={1} className="absolute size-px overflow-hidden opacity-0">
        {t('title')}
      </Text>
      <View className="flex-1">
        <TextField
          autoFocus
          icon="search"
          label={t('search.label')}
          value={query}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={onChange}
          onKeyPress={({ nativeEvent }) => {
            if (nativeEvent.key === 'Escape') onChange(null);
          }}
        />
      </View>
      <IconButton
        icon="x"
        variant="filled"
        label={t('search.close')}
        onPress={() => onChange(null)}
      />
    </View>
  );
}
