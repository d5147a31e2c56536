import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField, Cursor } from 'react-native-confirmation-code-field';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { CODE_LENGTH } from '../../hooks/auth/useCodeEntry';
import { depth, palette, radius, space } from '../../theme';
import { AppText, Column, FieldError } from '../shared';

const SHAKE = [10, -10, 10, -10, 0];

interface CodeCellsProps {
  code: string;
  onType: (typed: string) => void;
  error?: string;
}

/** Six cells over one hidden input, which the system can fill from the SMS. */
export function CodeCells({ code, onType, error }: CodeCellsProps) {
  const { t } = useTranslation('signIn');
  const offset = useSharedValue(0);
  const shake = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (error) {
      offset.set(withSequence(...SHAKE.map(to => withTiming(to, { duration: 50 }))));
    }
  }, [error, offset]);

  return (
    <Column gap="md">
      <Animated.View style={shake}>
        <CodeField
          aria-label={t('code.label')}
          value={code}
          onChangeText={onType}
          cellCount={CODE_LENGTH}
          // Room to paste "123 456" or the whole message.
          maxLength={undefined}
          inputMode="numeric"
          autoFocus
          rootStyle={styles.cells}
          renderCell={({ index, symbol, isFocused }) => (
            <View
              key={index}
              aria-hidden
              style={[styles.cell, isFocused && styles.focused, !!error && styles.faulty]}
            >
              <AppText variant="amount" color={symbol ? 'ink' : 'brand'}>
                {symbol || (isFocused && <Cursor />)}
              </AppText>
            </View>
          )}
        />
      </Animated.View>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.xs },
  cell: {
    flex: 1,
    maxWidth: 48,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.white,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    ...depth.control,
  },
  focused: { borderColor: palette.brand },
  faulty: { borderColor: palette.redFill },
});
