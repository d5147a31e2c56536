import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette } from '../../theme';
import { AppText, Card, CodeTicket, Column, Row } from '../shared';

interface OrderCardProps {
  code: string;
  /** Beside the code. */
  tags?: ReactNode;
  heading?: string | null;
  caption?: string;
  /** At the right of the head, such as a countdown. */
  aside?: ReactNode;
  urgent?: boolean;
  children?: ReactNode;
}

/** The frame of an order or an offer in any list, for every role. */
export function OrderCard({
  code,
  tags,
  heading,
  caption,
  aside,
  urgent,
  children,
}: OrderCardProps) {
  const { t } = useTranslation('order');
  return (
    <Card large role="group" aria-label={t('named', { code })} style={urgent && styles.urgent}>
      <Row top={Boolean(heading)}>
        <Column grow gap="sm">
          <Row wrap spread={!aside}>
            <CodeTicket code={code} />
            {tags}
          </Row>
          {heading || caption ? (
            <Column>
              {heading ? (
                <AppText variant="title" numberOfLines={2}>
                  {heading}
                </AppText>
              ) : null}
              {caption ? (
                <AppText variant="caption" color="muted">
                  {caption}
                </AppText>
              ) : null}
            </Column>
          ) : null}
        </Column>
        {aside}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  urgent: { borderColor: palette.brand },
});
