import type { MenuSection } from '@huacal/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import type { Rank } from '../../../services/store/editorRows';
import type { Marks } from '../../../services/store/editQueue';
import { AppText, Card, Column, IconButton, Row } from '../../shared';
import { EditMark } from './EditMark';
import { MoveButtons } from './MoveButtons';

interface SectionRowProps {
  section: MenuSection;
  marks?: Marks;
  /** Given while sorting sections. */
  rank?: Rank;
  onOpen?: (start: { section: MenuSection }) => void;
  onMove: (section: MenuSection, changes: { position: number }) => void;
}

export const SectionRow = memo(function SectionRowBody({
  section,
  marks,
  rank,
  onOpen,
  onMove,
}: SectionRowProps) {
  const { t } = useTranslation('catalog');
  const { name, products } = section;
  const title = (
    <Column grow>
      <AppText role="heading" variant="title">
        {name}
      </AppText>
      <Row wrap>
        <AppText variant="caption" color="muted">
          {t('menu.products', { count: products.length })}
        </AppText>
        {marks?.text && <EditMark mark={marks.text} />}
      </Row>
    </Column>
  );

  return rank ? (
    <Card style={styles.card}>
      {title}
      <MoveButtons name={name} {...rank} onMove={position => onMove(section, { position })} />
    </Card>
  ) : (
    <Row style={styles.heading}>
      {title}
      {onOpen && (
        <IconButton
          icon={Pencil}
          variant="plain"
          label={t('section.edit', { name })}
          onPress={() => onOpen({ section })}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { paddingVertical: space.sm },
  card: { flexDirection: 'row', alignItems: 'center', marginTop: space.sm },
});
