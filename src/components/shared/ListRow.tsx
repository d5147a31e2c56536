import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { palette, size, space } from '../../theme';
import { AppText } from './AppText';
import { IconDisc } from './Discs';
import { Column, Row } from './Stacks';
import { Tag } from './Tag';
import { Tappable } from './Tappable';

interface ListRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  value?: string;
  tag?: ComponentProps<typeof Tag>;
  onPress?: () => void;
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
}

/** An icon, a label and, when it leads somewhere, a chevron. */
export function ListRow({
  label,
  detail,
  icon,
  value,
  tag,
  onPress,
  trailing,
  danger,
  disabled,
}: ListRowProps) {
  const row = (
    <Row gap="md" style={[styles.row, disabled && styles.disabled]}>
      {icon && <IconDisc icon={icon} square tone={danger ? 'red' : 'brand'} />}
      <Column grow gap={tag ? 'xs' : 'none'}>
        <AppText weight="medium" color={danger ? 'red' : 'ink'}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        ) : null}
        {tag && <Tag {...tag} />}
      </Column>
      {value ? (
        <AppText variant="caption" color="muted">
          {value}
        </AppText>
      ) : null}
      {trailing}
      {onPress && <ChevronRight size={size.icon} color={palette.fieldEdge} />}
    </Row>
  );
  if (!onPress) {
    return row;
  }
  return (
    <Tappable
      label={[label, detail, value, tag?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={disabled}
      feedback="dim"
    >
      {row}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.field, paddingVertical: space.sm },
  disabled: { opacity: 0.5 },
});
