import { limits } from '@huacal/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type StyleProp, type ViewStyle } from 'react-native';
import { palette, radius, size, space } from '../../theme';
import { bareInput } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Stacks';

interface SearchBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  /** Without an edge, for the orange band. */
  onBand?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A search input with a button that clears it. */
export const SearchBox = memo(function SearchBoxBody({
  label,
  placeholder = label,
  onBand,
  style,
  ...input
}: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <Row style={[styles.box, onBand && styles.onBand, style]}>
      <Search size={size.icon} color={palette.muted} />
      <TextInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        cursorColor={palette.brand}
        maxLength={limits.search}
        maxFontSizeMultiplier={1.15}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={bareInput}
      />
      {input.value !== '' && (
        <IconButton
          icon={X}
          variant="plain"
          label={t('clearSearch')}
          onPress={() => input.onChangeText('')}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  box: {
    minHeight: space.huge,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.white,
  },
  onBand: { borderColor: palette.white },
});
