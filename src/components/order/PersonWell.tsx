import type { Role } from '@huacal/contract';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NARROW_MAX_FONT_SCALE } from '../../theme';
import { AppText, Column, IconDisc, InitialDisc, Row, Well } from '../shared';

interface PersonWellProps {
  role: Role;
  /** Null once the account is deleted. */
  name: string | null;
  detail?: string | null;
  /** Buttons that reach them. */
  children?: ReactNode;
}

export function PersonWell({ role, name, detail, children }: PersonWellProps) {
  const { t } = useTranslation('order');
  const shownName = name ?? t('deletedPerson');
  return (
    <Well>
      <Row>
        {role === 'store' ? (
          <IconDisc icon={Store} square />
        ) : (
          <InitialDisc name={shownName} variant={role === 'driver' ? 'driver' : 'tint'} />
        )}
        <Column grow>
          <AppText weight="bold" numberOfLines={2} maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
            {shownName}
          </AppText>
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
            {detail ?? t(`role.${role}`)}
          </AppText>
        </Column>
        {children ? <Row gap="xs">{children}</Row> : null}
      </Row>
    </Well>
  );
}
